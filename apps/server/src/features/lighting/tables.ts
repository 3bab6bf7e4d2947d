import type { LightingLevel } from '@airfield/domain/lighting/limits';
import type { LightingSystem } from '@airfield/domain/lighting/schemas';
import type { RecordTable } from '../../database/columns.ts';

export interface LightingTables {
  lightingSystems: RecordTable<LightingSystem, 'adjacentWarningCount' | 'addedLightIds' | 'excludedLightIds'>;
  lightingLevels: { airportId: string; id: string; level: LightingLevel };
}
