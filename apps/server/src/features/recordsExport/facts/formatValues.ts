import type { Airport } from '@airfield/domain/airports/schemas';
import type { CustomAnswers } from '@airfield/domain/customFields/schemas';
import { formatAnswer } from '@airfield/domain/forms/formatAnswer';
import type { Answer, FormField } from '@airfield/domain/forms/schemas';
import { describeSize } from '@airfield/domain/geometry/measurements';
import { getAnchorPosition } from '@airfield/domain/geometry/positions';
import type { Geometry } from '@airfield/domain/geometry/schemas';
import { joinDetails } from '@airfield/domain/text/format';
import type { NameLookup } from '../../members/loadMemberNames.ts';

export interface FactContext {
  airport: Airport;
  now: string;
  getName: NameLookup;
  /** The PDF spells dates out, and the CSV files use a form that spreadsheets sort. */
  formatInstant: (instant: string | null) => string | null;
}

/** "39.85000° N, 104.67000° W", followed by the size of a line or an area. */
export function formatGeometry(geometry: Geometry | null, { airport }: FactContext): string | null {
  if (!geometry) return null;
  const [lng, lat] = getAnchorPosition(geometry);
  const latitude = `${Math.abs(lat).toFixed(5)}° ${lat < 0 ? 'S' : 'N'}`;
  const longitude = `${Math.abs(lng).toFixed(5)}° ${lng < 0 ? 'W' : 'E'}`;
  return joinDetails(`${latitude}, ${longitude}`, describeSize(geometry, airport.units));
}

/** An export has no map, so a drawn answer is given by its coordinates. */
export function formatExportedAnswer(
  field: FormField,
  answer: Answer | undefined,
  context: FactContext,
): string {
  const isDrawn = field.type === 'location' || field.type === 'line_drawing';
  return (
    formatGeometry(isDrawn && answer ? (answer as Geometry) : null, context) ?? formatAnswer(field, answer)
  );
}

export function formatCustomAnswers({ custom, customFields }: CustomAnswers, context: FactContext): string {
  return customFields
    .map((field) => `${field.label}: ${formatExportedAnswer(field, custom[field.key], context)}`)
    .join('\n');
}
