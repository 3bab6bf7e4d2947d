import { DomainError } from '@airfield/domain/errors/DomainError';
import type { AcknowledgementInput, ReadinessItem } from '@airfield/domain/readiness/schemas';
import { getPerformedAt, type WriteContext } from '../../database/context.ts';
import { requireRow } from '../../database/rows.ts';
import { listReadinessItems } from './queries.ts';

export async function acknowledgeItem(
  context: WriteContext,
  id: string,
  input: AcknowledgementInput,
): Promise<ReadinessItem> {
  const items = await listReadinessItems(context);
  const item = requireRow(
    items.find((candidate) => candidate.id === id),
    'readiness_item',
    id,
  );

  const acknowledgement = {
    note: input.note,
    acknowledgedBy: context.userId,
    acknowledgedAt: getPerformedAt(context, input),
  };
  await context.database
    .insertInto('readinessItems')
    .values({ ...acknowledgement, airportId: context.airportId, id, code: item.code, detail: item.detail })
    .onConflict((conflict) =>
      conflict
        .columns(['airportId', 'id'])
        .doUpdateSet(acknowledgement)
        .where('readinessItems.note', 'is', null),
    )
    .returning('id')
    .executeTakeFirstOrThrow(
      () => new DomainError('invalid_status', `readiness_item ${id} is already acknowledged`),
    );
  return { ...item, acknowledgement };
}
