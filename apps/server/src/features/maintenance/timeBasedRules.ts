import type { AirportContext } from '../../database/context.ts';
import type { AirportRule } from '../../jobs/rule.ts';
import { isOverdue } from './expressions.ts';
import { raiseDueMaintenance } from './raiseDueMaintenance.ts';

async function alertOverdueMaintenance(context: AirportContext): Promise<void> {
  await context.database
    .updateTable('pmOccurrences')
    .set({ isOverdueAlerted: true })
    .where('airportId', '=', context.airportId)
    .where(isOverdue(context))
    .where('isOverdueAlerted', '=', false)
    .execute();
}

export const MAINTENANCE_RULES: AirportRule[] = [raiseDueMaintenance, alertOverdueMaintenance];
