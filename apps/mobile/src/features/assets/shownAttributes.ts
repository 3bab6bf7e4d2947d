import type { AssetFields } from '@airfield/domain/assets/schemas';
import { capitalizeText, formatYesNo } from '@airfield/domain/text/format';

/** Classification tags and the bookkeeping fields of OpenStreetMap and ArcGIS, which mean nothing to users. */
const SOURCE_KEY_PATTERN =
  /^(aeroway|navigationaid|name|ref|layer|source|wikidata|wikipedia|OBJECTID|GlobalID|PACIFIC|DESIGNATOR|SURFACE)$|^(@|name:|Shape_|AK_|US_)|(_ID|_OPER|:wikidata|_id)$/;

export function isShownAttribute(key: string): boolean {
  return !SOURCE_KEY_PATTERN.test(key);
}

/** "holding_position:type" gives "Holding position type". A name that a user typed stays as it is. */
function formatAttributeName(key: string): string {
  return capitalizeText(/[_:]/.test(key) ? key.replace(/[_:]+/g, ' ').toLowerCase() : key);
}

export function listShownAttributes(
  attributes: AssetFields['attributes'],
): { key: string; label: string; text: string }[] {
  return Object.entries(attributes)
    .filter(([key]) => isShownAttribute(key))
    .map(([key, value]) => ({
      key,
      label: formatAttributeName(key),
      text: typeof value === 'boolean' ? formatYesNo(value) : String(value),
    }));
}
