import type { AirportRule } from '../../jobs/rule.ts';

export const SCHEDULE_RULES: AirportRule[] = [];
