import type { AirportContext } from '../../database/context.ts';
import type { AirportRule } from '../../jobs/rule.ts';

export async function alertOverdueActions({ database, airportId, now }: AirportContext): Promise<void> {
  await database
    .updateTable('correctiveActions')
    .set({ isOverdueAlerted: true })
    .where('airportId', '=', airportId)
    .where('dueAt', '<', now)
    .where('done', '=', false)
    .where('isOverdueAlerted', '=', false)
    .execute();
}

export const HAZARD_RULES: AirportRule[] = [alertOverdueActions];
