import { getDesignator } from '../assets/locationSign.ts';
import type { LightingSystemKey } from './schemas.ts';

export const LIGHTING_LIMIT_CITATION = 'AC 150/5340-26C';

interface SystemType {
  name: string;
  defaultMinWorkingPercent: number;
  /** The default for CAT II and III runways, where it differs. */
  precisionMinWorkingPercent?: number;
  /** Each end of a runway has a system of its own. */
  isPerRunwayEnd?: boolean;
  /** The lights form one row across the runway. */
  isTransverse?: boolean;
}

/** Keyed by layer name. */
export const SYSTEM_TYPES: ReadonlyMap<string, SystemType> = new Map<string, SystemType>([
  [
    'Runway edge lights',
    { name: 'Edge lights', defaultMinWorkingPercent: 85, precisionMinWorkingPercent: 95 },
  ],
  ['Runway centerline lights', { name: 'Centerline lights', defaultMinWorkingPercent: 95 }],
  [
    'Touchdown zone lights',
    { name: 'Touchdown zone lights', defaultMinWorkingPercent: 90, isPerRunwayEnd: true },
  ],
  [
    'Threshold lights',
    { name: 'Threshold lights', defaultMinWorkingPercent: 75, isPerRunwayEnd: true, isTransverse: true },
  ],
  ['Approach lights', { name: 'Approach lights', defaultMinWorkingPercent: 85, isPerRunwayEnd: true }],
]);

export function getSystemType(layer: string): SystemType {
  const systemType = SYSTEM_TYPES.get(layer);
  if (!systemType) throw new Error(`layer ${layer} is not a key of SYSTEM_TYPES`);
  return systemType;
}

/** "Edge lights", "Approach lights 13L" */
export function formatSystemName({ layer, runwayName, runwayEndIndex }: LightingSystemKey): string {
  const runwayEnd = runwayEndIndex !== null && getDesignator(runwayName).split(/[-/]/)[runwayEndIndex];
  return [getSystemType(layer).name, runwayEnd].filter(Boolean).join(' ');
}
