import { assertVersion } from '@airfield/domain/records/rules';
import type { NewTerminalMap, TerminalMap, TerminalMapPatch } from '@airfield/domain/terminalMaps/schemas';
import { sql } from 'kysely';
import type { WriteContext } from '../../database/context.ts';
import { isRecord } from '../../database/expressions.ts';
import { lockRow } from '../../database/lockRow.ts';
import { deleteRecord } from '../records/deleteRecord.ts';
import { assertNoWorkOrders } from '../workOrders/assertNoWorkOrders.ts';
import { getTerminalMap } from './queries.ts';

export async function createTerminalMap(
  { database, airportId }: WriteContext,
  input: NewTerminalMap,
): Promise<TerminalMap> {
  const row = await database
    .insertInto('terminalMaps')
    .values({ ...input, airportId })
    .returningAll()
    .executeTakeFirstOrThrow();
  return { ...row, media: [] };
}

export async function editTerminalMap(
  context: WriteContext,
  id: string,
  patch: TerminalMapPatch,
): Promise<TerminalMap> {
  await lockRow(context, 'terminalMaps', id);
  assertVersion(await getTerminalMap(context, id), patch.version);

  await context.database.updateTable('terminalMaps').set(patch).where(isRecord(context, id)).execute();
  return getTerminalMap(context, id);
}

export async function deleteTerminalMap(context: WriteContext, id: string): Promise<void> {
  await lockRow(context, 'terminalMaps', id);
  const terminalMap = await getTerminalMap(context, id);
  await assertNoWorkOrders(context, id, sql`terminal_pin ->> 'terminalMapId' = ${id}`);

  await deleteRecord(context, 'terminalMaps', terminalMap);
}
