import { DomainError } from '@airfield/domain/errors/DomainError';
import { isRetained } from '@airfield/domain/records/retention';
import type { BaseRecord } from '@airfield/domain/records/schemas';
import { getAirportDate } from '@airfield/domain/time/airportTime';
import type { AirportContext } from '../../database/context.ts';
import { isRecord } from '../../database/expressions.ts';
import type { RecordTableName } from '../../database/tables.ts';

const MAX_NAMED_DEPENDENT_COUNT = 3;

interface Retention {
  retentionEndDate: string | null;
  reason?: string;
}

async function voidRecord(
  context: AirportContext,
  record: BaseRecord,
  retentionEndDate: string,
  reason?: string,
): Promise<void> {
  if (!reason) {
    throw new DomainError(
      'reason_required',
      `record ${record.id} is retained through ${retentionEndDate}; voiding it requires the reason parameter`,
    );
  }
  const { database, airportId } = context;
  const { entity } = await database
    .updateTable('records')
    .set({ isVoided: true })
    .where(isRecord(context, record.id))
    .returning('entity')
    .executeTakeFirstOrThrow();
  await database
    .insertInto('voidedRecords')
    .values({ airportId, id: record.id, entity, reason, retentionEndDate, snapshot: record })
    .execute();
}

/**
 * Deletes a record with its comments, alerts and media. A record under Part 139 retention is voided
 * instead: its snapshot, comments and media remain for the records export.
 */
export async function deleteRecord(
  context: AirportContext,
  table: RecordTableName,
  record: BaseRecord,
  { retentionEndDate, reason }: Retention = { retentionEndDate: null },
): Promise<void> {
  if (retentionEndDate && isRetained(retentionEndDate, getAirportDate(context.now, context.timezone))) {
    await voidRecord(context, record, retentionEndDate, reason);
  }
  await context.database.deleteFrom(table).where(isRecord(context, record.id)).execute();
}

/** Refuses a deletion while other records, named for users by `dependentNames`, depend on the record. */
export function assertNoDependents(recordId: string, dependentNames: string[]): void {
  if (dependentNames.length === 0) return;

  const names = dependentNames.slice(0, MAX_NAMED_DEPENDENT_COUNT).join(', ');
  const remainingCount = dependentNames.length - MAX_NAMED_DEPENDENT_COUNT;
  const dependents = remainingCount > 0 ? `${names} and ${remainingCount} more` : names;
  throw new DomainError('record_in_use', `record ${recordId} is referenced by ${dependents}`, {
    parameters: { dependents },
  });
}
