import type { AssetFields } from './schemas.ts';

type Attributes = AssetFields['attributes'];

/**
 * Converts the fields of the FAA's ArcGIS runway, taxiway and apron layers to OpenStreetMap tags.
 * Returns null for a feature from any other source.
 */
export function convertFaaAttributes(attributes: Attributes): Attributes | null {
  // An intersection lists its taxiways, as in "E_E4". "UNK" stands for an unknown designator.
  const designator = String(attributes.DESIGNATOR ?? '')
    .split('_')
    .filter((part) => part !== 'UNK')
    .join('/');

  if ('TWY_OPER' in attributes) return { aeroway: 'taxiway', ref: designator };
  if ('APRON_OPER' in attributes) return { aeroway: 'apron', name: designator };
  if ('COMP_CODE' in attributes)
    return { aeroway: designator.startsWith('H') ? 'helipad' : 'runway', ref: designator };
  return null;
}
