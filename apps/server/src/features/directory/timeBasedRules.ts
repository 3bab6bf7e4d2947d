import type { AirportRule } from '../../jobs/rule.ts';

export const DIRECTORY_RULES: AirportRule[] = [];
