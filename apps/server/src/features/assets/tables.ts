import type { AssetSummary } from '@airfield/domain/assets/schemas';
import type { ColumnType, GeneratedAlways } from 'kysely';
import type { RecordTable } from '../../database/columns.ts';

interface ImportColumns {
  importKey: string | null;
  importHash: string | null;
  attribution: string | null;
}

export interface AssetTables {
  assets: RecordTable<AssetSummary & ImportColumns, 'attributes' | 'status'> & {
    bounds: ColumnType<never, string, string>;
    checksum: GeneratedAlways<number>;
  };
}
