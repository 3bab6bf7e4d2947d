import type { WildlifeFilters } from '@airfield/domain/wildlife/schemas';
import type { HeatMap } from '@airfield/domain/wildlife/trendSchemas';
import { sql } from 'kysely';
import type { AirportContext } from '../../database/context.ts';
import { selectWildlifeEvents } from './queries.ts';

/** Makes a cell about 55 m from north to south. */
const CELLS_PER_DEGREE = 2000;
const MAX_CELL_COUNT = 3000;

/** Counts events in a grid, so that the response's size does not grow with their number. */
export async function getHeatMap(context: AirportContext, filters: WildlifeFilters): Promise<HeatMap> {
  const rows = await selectWildlifeEvents(context, filters)
    .select([
      sql<number>`(lat * ${CELLS_PER_DEGREE})::integer`.as('rowIndex'),
      sql<number>`(lng * ${CELLS_PER_DEGREE})::integer`.as('columnIndex'),
      sql<number>`count(*)`.as('eventCount'),
    ])
    .where('lat', 'is not', null)
    .groupBy(['rowIndex', 'columnIndex'])
    .orderBy('eventCount', 'desc')
    .limit(MAX_CELL_COUNT)
    .execute();
  return {
    cells: rows.map(({ rowIndex, columnIndex, eventCount }) => ({
      lat: rowIndex / CELLS_PER_DEGREE,
      lng: columnIndex / CELLS_PER_DEGREE,
      eventCount,
    })),
  };
}
