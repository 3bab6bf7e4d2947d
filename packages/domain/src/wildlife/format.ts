import type { Facts } from '../text/facts.ts';
import { capitalizeText, formatCount, formatMoney, formatNumber, formatYesNo } from '../text/format.ts';
import { getAirportDate } from '../time/airportTime.ts';
import { formatDate, formatDateTime } from '../time/format.ts';
import {
  ASSESSMENT_TRIGGER_LABELS,
  CONTROL_ACTION_LABELS,
  CONTROL_RESULT_LABELS,
  type AssessmentTrigger,
  type WildlifeEvent,
  type WildlifeEventFields,
} from './schemas.ts';
import {
  AIRCRAFT_PART_LABELS,
  COUNT_RANGE_LABELS,
  DAMAGE_LABELS,
  EFFECT_LABELS,
  INGESTION_LABELS,
  STRIKE_FIELD_LABELS as LABELS,
  LIGHT_LABELS,
  PHASE_LABELS,
  PRECIPITATION_LABELS,
  SIZE_LABELS,
  SKY_LABELS,
} from './strikeSchemas.ts';

export function getSpeciesLabel(species: string | null): string {
  return species ?? 'Unknown species';
}

/** "Canada goose strike" */
export function getEventTitle({ species, type }: Pick<WildlifeEventFields, 'species' | 'type'>): string {
  return `${getSpeciesLabel(species)} ${type}`;
}

/** "12", "2–10", or null. */
export function formatAnimalCount({ count, countRange }: WildlifeEventFields): string | null {
  return count === null ? countRange && COUNT_RANGE_LABELS[countRange] : formatNumber(count);
}

export function formatOccurrence({ occurredAt, isTimeKnown }: WildlifeEventFields, timezone: string): string {
  return isTimeKnown
    ? formatDateTime(occurredAt, timezone)
    : `${formatDate(occurredAt, timezone)}, time unknown`;
}

export function getEventLocationName({ locationName, runway }: WildlifeEvent): string | null {
  return locationName ?? (runway ? `Runway ${runway}` : null);
}

export function describeAssessmentTriggers(triggers: AssessmentTrigger[]): string {
  return `A wildlife hazard assessment is due: ${formatList(triggers, ASSESSMENT_TRIGGER_LABELS)}.`;
}

function formatList<Value extends string>(values: Value[], labels: Record<Value, string>): string {
  return values.map((value) => labels[value]).join(', ');
}

function formatOptional<Value>(value: Value | null, formatValue: (value: Value) => string): string | null {
  return value === null ? null : formatValue(value);
}

function describeSighting(sighting: WildlifeEvent): Facts {
  return {
    Count: formatAnimalCount(sighting),
    Activity: sighting.activity && capitalizeText(sighting.activity),
    'Control action': sighting.controlAction && CONTROL_ACTION_LABELS[sighting.controlAction],
    Result: sighting.controlResult && CONTROL_RESULT_LABELS[sighting.controlResult],
  };
}

function describeStrike(strike: WildlifeEvent, currency: string): Record<string, Facts> {
  const formatCost = (cents: number): string => formatMoney(cents, currency);
  return {
    Wildlife: {
      'FAA species code': strike.speciesCode,
      'Number struck': formatAnimalCount(strike),
      [LABELS.seenRange]: strike.seenRange && COUNT_RANGE_LABELS[strike.seenRange],
      [LABELS.size]: strike.size && SIZE_LABELS[strike.size],
      [LABELS.remainsCollected]: formatOptional(strike.remainsCollected, formatYesNo),
    },
    Aircraft: {
      [LABELS.operator]: strike.operator,
      [LABELS.flightNumber]: strike.flightNumber,
      [LABELS.aircraft]: strike.aircraft,
      [LABELS.engine]: strike.engine,
      [LABELS.registration]: strike.registration,
      [LABELS.isAirCarrier]: formatOptional(strike.isAirCarrier, formatYesNo),
    },
    Flight: {
      [LABELS.runway]: strike.runway,
      [LABELS.phase]: strike.phase && PHASE_LABELS[strike.phase],
      [LABELS.heightFeet]: formatOptional(strike.heightFeet, (feet) => `${formatNumber(feet)} ft`),
      [LABELS.speedKnots]: formatOptional(strike.speedKnots, (knots) => `${formatNumber(knots)} kt`),
      [LABELS.effects]: formatList(strike.effects, EFFECT_LABELS),
      [LABELS.pilotWarned]: formatOptional(strike.pilotWarned, formatYesNo),
    },
    Conditions: {
      [LABELS.light]: strike.light && LIGHT_LABELS[strike.light],
      [LABELS.sky]: strike.sky && SKY_LABELS[strike.sky],
      [LABELS.precipitation]: formatList(strike.precipitation, PRECIPITATION_LABELS),
    },
    'Damage and cost': {
      [LABELS.damage]: strike.damage && DAMAGE_LABELS[strike.damage],
      [LABELS.partsStruck]: formatList(strike.partsStruck, AIRCRAFT_PART_LABELS),
      [LABELS.partsDamaged]: formatList(strike.partsDamaged, AIRCRAFT_PART_LABELS),
      [LABELS.ingestions]: formatList(strike.ingestions, INGESTION_LABELS),
      [LABELS.hoursOutOfService]: formatOptional(strike.hoursOutOfService, (hours) =>
        formatCount(hours, 'hour'),
      ),
      [LABELS.repairCostCents]: formatOptional(strike.repairCostCents, formatCost),
      [LABELS.otherCostCents]: formatOptional(strike.otherCostCents, formatCost),
    },
  };
}

/** Returns the sections of an event's screen and of its PDF. */
export function listFactSections(event: WildlifeEvent, currency: string): [title: string, facts: Facts][] {
  return event.type === 'strike'
    ? Object.entries(describeStrike(event, currency))
    : [['Sighting', describeSighting(event)]];
}

export function getPdfFileName({ type, occurredAt }: WildlifeEvent, timezone: string): string {
  return `wildlife-${type}-${getAirportDate(occurredAt, timezone)}.pdf`;
}
