import type { RowResult } from '@airfield/domain/imports/schemas';
import { getSpeciesLabel } from '@airfield/domain/wildlife/format';
import { partition } from 'es-toolkit/array';
import type { AirportContext } from '../../../database/context.ts';
import { importWildlifeEvents, type ImportedWildlifeEvent } from '../../wildlife/importWildlifeEvents.ts';
import { convertRows, type ImportPlan, type TableImporter } from '../importPlan.ts';
import { normalizeName } from '../tables/matchColumns.ts';
import type { RowReader } from '../tables/RowReader.ts';
import { convertStrike } from './convertStrike.ts';
import { createInstantConverter } from './createInstantConverter.ts';
import { STRIKE_FIELDS } from './strikeColumns.ts';

/** The FAA names some airports by their domestic code, which lacks the leading K. */
function isAtAirport(row: RowReader, icao: string): boolean {
  const code = normalizeName(row.getRawText('airport')).toUpperCase();
  return code === icao || `K${code}` === icao;
}

function describeOtherAirportRow(row: RowReader, icao: string): RowResult {
  return {
    rowNumber: row.rowNumber,
    name: getSpeciesLabel(row.getRawText('species') || null),
    outcome: 'skipped',
    reason: `Reported at ${row.getRawText('airport') || 'an unknown airport'}, not at ${icao}.`,
  };
}

async function loadImportKeys({ database, airportId }: AirportContext): Promise<Set<string | null>> {
  const events = await database
    .selectFrom('wildlifeEvents')
    .select('importKey')
    .where('airportId', '=', airportId)
    .where('importKey', 'is not', null)
    .execute();
  return new Set(events.map((event) => event.importKey));
}

async function planStrikes(context: AirportContext, rows: RowReader[]): Promise<ImportPlan> {
  const { icao } = await context.database
    .selectFrom('airports')
    .select('icao')
    .where('id', '=', context.airportId)
    .executeTakeFirstOrThrow();
  const storedKeys = await loadImportKeys(context);
  const toInstant = createInstantConverter(context.timezone);
  const [airportRows, otherRows] = partition(rows, (row) => isAtAirport(row, icao));
  const { convertedRows, refusals } = convertRows(airportRows, 'species', (row) =>
    convertStrike(row, context.now, toInstant),
  );

  const results = [...refusals, ...otherRows.map((row) => describeOtherAirportRow(row, icao))];
  const newEventsByKey = new Map<string, ImportedWildlifeEvent>();
  for (const { rowNumber, values: event } of convertedRows) {
    const name = getSpeciesLabel(event.species ?? null);
    if (storedKeys.has(event.importKey)) {
      results.push({ rowNumber, name, outcome: 'unchanged', reason: 'This report was imported before.' });
    } else if (newEventsByKey.has(event.importKey)) {
      results.push({
        rowNumber,
        name,
        outcome: 'refused',
        reason: 'An earlier row has the same report number.',
      });
    } else {
      results.push({ rowNumber, name, outcome: 'created' });
      newEventsByKey.set(event.importKey, event);
    }
  }

  return {
    results,
    notes: [],
    async writeRecords() {
      await importWildlifeEvents(context, [...newEventsByKey.values()]);
    },
  };
}

export const STRIKE_IMPORTER: TableImporter = { fields: STRIKE_FIELDS, planRows: planStrikes };
