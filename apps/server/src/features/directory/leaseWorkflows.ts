import { assertValidTerm } from '@airfield/domain/directory/rules';
import type { Lease, LeasePatch, NewLease } from '@airfield/domain/directory/schemas';
import { assertVersion } from '@airfield/domain/records/rules';
import type { WriteContext } from '../../database/context.ts';
import { isRecord } from '../../database/expressions.ts';
import { deleteRecord } from '../records/deleteRecord.ts';
import { getLease, lockLease } from './leaseQueries.ts';

export async function createLease(context: WriteContext, input: NewLease): Promise<Lease> {
  assertValidTerm(input);

  const { id } = await context.database
    .insertInto('leases')
    .values({ ...input, airportId: context.airportId })
    .returning('id')
    .executeTakeFirstOrThrow();
  return getLease(context, id);
}

export async function editLease(context: WriteContext, id: string, patch: LeasePatch): Promise<Lease> {
  const lease = await lockLease(context, id);
  assertVersion(lease, patch.version);
  assertValidTerm({ ...lease, ...patch });

  await context.database.updateTable('leases').set(patch).where(isRecord(context, id)).execute();
  return getLease(context, id);
}

export async function deleteLease(context: WriteContext, id: string): Promise<void> {
  await deleteRecord(context, 'leases', await lockLease(context, id));
}
