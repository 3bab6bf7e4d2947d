import type { Category, CategoryPatch, NewCategory } from '@airfield/domain/categories/schemas';
import type { Entity } from '@airfield/domain/records/entities';
import { assertVersion } from '@airfield/domain/records/rules';
import { publishEntityChange } from '../../database/changeNotifications.ts';
import type { WriteContext } from '../../database/context.ts';
import { isRecord } from '../../database/expressions.ts';
import { lockRow } from '../../database/lockRow.ts';
import { getCategory } from './queries.ts';

const CATEGORIZED_ENTITIES: Entity[] = ['work_order', 'pm_schedule', 'pm_occurrence', 'meter'];

export function createCategory({ database, airportId }: WriteContext, input: NewCategory): Promise<Category> {
  return database
    .insertInto('categories')
    .values({ ...input, airportId })
    .returningAll()
    .executeTakeFirstOrThrow();
}

export async function editCategory(
  context: WriteContext,
  id: string,
  patch: CategoryPatch,
): Promise<Category> {
  await lockRow(context, 'categories', id);
  const category = await getCategory(context, id);
  assertVersion(category, patch.version);

  if (patch.name !== undefined && patch.name !== category.name) {
    for (const entity of CATEGORIZED_ENTITIES) await publishEntityChange(context, entity);
  }
  await context.database.updateTable('categories').set(patch).where(isRecord(context, id)).execute();
  return getCategory(context, id);
}
