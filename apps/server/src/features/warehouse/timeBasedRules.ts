import type { AirportRule } from '../../jobs/rule.ts';

export const WAREHOUSE_RULES: AirportRule[] = [];
