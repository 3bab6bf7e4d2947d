import { locateAxisOffset, type AxisOffset } from '@airfield/domain/assets/runwayAxes';
import type { Asset } from '@airfield/domain/assets/schemas';
import type { Position } from '@airfield/domain/geometry/schemas';
import type { LightingSystem } from '@airfield/domain/lighting/schemas';
import type { TestAirport } from '../airports.ts';
import { createAsset } from './assets.ts';

const EDGE_LIGHT_COUNT = 7;

interface LightedRunway {
  runway: Asset;
  lights: Asset[];
  system: LightingSystem;
}

function locateOnRunway(offset: AxisOffset): Position {
  return locateAxisOffset({ start: [-105, 40], heading: Math.PI / 2 }, offset);
}

export function createRunwayLight(
  airport: TestAirport,
  offset: AxisOffset,
  layer = 'Runway edge lights',
): Promise<Asset> {
  return createAsset(airport, {
    layer,
    name: `Light ${offset.along}`,
    geometry: { type: 'Point', coordinates: locateOnRunway(offset) },
  });
}

/** Creates Runway 9-27 with a left row of 7 edge lights: 1 outage is at the default limit and 2 are below it. */
export async function createLightedRunway(airport: TestAirport): Promise<LightedRunway> {
  const runway = await createAsset(airport, {
    layer: 'Runways',
    name: 'Runway 9-27',
    geometry: {
      type: 'LineString',
      coordinates: [0, 1000].map((along) => locateOnRunway({ along, right: 0 })),
    },
  });
  const lights = [];
  for (let number = 1; number <= EDGE_LIGHT_COUNT; number++) {
    lights.push(await createRunwayLight(airport, { along: number * 100, right: -24 }));
  }
  const [system] = await airport.field.list<LightingSystem>('lighting-systems');
  if (!system) throw new Error(`runway ${runway.id} has no lighting system`);
  return { runway, lights, system };
}

export function markOutOfService(airport: TestAirport, { id, version }: Asset): Promise<Asset> {
  return airport.supervisor.patch(`assets/${id}`, { version, status: 'out_of_service' });
}
