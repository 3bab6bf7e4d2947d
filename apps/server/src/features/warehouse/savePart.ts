import { DomainError } from '@airfield/domain/errors/DomainError';
import { assertScopeAccess } from '@airfield/domain/members/permissions';
import { assertVersion } from '@airfield/domain/records/rules';
import type { NewPart, Part, PartPatch } from '@airfield/domain/warehouse/schemas';
import type { WriteContext } from '../../database/context.ts';
import { isRecord } from '../../database/expressions.ts';
import { translateViolation } from '../../database/translateViolation.ts';
import { hasMovements, loadPart, lockPart } from './queries.ts';
import { updateShortage } from './shortages.ts';

const rejectDuplicateSku = translateViolation('unique_part_sku', 'duplicate_sku');

/** A new part raises no low-stock alert before its first movement. */
export async function createPart(context: WriteContext, input: NewPart): Promise<Part> {
  assertScopeAccess(context.membership, input.scope ?? null);

  const { id } = await context.database
    .insertInto('parts')
    .values({ ...input, airportId: context.airportId })
    .returning('id')
    .executeTakeFirstOrThrow()
    .catch(rejectDuplicateSku);
  return loadPart(context, id);
}

export async function editPart(context: WriteContext, id: string, patch: PartPatch): Promise<Part> {
  const part = await lockPart(context, id);
  assertVersion(part, patch.version);
  assertScopeAccess(context.membership, patch.scope ?? null);
  const wasStocked = await hasMovements(context, id);
  if (wasStocked && patch.serialized !== undefined && patch.serialized !== part.serialized) {
    throw new DomainError(
      'serial_tracking_locked',
      `partId ${id} has stock movements; serialized cannot change`,
    );
  }

  await context.database
    .updateTable('parts')
    .set(patch)
    .where(isRecord(context, id))
    .execute()
    .catch(rejectDuplicateSku);
  const updatedPart = await loadPart(context, id);
  if (wasStocked) await updateShortage(context, updatedPart);
  return updatedPart;
}
