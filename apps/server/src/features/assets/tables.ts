import type { Asset } from '@airfield/domain/assets/schemas';
import type { ColumnType } from 'kysely';
import type { RecordTable } from '../../database/columns.ts';

export interface AssetTables {
  assets: RecordTable<Asset & { importKey: string | null }, 'attributes'> & {
    bounds: ColumnType<never, string, string>;
  };
}
