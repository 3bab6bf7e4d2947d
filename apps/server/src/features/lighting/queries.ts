import { evaluateSystem, type EvaluatedSystem } from '@airfield/domain/lighting/limits';
import type { LightingSystem } from '@airfield/domain/lighting/schemas';
import { sql } from 'kysely';
import type { AirportContext } from '../../database/context.ts';
import { isRecord } from '../../database/expressions.ts';
import { requireRow } from '../../database/rows.ts';

/** Serializes an airport's lighting writes, so that the last one sees every committed outage and asset. */
export async function lockLighting({ database, airportId }: AirportContext): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtext(${airportId}), hashtext('lighting_systems'))`.execute(
    database,
  );
}

export function listLightingSystems({ database, airportId }: AirportContext): Promise<LightingSystem[]> {
  return database
    .selectFrom('lightingSystems')
    .selectAll()
    .where('airportId', '=', airportId)
    .orderBy('runwayName')
    .orderBy('layer')
    .orderBy('runwayEndIndex')
    .execute();
}

export async function getLightingSystem(context: AirportContext, id: string): Promise<LightingSystem> {
  const row = await context.database
    .selectFrom('lightingSystems')
    .selectAll()
    .where(isRecord(context, id))
    .executeTakeFirst();
  return requireRow(row, 'lighting_system', id);
}

export async function listEvaluatedSystems(context: AirportContext): Promise<EvaluatedSystem[]> {
  const failedAssets = await context.database
    .selectFrom('assets')
    .select('id')
    .where('airportId', '=', context.airportId)
    .where('status', '=', 'out_of_service')
    .execute();
  const failedIds = new Set(failedAssets.map((asset) => asset.id));
  return (await listLightingSystems(context)).map((system) => evaluateSystem(system, failedIds));
}
