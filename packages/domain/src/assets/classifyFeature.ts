import { mapKeys } from 'es-toolkit/object';
import { capitalizeText } from '../text/format.ts';
import { convertFaaAttributes } from './faaAttributes.ts';
import { STANDARD_LAYERS, type StandardLayer } from './layers.ts';
import type { AssetFields } from './schemas.ts';

type Attributes = AssetFields['attributes'];

function getTag(attributes: Attributes, key: string): string {
  return String(attributes[key] ?? '').trim();
}

function getLayer(attributes: Attributes): StandardLayer {
  const aeroway = getTag(attributes, 'aeroway');
  const standardLayer =
    STANDARD_LAYERS.get(getTag(attributes, 'navigationaid')) ?? STANDARD_LAYERS.get(aeroway);
  if (standardLayer) return standardLayer;

  // In OpenStreetMap, `layer` is a stacking order, so it names a layer only where `aeroway` is absent.
  const name = aeroway ? capitalizeText(aeroway.replaceAll('_', ' ')) : getTag(attributes, 'layer');
  return { name: name || 'Other assets', assetNoun: name || 'Asset', kind: 'other' };
}

/** Converts "04L / 22R" to the spelling on US airfield signs, "4L-22R". */
export function formatRunwayDesignator(designator: string): string {
  return designator
    .split(/\s*[/-]\s*/)
    .map((runwayEnd) => runwayEnd.replace(/^0/, ''))
    .join('-');
}

function getName(attributes: Attributes, layer: StandardLayer): string {
  const name = getTag(attributes, 'name');
  const reference = getTag(attributes, 'ref') || getTag(attributes, 'designator');
  const designator = reference || name.replace(/^(runway|taxiway|taxilane)\s+/i, '');

  if (layer.kind === 'runway') return `${layer.assetNoun} ${formatRunwayDesignator(designator)}`.trim();
  if (layer.kind === 'taxiway') return `${layer.assetNoun} ${designator}`.trim();
  return name && name !== reference ? name : `${layer.assetNoun} ${reference}`.trim();
}

/** Derives an asset's layer and name from a GeoJSON feature's properties. */
export function classifyFeature(properties: Attributes): Pick<AssetFields, 'layer' | 'name'> {
  const attributes =
    convertFaaAttributes(properties) ?? mapKeys(properties, (_value, key) => key.toLowerCase());
  const layer = getLayer(attributes);
  return { layer: layer.name, name: getName(attributes, layer) };
}
