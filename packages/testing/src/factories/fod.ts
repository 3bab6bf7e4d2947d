import type { FodReport, NewFodReport } from '@airfield/domain/fod/schemas';
import type { TestAirport } from '../airports.ts';

export function reportFod(airport: TestAirport, fields: Partial<NewFodReport> = {}): Promise<FodReport> {
  return airport.field.post('fod-reports', { item: 'Steel bolt', surface: 'apron', ...fields });
}
