import type { LightingLevel } from '@airfield/domain/lighting/limits';
import type { Tone } from '../../ui/theme.ts';

export const LEVEL_BADGES: Record<LightingLevel, { label: string; tone: Tone }> = {
  within_limit: { label: 'Within limit', tone: 'success' },
  adjacent_outage: { label: 'Adjacent lights out', tone: 'warning' },
  at_limit: { label: 'At limit', tone: 'warning' },
  below_limit: { label: 'Below limit', tone: 'danger' },
};
