import pg from 'pg';
import type { WriteContext } from '../../database/context.ts';
import { assertNoDependents, deleteRecord } from '../records/deleteRecord.ts';
import { getCategory } from './queries.ts';

const FOREIGN_KEY_VIOLATION = '23503';

export async function deleteCategory(context: WriteContext, id: string): Promise<void> {
  const category = await getCategory(context, id);
  try {
    await deleteRecord(context, 'categories', category);
  } catch (error) {
    if (error instanceof pg.DatabaseError && error.code === FOREIGN_KEY_VIOLATION) {
      assertNoDependents(id, [error.table === 'work_orders' ? 'work orders' : 'preventive maintenance']);
    }
    throw error;
  }
}
