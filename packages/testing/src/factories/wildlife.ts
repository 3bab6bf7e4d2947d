import type { HandoverNote, NewHandoverNote } from '@airfield/domain/wildlife/handoverSchemas';
import type { NewWildlifeEvent, WildlifeEvent } from '@airfield/domain/wildlife/schemas';
import type { TestAirport } from '../airports.ts';

export function createSighting(
  airport: TestAirport,
  fields: Partial<NewWildlifeEvent> = {},
): Promise<WildlifeEvent> {
  return airport.field.post('wildlife-events', {
    type: 'sighting',
    occurredAt: new Date().toISOString(),
    species: 'Canada goose',
    ...fields,
  });
}

export function createStrike(
  airport: TestAirport,
  fields: Partial<NewWildlifeEvent> = {},
): Promise<WildlifeEvent> {
  return createSighting(airport, { type: 'strike', ...fields });
}

export function createHandoverNote(
  airport: TestAirport,
  fields: Partial<NewHandoverNote> = {},
  author = airport.field,
): Promise<HandoverNote> {
  return author.post('handover-notes', {
    body: 'Geese keep returning to the pond.',
    shiftEnd: new Date().toISOString(),
    ...fields,
  });
}
