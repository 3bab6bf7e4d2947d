import { listAssessmentTriggers } from '@airfield/domain/wildlife/rules';
import { DEFAULT_EVENT_FIELDS, type NewWildlifeEvent } from '@airfield/domain/wildlife/schemas';
import { chunk } from 'es-toolkit/array';
import { mapKeys, omitBy } from 'es-toolkit/object';
import { isUndefined } from 'es-toolkit/predicate';
import { snakeCase } from 'es-toolkit/string';
import { sql, type Insertable } from 'kysely';
import type { AirportContext } from '../../database/context.ts';
import { toJsonb } from '../../database/expressions.ts';
import { beginBulkWrite } from '../../database/runTransaction.ts';
import { loadSpeciesLookup, type SpeciesLookup } from '../species/queries.ts';
import { buildLocationColumns, buildSpeciesColumns } from './derivedColumns.ts';
import type { WildlifeTables } from './tables.ts';

const BATCH_SIZE = 2000;

type NewRow = Insertable<WildlifeTables['wildlifeEvents']>;

export interface ImportedWildlifeEvent extends Omit<NewWildlifeEvent, 'id' | 'custom'> {
  importKey: string;
  /** Takes precedence over `species` if it is the code of a listed species. */
  speciesCode?: string | null;
  createdBy?: string;
}

async function buildRow(
  context: AirportContext,
  findSpecies: SpeciesLookup,
  event: ImportedWildlifeEvent,
): Promise<NewRow> {
  const fields = { ...DEFAULT_EVENT_FIELDS, ...(omitBy(event, isUndefined) as ImportedWildlifeEvent) };
  return {
    createdBy: null,
    ...fields,
    ...buildSpeciesColumns(findSpecies, fields.species, fields.speciesCode),
    ...(await buildLocationColumns(context, fields.geometry)),
    assessmentTriggers: listAssessmentTriggers(fields),
    airportId: context.airportId,
  };
}

/** Sends `rows` as one JSON parameter; compiling a parameter for each value would block the event loop. */
async function insertRows({ database }: AirportContext, rows: NewRow[]): Promise<number> {
  const columnsByField = new Map(Object.keys(rows[0] ?? {}).map((field) => [field, snakeCase(field)]));
  const columns = sql.join([...columnsByField.values()].map((column) => sql.ref(column)));
  const records = rows.map((row) => mapKeys(row, (_value, field) => columnsByField.get(field) ?? field));

  const { numAffectedRows } = await sql`
    insert into wildlife_events (${columns})
    select ${columns} from jsonb_populate_recordset(null::wildlife_events, ${toJsonb(records)})
    on conflict (airport_id, import_key) do nothing
  `.execute(database);
  return Number(numAffectedRows);
}

/**
 * Inserts validated events without raising alerts, and skips those whose `importKey` exists. Returns the number
 * inserted. `context.database` must be a transaction.
 */
export async function importWildlifeEvents(
  context: AirportContext,
  events: ImportedWildlifeEvent[],
): Promise<number> {
  await beginBulkWrite(context, 'wildlife_event');
  const findSpecies = await loadSpeciesLookup(context);

  let insertedCount = 0;
  for (const batch of chunk(events, BATCH_SIZE)) {
    const rows = await Array.fromAsync(batch, (event) => buildRow(context, findSpecies, event));
    insertedCount += await insertRows(context, rows);
  }
  return insertedCount;
}
