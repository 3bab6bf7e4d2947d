import type { ActionFields, Hazard, NewHazard } from '@airfield/domain/hazards/schemas';
import type { TestAirport } from '../airports.ts';

export function reportHazard(airport: TestAirport, fields: Partial<NewHazard> = {}): Promise<Hazard> {
  return airport.field.post('hazards', {
    title: 'Blind road crossing',
    likelihood: 2,
    severity: 2,
    ...fields,
  });
}

/** The maintenance lead owns the action. */
export async function createHazardWithAction(
  airport: TestAirport,
  fields: Partial<ActionFields> = {},
): Promise<Hazard> {
  const { id } = await reportHazard(airport);
  return airport.supervisor.post(`hazards/${id}/save-action`, {
    description: 'Move the fence back',
    ownerId: airport.maintenance.userId,
    dueAt: '2099-01-01T00:00:00Z',
    ...fields,
  });
}
