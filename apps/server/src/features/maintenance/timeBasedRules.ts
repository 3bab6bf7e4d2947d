import type { AirportRule } from '../../jobs/rule.ts';

export const MAINTENANCE_RULES: AirportRule[] = [];
