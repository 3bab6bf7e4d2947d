import { getLayerKind } from '../assets/layers.ts';
import { getDesignator } from '../assets/locationSign.ts';
import type { AssetSummary } from '../assets/schemas.ts';
import { instantSchema } from '../records/schemas.ts';
import type { NotamFields } from './schemas.ts';

/** "!JFK 01/123 JFK ": the accountability, the number and the affected location. */
const HEADER_PATTERN = /^!\w+ (\d{2}\/\d{3,4}) \w+ /;
/** "2701091200-2701101200", in UTC. The end may be estimated or permanent. */
const PERIOD_PATTERN = / (\d{10})-(\d{10}|PERM)(?: ?EST)?$/;
const SUBJECT_PATTERN = /^(RWY|TWY) ([\w/-]+) (.+)$/;
/** Any further word may limit the closure to one part, to some hours or to some aircraft. */
const FULL_CLOSURE_CONDITIONS = ['CLSD', 'CLSD WIP'];

type Surface = Pick<AssetSummary, 'id' | 'name' | 'layer'>;

/** Parses `YYMMDDHHmm`. Returns undefined for other text, and for a date that does not exist. */
function parseNotamTime(text = ''): string | undefined {
  return instantSchema.safeParse(text.replace(/^(..)(..)(..)(..)(..)$/, '20$1-$2-$3T$4:$5:00.000Z')).data;
}

/** "04L/22R" and "4L-22R" both give ["4L", "22R"]. */
function listRunwayEnds(designator: string): string[] {
  return designator.split(/[/-]/).map((end) => end.replace(/^0/, ''));
}

function isSubject({ name, layer }: Surface, keyword: string, designator: string): boolean {
  if (keyword === 'TWY') return getLayerKind(layer) === 'taxiway' && getDesignator(name) === designator;
  const runwayEnds = listRunwayEnds(getDesignator(name));
  return (
    getLayerKind(layer) === 'runway' && listRunwayEnds(designator).every((end) => runwayEnds.includes(end))
  );
}

function isFullClosure(keyword: string, designator: string, condition: string): boolean {
  const isOneDirection = keyword === 'RWY' && listRunwayEnds(designator).length === 1;
  return !isOneDirection && FULL_CLOSURE_CONDITIONS.includes(condition);
}

function joinLines(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

/** Returns the text without its header and period: "RWY 04L/22R CLSD". */
export function getNotamBody(text: string): string {
  return joinLines(text).replace(HEADER_PATTERN, '').replace(PERIOD_PATTERN, '');
}

/** Returns the fields that a NOTAM's text states in the FAA's domestic format. The others are absent. */
export function parseNotamText(text: string, surfaces: Surface[]): Partial<NotamFields> {
  const line = joinLines(text).toUpperCase();
  const [, number] = HEADER_PATTERN.exec(line) ?? [];
  const [, startText, endText] = PERIOD_PATTERN.exec(line) ?? [];
  const [, keyword = '', designator = '', condition = ''] = SUBJECT_PATTERN.exec(getNotamBody(line)) ?? [];

  const subjects = keyword ? surfaces.filter((surface) => isSubject(surface, keyword, designator)) : [];
  const startsAt = parseNotamTime(startText);
  const endsAt = parseNotamTime(endText);
  return {
    ...(number && { number }),
    ...(subjects.length > 0 && { assetIds: subjects.map((surface) => surface.id) }),
    ...(subjects.length > 0 && isFullClosure(keyword, designator, condition) && { closesSurfaces: true }),
    ...(startsAt && { startsAt }),
    ...(endsAt && { endsAt }),
  };
}
