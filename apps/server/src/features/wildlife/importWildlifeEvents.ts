import { listAssessmentTriggers } from '@airfield/domain/wildlife/rules';
import { DEFAULT_EVENT_FIELDS, type NewWildlifeEvent } from '@airfield/domain/wildlife/schemas';
import { chunk } from 'es-toolkit/array';
import { omitBy } from 'es-toolkit/object';
import { isUndefined } from 'es-toolkit/predicate';
import { sql } from 'kysely';
import { BATCH_SIZE, insertRows, type AirportRow } from '../../database/bulkRows.ts';
import type { AirportContext } from '../../database/context.ts';
import { beginBulkWrite } from '../../database/runTransaction.ts';
import { loadSpeciesLookup, type SpeciesLookup } from '../species/queries.ts';
import { buildLocationColumns, buildSpeciesColumns } from './derivedColumns.ts';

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
): Promise<AirportRow<'wildlifeEvents'>> {
  const fields = { ...DEFAULT_EVENT_FIELDS, ...(omitBy(event, isUndefined) as ImportedWildlifeEvent) };
  return {
    createdBy: null,
    ...fields,
    ...buildSpeciesColumns(findSpecies, fields.species, fields.speciesCode),
    ...(await buildLocationColumns(context, fields.geometry)),
    assessmentTriggers: listAssessmentTriggers(fields),
  };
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
    insertedCount += await insertRows(
      context,
      'wildlifeEvents',
      rows,
      sql`on conflict (airport_id, import_key) do nothing`,
    );
  }
  return insertedCount;
}
