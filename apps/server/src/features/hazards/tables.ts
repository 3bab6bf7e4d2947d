import type { ActionFields, Hazard, RiskAssessment } from '@airfield/domain/hazards/schemas';
import type { Generated } from 'kysely';
import type { RecordTable } from '../../database/columns.ts';

export type HazardRow = Omit<
  Hazard,
  'riskLevel' | 'assessments' | 'correctiveActions' | 'comments' | 'media'
>;

interface HazardChildTable {
  airportId: string;
  hazardId: string;
  id: Generated<string>;
  sequenceNumber: Generated<number>;
}

export interface HazardTables {
  hazards: RecordTable<
    HazardRow & { isEscalated: boolean; readerIds: string[] },
    'description' | 'riskScore' | 'status'
  >;
  riskAssessments: HazardChildTable & Required<Omit<RiskAssessment, 'note'>> & { note: Generated<string> };
  correctiveActions: HazardChildTable &
    ActionFields & { doneAt: string | null; done: Generated<boolean>; isOverdueAlerted: Generated<boolean> };
}
