import type { NewNotam, Notam } from '@airfield/domain/notams/schemas';
import type { TestAirport } from '../airports.ts';

/** In effect until it is cancelled, unless `fields` say otherwise. */
export function createNotam(airport: TestAirport, fields: Partial<NewNotam> = {}): Promise<Notam> {
  return airport.supervisor.post('notams', {
    number: '01/014',
    text: 'RWY 18/36 CLSD',
    startsAt: '2020-01-01T00:00:00Z',
    ...fields,
  });
}
