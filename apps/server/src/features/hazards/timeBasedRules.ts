import type { AirportRule } from '../../jobs/rule.ts';

export const HAZARD_RULES: AirportRule[] = [];
