import type { ReadinessCode } from '@airfield/domain/readiness/schemas';
import type { RecordTable } from '../../database/columns.ts';

export interface ReadinessTables {
  readinessItems: RecordTable<{
    code: ReadinessCode;
    detail: string;
    note: string | null;
    acknowledgedBy: string | null;
    acknowledgedAt: string | null;
  }>;
}
