import { groupBy } from 'es-toolkit/array';
import { getCombinedBounds } from '../geometry/bounds.ts';
import { getAnchorPosition } from '../geometry/positions.ts';
import { getLayerKind, getLayerTag, STANDARD_LAYERS } from './layers.ts';
import { getLocationName } from './locationName.ts';
import { getDesignator } from './locationSign.ts';
import { buildRunwayAxes } from './runwayAxes.ts';
import { listRunwayLightRows, type RunwaySide } from './runwayLights.ts';
import type { AssetFields } from './schemas.ts';

const SIDE_LETTERS: Record<RunwaySide, string> = { left: 'L', center: 'C', right: 'R' };
const TAXIWAY_LIGHT_TAGS = ['txc', 'txe'];

type Naming = [light: AssetFields, fields: Partial<AssetFields>];

function isUnnamedLight({ layer, name }: AssetFields): boolean {
  const standardLayer = STANDARD_LAYERS.get(getLayerTag(layer));
  return standardLayer?.kind === 'light' && name === standardLayer.assetNoun;
}

function formatLightName(light: AssetFields, prefix: string, index: number): string {
  return `${light.name} ${prefix && `${prefix}-`}${String(index + 1).padStart(3, '0')}`;
}

function nameRunwayLights(lights: AssetFields[], surfaces: AssetFields[]): Naming[] {
  return listRunwayLightRows(lights, buildRunwayAxes(surfaces)).flatMap((row) =>
    row.lights.map((light, index): Naming => [
      light,
      {
        name: formatLightName(light, SIDE_LETTERS[row.side], index),
        attributes: { ...light.attributes, runway: getDesignator(row.runway.name) },
      },
    ]),
  );
}

/** Orders lights from west to east, or from south to north if they extend farther that way. */
function sortAlongExtent(lights: AssetFields[]): AssetFields[] {
  const [west, south, east, north] = getCombinedBounds(lights.map((light) => light.geometry)) ?? [0, 0, 0, 0];
  const axis = east - west >= north - south ? 0 : 1;
  return [...lights].sort(
    (first, second) => getAnchorPosition(first.geometry)[axis] - getAnchorPosition(second.geometry)[axis],
  );
}

function nameTaxiwayLights(lights: AssetFields[], surfaces: AssetFields[]): Naming[] {
  const taxiways = surfaces.filter(
    ({ layer, name }) => getLayerKind(layer) === 'taxiway' && getDesignator(name),
  );
  return TAXIWAY_LIGHT_TAGS.flatMap((tag) => {
    const lightsByTaxiway = groupBy(
      lights.filter((light) => getLayerTag(light.layer) === tag),
      (light) => getLocationName(getAnchorPosition(light.geometry), taxiways) ?? '',
    );
    return Object.entries(lightsByTaxiway).flatMap(([taxiwayName, row]) =>
      sortAlongExtent(row).map((light, index): Naming => [
        light,
        { name: formatLightName(light, getDesignator(taxiwayName), index) },
      ]),
    );
  });
}

/** Names the unnamed lights among `assets` by their position on the runways and taxiways among `surfaces`. */
export function nameLights<Item extends AssetFields>(assets: Item[], surfaces: AssetFields[]): Item[] {
  const lights = assets.filter(isUnnamedLight);
  const fieldsByLight = new Map([
    ...nameRunwayLights(lights, surfaces),
    ...nameTaxiwayLights(lights, surfaces),
  ]);
  return assets.map((asset) => ({ ...asset, ...fieldsByLight.get(asset) }));
}
