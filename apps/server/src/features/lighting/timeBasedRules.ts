import type { AirportRule } from '../../jobs/rule.ts';

export const LIGHTING_RULES: AirportRule[] = [];
