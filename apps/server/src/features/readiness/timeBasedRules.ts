import type { AirportRule } from '../../jobs/rule.ts';

export const READINESS_RULES: AirportRule[] = [];
