import { MAX_TITLE_LENGTH } from '../records/schemas.ts';
import type { WorkOrder } from '../workOrders/schemas.ts';
import { getPin } from './rules.ts';
import type { ConversionInput, Discrepancy } from './schemas.ts';

/** Ordered from specific to general: "sign light out" is about a sign. */
const CATEGORY_PATTERNS: [category: string, pattern: RegExp][] = [
  ['Navigational aids', /\b(wind ?(sock|cone|indicator)s?|beacon|papi|navigational)\b/i],
  ['Fencing', /\b(fenc(e|es|ing)|perimeter|public protection)\b/i],
  ['Signs', /\bsigns?\b/i],
  ['Markings', /\b(markings?|paint|beads)\b/i],
  ['Electrical', /\b(light(s|ing)?|lamps?|lens|circuits?|wires?)\b/i],
  ['Pavement', /\b(pavement|(pot)?holes?|cracks?|spall(s|ing)?|rubber|joints?|asphalt|concrete)\b/i],
  ['Grounds', /\b(safety areas?|ruts?|erosion|drain(s|age)?|grass|vegetation|trees?)\b/i],
];

/** Matches the description, then the checklist item, against the airport's `categoryNames`. */
export function suggestCategory(
  discrepancy: Pick<Discrepancy, 'description' | 'fieldLabel'>,
  categoryNames: string[],
): string | null {
  const availablePatterns = CATEGORY_PATTERNS.filter(([category]) => categoryNames.includes(category));
  const findCategory = (text: string): string | undefined =>
    availablePatterns.find(([, pattern]) => pattern.test(text))?.[0];
  return findCategory(discrepancy.description) ?? findCategory(discrepancy.fieldLabel ?? '') ?? null;
}

export function suggestTitle({ description }: Pick<Discrepancy, 'description'>): string {
  const [firstLine = ''] = description.split('\n');
  return firstLine.slice(0, MAX_TITLE_LENGTH).trim();
}

export type InheritedFields = Pick<
  WorkOrder,
  'discrepancyId' | 'inspectionId' | 'priority' | 'part139' | 'assetIds' | 'mapPoint'
>;

/** Returns what a work order takes from the discrepancy that it is converted from. */
export function getInheritedFields(discrepancy: Discrepancy, input: ConversionInput): InheritedFields {
  const { assetId } = discrepancy;
  return {
    discrepancyId: discrepancy.id,
    inspectionId: discrepancy.inspectionId,
    priority: input.priority ?? discrepancy.severity,
    part139: discrepancy.part139 || (input.part139 ?? false),
    assetIds: input.assetIds ?? (assetId ? [assetId] : []),
    mapPoint: input.mapPoint ?? getPin(discrepancy),
  };
}
