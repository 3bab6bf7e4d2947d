import type { AirportRule } from '../../jobs/rule.ts';
import { detectExpiryShortages } from './shortages.ts';

export const WAREHOUSE_RULES: AirportRule[] = [detectExpiryShortages];
