import { formatCount } from '@airfield/domain/text/format';
import type { WriteContext } from '../../database/context.ts';
import { countRows } from '../../database/expressions.ts';
import { assertNoDependents, deleteRecord } from '../records/deleteRecord.ts';
import { lockTemplate } from './queries.ts';

export async function deleteTemplate(context: WriteContext, id: string): Promise<void> {
  const { database, airportId } = context;
  const template = await lockTemplate(context, id);
  for (const noun of ['schedule', 'inspection'] as const) {
    const rowCount = await countRows(
      database.selectFrom(`${noun}s`).where('airportId', '=', airportId).where('templateId', '=', id),
    );
    assertNoDependents(id, rowCount > 0 ? [formatCount(rowCount, noun)] : []);
  }

  await deleteRecord(context, 'templates', template);
}
