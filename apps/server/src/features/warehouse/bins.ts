import { hasScope } from '@airfield/domain/members/permissions';
import type { Page, PageQuery } from '@airfield/domain/records/pagination';
import { assertVersion } from '@airfield/domain/records/rules';
import type { Bin, BinPatch, NewBin } from '@airfield/domain/warehouse/binSchemas';
import type { AirportContext, WriteContext } from '../../database/context.ts';
import { isRecord } from '../../database/expressions.ts';
import { fetchPage } from '../../database/fetchPage.ts';
import { lockRow } from '../../database/lockRow.ts';
import { requireRow } from '../../database/rows.ts';
import { translateViolation } from '../../database/translateViolation.ts';
import { assertNoDependents, deleteRecord } from '../records/deleteRecord.ts';

const rejectDuplicateName = translateViolation('unique_bin_name', 'duplicate_bin_name');

export function listBins({ database, airportId }: AirportContext, query: PageQuery): Promise<Page<Bin>> {
  const bins = database.selectFrom('bins').selectAll().where('airportId', '=', airportId);
  return fetchPage(bins, query, { columns: ['name'], direction: 'asc' });
}

export async function getBin(context: AirportContext, id: string): Promise<Bin> {
  const bin = await context.database
    .selectFrom('bins')
    .selectAll()
    .where(isRecord(context, id))
    .executeTakeFirst();
  return requireRow(bin, 'bin', id);
}

export function createBin({ database, airportId }: AirportContext, input: NewBin): Promise<Bin> {
  return database
    .insertInto('bins')
    .values({ ...input, airportId })
    .returningAll()
    .executeTakeFirstOrThrow()
    .catch(rejectDuplicateName);
}

export async function editBin(context: WriteContext, id: string, patch: BinPatch): Promise<Bin> {
  await lockRow(context, 'bins', id);
  assertVersion(await getBin(context, id), patch.version);

  return context.database
    .updateTable('bins')
    .set(patch)
    .where(isRecord(context, id))
    .returningAll()
    .executeTakeFirstOrThrow()
    .catch(rejectDuplicateName);
}

export async function deleteBin(context: WriteContext, id: string): Promise<void> {
  const bin = await getBin(context, id);
  const parts = await context.database
    .selectFrom('parts')
    .select(['name', 'scope'])
    .where('airportId', '=', context.airportId)
    .where('binId', '=', id)
    .orderBy('name')
    .execute();
  const names = parts.map((part) =>
    hasScope(context.membership, part.scope) ? part.name : 'parts of another scope',
  );
  assertNoDependents(id, [...new Set(names)]);

  await deleteRecord(context, 'bins', bin);
}
