import { compact } from 'es-toolkit/array';
import { addMinutes } from '../time/airportTime.ts';
import {
  RECENT_DAY_COUNT,
  type AssessmentTrigger,
  type WildlifeEventFields,
  type WildlifeFilters,
} from './schemas.ts';

const CLOCK_SKEW_TOLERANCE_MINUTES = 60;

export const FUTURE_EVENT_MESSAGE = 'Choose a time that has already passed.';

export function isInFuture(occurredAt: string, now: string): boolean {
  return Date.parse(occurredAt) > Date.parse(addMinutes(now, CLOCK_SKEW_TOLERANCE_MINUTES));
}

export function getRecentPeriodStart(now: string): string {
  return addMinutes(now, -RECENT_DAY_COUNT * 24 * 60);
}

/** Returns the conditions of 14 CFR 139.337(b) that an event meets. Each calls for a wildlife hazard assessment. */
export function listAssessmentTriggers(
  event: Pick<
    WildlifeEventFields,
    'type' | 'isAirCarrier' | 'count' | 'countRange' | 'damage' | 'ingestions'
  >,
): AssessmentTrigger[] {
  if (event.type !== 'strike' || !event.isAirCarrier) return [];

  const isMultiple = event.count === null ? (event.countRange ?? '1') !== '1' : event.count > 1;
  return compact([
    isMultiple && 'multiple_strikes',
    (event.damage === 'substantial' || event.damage === 'destroyed') && 'substantial_damage',
    event.ingestions.length > 0 && 'engine_ingestion',
  ] as const);
}

export function matchesFilters(event: WildlifeEventFields, filters: WildlifeFilters): boolean {
  const { type, species, from, to, meetsAssessmentTrigger } = filters;
  const hasTrigger = listAssessmentTriggers(event).length > 0;
  return (
    (!type || event.type === type) &&
    (!species || event.species === species) &&
    (!from || event.occurredAt >= from) &&
    (!to || event.occurredAt <= to) &&
    (meetsAssessmentTrigger === undefined || meetsAssessmentTrigger === hasTrigger)
  );
}
