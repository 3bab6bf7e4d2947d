import { listLightIds } from './groupLights.ts';
import type { LightingSystem, LightRow } from './schemas.ts';
import { formatSystemName } from './systemTypes.ts';

/** From least to most serious. */
export const LIGHTING_LEVELS = ['within_limit', 'adjacent_outage', 'at_limit', 'below_limit'] as const;
export type LightingLevel = (typeof LIGHTING_LEVELS)[number];

const LEVEL_PHRASES: Record<LightingLevel, string> = {
  within_limit: 'within their limit',
  adjacent_outage: 'out side by side',
  at_limit: 'at their limit',
  below_limit: 'below their limit',
};

export interface EvaluatedSystem extends LightingSystem {
  level: LightingLevel;
  lightCount: number;
  workingCount: number;
  failedLightIds: string[];
  /** How many more lights may fail. It is negative below the limit. */
  remainingOutageCount: number;
  /** The longest run of failed lights in one row. */
  adjacentOutageCount: number;
}

function countAdjacentOutages({ lightIds }: LightRow, failedIds: ReadonlySet<string>): number {
  let runLength = 0;
  let maxRunLength = 0;
  for (const lightId of lightIds) {
    runLength = failedIds.has(lightId) ? runLength + 1 : 0;
    maxRunLength = Math.max(maxRunLength, runLength);
  }
  return maxRunLength;
}

function getLevel(system: Omit<EvaluatedSystem, 'level'>): LightingLevel {
  if (system.failedLightIds.length === 0) return 'within_limit';
  if (system.remainingOutageCount < 0) return 'below_limit';
  if (system.remainingOutageCount === 0) return 'at_limit';
  return system.adjacentOutageCount >= system.adjacentWarningCount ? 'adjacent_outage' : 'within_limit';
}

/** `failedIds` holds the ids of the assets that are out of service. */
export function evaluateSystem(system: LightingSystem, failedIds: ReadonlySet<string>): EvaluatedSystem {
  const lightIds = listLightIds(system);
  const failedLightIds = lightIds.filter((id) => failedIds.has(id));
  const allowedOutageCount = Math.floor((lightIds.length * (100 - system.minWorkingPercent)) / 100);
  const countedSystem = {
    ...system,
    lightCount: lightIds.length,
    workingCount: lightIds.length - failedLightIds.length,
    failedLightIds,
    remainingOutageCount: allowedOutageCount - failedLightIds.length,
    adjacentOutageCount: Math.max(0, ...system.rows.map((row) => countAdjacentOutages(row, failedIds))),
  };
  return { ...countedSystem, level: getLevel(countedSystem) };
}

/** "Edge lights at their limit" */
export function describeLevel(system: EvaluatedSystem): string {
  return `${formatSystemName(system)} ${LEVEL_PHRASES[system.level]}`;
}

export function describeWorkingCount({ workingCount, lightCount }: EvaluatedSystem): string {
  return `${workingCount} of ${lightCount} working`;
}

export function describeMargin({ remainingOutageCount, minWorkingPercent }: EvaluatedSystem): string {
  const limit = `the ${minWorkingPercent}% limit`;
  const noun = Math.abs(remainingOutageCount) === 1 ? 'lamp' : 'lamps';
  if (remainingOutageCount < 0) return `Repair ${-remainingOutageCount} ${noun} to meet ${limit}`;
  if (remainingOutageCount === 0) return `One more lamp out breaks ${limit}`;
  return `${remainingOutageCount} more ${noun} may fail within ${limit}`;
}
