import type { Asset, NewAsset } from '@airfield/domain/assets/schemas';
import type { TestAirport } from '../airports.ts';

export function createAsset(airport: TestAirport, fields: Partial<NewAsset> = {}): Promise<Asset> {
  return airport.supervisor.post('assets', {
    layer: 'Windsocks',
    name: 'Windsock 3',
    geometry: { type: 'Point', coordinates: [-105, 40] },
    ...fields,
  });
}
