import { assertScopeAccess } from '@airfield/domain/members/permissions';
import type { Page, PageQuery } from '@airfield/domain/records/pagination';
import type { NewRecordsExport, RecordsExport } from '@airfield/domain/recordsExport/schemas';
import type { MemberContext, WriteContext } from '../../database/context.ts';
import { isRecord } from '../../database/expressions.ts';
import { fetchPage } from '../../database/fetchPage.ts';
import { requireRow } from '../../database/rows.ts';
import type { Database } from '../../database/tables.ts';
import { assertAudienceAccess } from '../records/recordAccess.ts';
import type { RecordsExportRow } from './tables.ts';

export function listRecordsExports(
  { database, airportId, userId }: MemberContext,
  query: PageQuery,
): Promise<Page<RecordsExport>> {
  const ownExports = database
    .selectFrom('recordsExports')
    .selectAll()
    .where('airportId', '=', airportId)
    .where('createdBy', '=', userId);
  return fetchPage(ownExports, query, { columns: ['createdAt', 'id'], direction: 'desc' });
}

/** Only the requester may read an export, and only while they hold the scopes that it was made with. */
export async function getRecordsExport(context: MemberContext, id: string): Promise<RecordsExportRow> {
  const row = await context.database
    .selectFrom('recordsExports')
    .selectAll()
    .where(isRecord(context, id))
    .executeTakeFirst();
  const recordsExport = requireRow(row, 'records_export', id);
  assertAudienceAccess(context, {
    entity: 'records_export',
    scope: null,
    ownerIds: [recordsExport.createdBy],
  });
  for (const scope of recordsExport.scopes) assertScopeAccess(context.membership, scope);
  return recordsExport;
}

export function queueRecordsExport(
  { database, airportId, membership }: WriteContext,
  input: NewRecordsExport,
): Promise<RecordsExport> {
  return database
    .insertInto('recordsExports')
    .values({ ...input, airportId, scopes: membership.scopes })
    .returningAll()
    .executeTakeFirstOrThrow();
}

export async function updateRecordsExport(
  database: Database,
  recordsExport: RecordsExportRow,
  changes: Partial<Pick<RecordsExport, 'status' | 'result'>>,
): Promise<void> {
  await database
    .updateTable('recordsExports')
    .set(changes)
    .where(isRecord(recordsExport, recordsExport.id))
    .execute();
}
