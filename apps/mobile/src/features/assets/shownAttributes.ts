import type { Airport } from '@airfield/domain/airports/schemas';
import type { AssetFields } from '@airfield/domain/assets/schemas';
import { formatLength } from '@airfield/domain/geometry/measurements';
import { capitalizeText, formatYesNo } from '@airfield/domain/text/format';

/** Classification tags and the bookkeeping fields of OpenStreetMap and ArcGIS, which mean nothing to users. */
const SOURCE_KEY_PATTERN =
  /^(aeroway|navigationaid|light_source|name|ref|layer|source|wikidata|wikipedia|OBJECTID|GlobalID|PACIFIC|DESIGNATOR|SURFACE)$|^(@|name:|tiger:|Shape_|AK_|US_)|(_ID|_OPER|:wikidata|_id)$/;

/** The OpenStreetMap tags whose plain numbers are meters. */
const LABELS_BY_LENGTH_TAG = new Map([
  ['ele', 'Elevation'],
  ['height', 'Height'],
  ['length', 'Length'],
  ['width', 'Width'],
]);
const NUMBER_PATTERN = /^-?\d+(\.\d+)?$/;
/** An OpenStreetMap keyword, such as "displaced_threshold". */
const KEYWORD_PATTERN = /^[a-z_]+$/;

type Attributes = AssetFields['attributes'];

interface ShownAttribute {
  key: string;
  label: string;
  text: string;
  isInMeters: boolean;
}

export function isShownAttribute(key: string): boolean {
  return !SOURCE_KEY_PATTERN.test(key);
}

function isFromOpenStreetMap(attributes: Attributes): boolean {
  return 'aeroway' in attributes;
}

/** "holding_position:type" gives "Holding position type". A name that a user typed stays as it is. */
function formatKeyword(keyword: string): string {
  return capitalizeText(/[_:]/.test(keyword) ? keyword.replace(/[_:]+/g, ' ').toLowerCase() : keyword);
}

/** Returns the values as they are stored, for editing. */
export function listShownAttributes(attributes: Attributes): ShownAttribute[] {
  return Object.entries(attributes)
    .filter(([key]) => isShownAttribute(key))
    .map(([key, value]) => ({
      key,
      label: LABELS_BY_LENGTH_TAG.get(key) ?? formatKeyword(key),
      text: typeof value === 'boolean' ? formatYesNo(value) : String(value),
      isInMeters:
        isFromOpenStreetMap(attributes) &&
        LABELS_BY_LENGTH_TAG.has(key) &&
        NUMBER_PATTERN.test(String(value)),
    }));
}

/** Returns the values for reading: OpenStreetMap's lengths in `units`, and its keywords as words. */
export function listFormattedAttributes(attributes: Attributes, units: Airport['units']): ShownAttribute[] {
  function formatText({ text, isInMeters }: ShownAttribute): string {
    if (isInMeters) return formatLength(Number(text), units);
    return isFromOpenStreetMap(attributes) && KEYWORD_PATTERN.test(text) ? formatKeyword(text) : text;
  }
  return listShownAttributes(attributes).map((attribute) => ({ ...attribute, text: formatText(attribute) }));
}
