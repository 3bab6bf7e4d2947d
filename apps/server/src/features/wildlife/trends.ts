import { toAirportTime } from '@airfield/domain/time/airportTime';
import type { WildlifeFilters } from '@airfield/domain/wildlife/schemas';
import {
  MIN_TREND_YEAR,
  type SpeciesRisk,
  type SpeciesTrend,
  type TrendQuery,
  type WildlifeTrends,
  type WildlifeYears,
} from '@airfield/domain/wildlife/trendSchemas';
import { orderBy } from 'es-toolkit/array';
import { clamp, range, sumBy } from 'es-toolkit/math';
import { sql, type RawBuilder } from 'kysely';
import type { AirportContext } from '../../database/context.ts';
import { countRows } from '../../database/expressions.ts';
import { findCatalogSpecies } from '../species/catalog.ts';
import { selectWildlifeEvents } from './queries.ts';

type AirportTime = ReturnType<typeof toAirportTime>;

function formatInstant(time: AirportTime): string {
  return time.toJSDate().toISOString();
}

/** Returns the number of `events` for each value of `bucketIndex`, from 0 to `bucketCount` - 1. */
async function countByBucket(
  events: ReturnType<typeof selectWildlifeEvents>,
  bucketIndex: RawBuilder<number>,
  bucketCount: number,
): Promise<number[]> {
  const rows = await events
    .select([bucketIndex.as('bucketIndex'), sql<number>`count(*)`.as('eventCount')])
    .groupBy('bucketIndex')
    .execute();
  return range(bucketCount).map((index) => rows.find((row) => row.bucketIndex === index)?.eventCount ?? 0);
}

async function countByMonth(
  context: AirportContext,
  filters: WildlifeFilters,
  periodStart: AirportTime,
): Promise<WildlifeTrends['byMonth']> {
  const monthStarts = range(-12, 12).map((months) => formatInstant(periodStart.plus({ months })));
  const counts = await countByBucket(
    selectWildlifeEvents(context, { ...filters, from: monthStarts[0] }),
    sql`width_bucket(occurred_at, ${monthStarts}::timestamptz[]) - 1`,
    monthStarts.length,
  );
  return range(12).map((monthIndex) => ({
    startDate: periodStart.plus({ months: monthIndex }).toISODate(),
    eventCount: counts[monthIndex + 12] ?? 0,
    previousEventCount: counts[monthIndex] ?? 0,
  }));
}

function countByHour(context: AirportContext, filters: WildlifeFilters): Promise<number[]> {
  return countByBucket(
    selectWildlifeEvents(context, filters).where('isTimeKnown', '=', true),
    sql`date_part('hour', occurred_at at time zone ${context.timezone})::integer`,
    24,
  );
}

function countBySpecies(context: AirportContext, filters: WildlifeFilters): Promise<SpeciesTrend[]> {
  return selectWildlifeEvents(context, filters)
    .select([
      'species',
      sql<number>`count(*)`.as('eventCount'),
      sql<number>`count(*) filter (where type = 'strike')`.as('strikeCount'),
      sql<number>`count(*) filter (where type = 'strike' and damage <> 'none')`.as('damagingStrikeCount'),
    ])
    .groupBy('species')
    .orderBy('eventCount', 'desc')
    .orderBy('species')
    .execute();
}

/** Leaves out unidentified birds, and species whose national damage rate is not in the catalog. */
function rankByRisk(bySpecies: SpeciesTrend[]): SpeciesRisk[] {
  const risks = bySpecies.flatMap(({ species, strikeCount }) => {
    const entry = species ? findCatalogSpecies(species) : undefined;
    if (!entry || entry.group === 'unknown' || strikeCount === 0) return [];

    const { name, damageRate } = entry;
    return [{ species: name, strikeCount, damageRate, riskScore: strikeCount * damageRate }];
  });
  return orderBy(risks, ['riskScore'], ['desc']);
}

export async function getWildlifeTrends(
  context: AirportContext,
  { year, ...query }: TrendQuery,
): Promise<WildlifeTrends> {
  const now = toAirportTime(context.now, context.timezone);
  const periodStart = year ? now.set({ year }).startOf('year') : now.startOf('month').minus({ months: 11 });
  const periodEnd = periodStart.plus({ months: 11 }).endOf('month');
  const filters = { ...query, from: formatInstant(periodStart), to: formatInstant(periodEnd) };
  // An unfinished period is compared with the same part of the year before.
  const previousFilters = {
    ...query,
    from: formatInstant(periodStart.minus({ years: 1 })),
    to: formatInstant((now < periodEnd ? now : periodEnd).minus({ years: 1 })),
  };

  const [byMonth, byHour, bySpecies, previousEventCount] = await Promise.all([
    countByMonth(context, filters, periodStart),
    countByHour(context, filters),
    countBySpecies(context, filters),
    countRows(selectWildlifeEvents(context, previousFilters)),
  ]);
  return {
    eventCount: sumBy(bySpecies, (row) => row.eventCount),
    previousEventCount,
    strikeCount: sumBy(bySpecies, (row) => row.strikeCount),
    damagingStrikeCount: sumBy(bySpecies, (row) => row.damagingStrikeCount),
    byMonth,
    byHour,
    bySpecies,
    byRisk: rankByRisk(bySpecies),
  };
}

/** Returns the years from the current one back to that of the airport's first event. */
export async function listTrendYears(context: AirportContext): Promise<WildlifeYears> {
  const { now, timezone } = context;
  const firstEvent = await selectWildlifeEvents(context)
    .select('occurredAt')
    .orderBy('occurredAt')
    .limit(1)
    .executeTakeFirst();
  const currentYear = toAirportTime(now, timezone).year;
  const firstYear = toAirportTime(firstEvent?.occurredAt ?? now, timezone).year;
  return { years: range(clamp(firstYear, MIN_TREND_YEAR, currentYear), currentYear + 1).reverse() };
}
