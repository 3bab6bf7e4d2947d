import { describeLevel, describeWorkingCount, LIGHTING_LEVELS } from '@airfield/domain/lighting/limits';
import { joinDetails } from '@airfield/domain/text/format';
import type { AirportContext } from '../../database/context.ts';
import { alertApprovers } from '../alerts/alertApprovers.ts';
import { listEvaluatedSystems, lockLighting } from './queries.ts';

/** Alerts once for each system whose level is worse than at the last call. Must run in a transaction. */
export async function alertLightingLimits(context: AirportContext): Promise<void> {
  const { database, airportId } = context;
  await lockLighting(context);
  const storedLevels = await database
    .selectFrom('lightingLevels')
    .selectAll()
    .where('airportId', '=', airportId)
    .execute();

  for (const system of await listEvaluatedSystems(context)) {
    const { id, level } = system;
    const previousLevel = storedLevels.find((row) => row.id === id)?.level ?? 'within_limit';
    if (level === previousLevel) continue;

    await database
      .insertInto('lightingLevels')
      .values({ airportId, id, level })
      .onConflict((conflict) => conflict.columns(['airportId', 'id']).doUpdateSet({ level }))
      .execute();
    if (LIGHTING_LEVELS.indexOf(level) > LIGHTING_LEVELS.indexOf(previousLevel)) {
      await alertApprovers(context, id, {
        kind: `lighting_${level}`,
        title: describeLevel(system),
        body: joinDetails(system.runwayName, describeWorkingCount(system)),
      });
    }
  }
}
