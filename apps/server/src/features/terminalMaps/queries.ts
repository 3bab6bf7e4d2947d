import type { Page, PageQuery } from '@airfield/domain/records/pagination';
import type { TerminalMap } from '@airfield/domain/terminalMaps/schemas';
import type { AirportContext } from '../../database/context.ts';
import { isRecord } from '../../database/expressions.ts';
import { fetchPage } from '../../database/fetchPage.ts';
import { requireRow } from '../../database/rows.ts';
import { loadMedia } from '../media/queries.ts';
import type { TerminalMapRow } from './tables.ts';

async function buildTerminalMaps(context: AirportContext, rows: TerminalMapRow[]): Promise<TerminalMap[]> {
  const ids = rows.map((row) => row.id);
  const getMedia = await loadMedia(context, ids);
  return rows.map((row) => ({ ...row, media: getMedia(row.id) }));
}

export async function listTerminalMaps(
  context: AirportContext,
  query: PageQuery,
): Promise<Page<TerminalMap>> {
  const maps = context.database
    .selectFrom('terminalMaps')
    .selectAll()
    .where('airportId', '=', context.airportId);
  const page = await fetchPage(maps, query, { columns: ['name', 'id'], direction: 'asc' });
  return { ...page, items: await buildTerminalMaps(context, page.items) };
}

export async function getTerminalMap(context: AirportContext, id: string): Promise<TerminalMap> {
  const rows = await context.database
    .selectFrom('terminalMaps')
    .selectAll()
    .where(isRecord(context, id))
    .execute();
  return requireRow((await buildTerminalMaps(context, rows))[0], 'terminal_map', id);
}
