import type { Notam } from '@airfield/domain/notams/schemas';
import type { RecordTable } from '../../database/columns.ts';

export type NotamRow = Omit<Notam, 'assetIds' | 'surfaceNames'>;

export interface NotamTables {
  notams: RecordTable<NotamRow, 'number' | 'closesSurfaces'>;
  notamAssets: { airportId: string; notamId: string; assetId: string };
}
