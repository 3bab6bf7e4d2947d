import type { AirportRule } from '../../jobs/rule.ts';
import { alertLightingLimits } from './alertLightingLimits.ts';

/** Writes alert at once. This covers imports, which raise no alerts. */
export const LIGHTING_RULES: AirportRule[] = [alertLightingLimits];
