import path from 'node:path';
import { listLightIds, listUngroupedLights } from '@airfield/domain/lighting/groupLights';
import { createTestAirport } from '@airfield/testing/airports';
import {
  createLightedRunway,
  createRunwayLight,
  markOutOfService,
} from '@airfield/testing/factories/lighting';
import { createPart } from '@airfield/testing/factories/warehouse';
import { it } from '@airfield/testing/server/fixtures';
import { runAdminCommand } from '@airfield/testing/server/runAdminCommand';
import { describe, expect } from 'vitest';

function getSystem(airport, { id }) {
  return airport.field.get(`lighting-systems/${id}`);
}

async function editSystem(airport, system, fields) {
  const { version } = await getSystem(airport, system);
  return airport.manager.patch(`lighting-systems/${system.id}`, { version, ...fields });
}

describe('grouping', () => {
  it('places a new light in its row by position', async ({ airport }) => {
    const { system } = await createLightedRunway(airport);

    const light = await createRunwayLight(airport, { along: 150, right: -24 });

    expect(listLightIds(await getSystem(airport, system))[1]).toBe(light.id);
  });

  it('drops a deleted light', async ({ airport }) => {
    const { system, lights } = await createLightedRunway(airport);

    await airport.supervisor.delete(`assets/${lights[0].id}`);

    expect(listLightIds(await getSystem(airport, system))).toHaveLength(6);
  });

  it('gives each runway end its own threshold system', async ({ airport }) => {
    await createLightedRunway(airport);

    await createRunwayLight(airport, { along: 0, right: 10 }, 'Threshold lights');
    await createRunwayLight(airport, { along: 1000, right: 10 }, 'Threshold lights');

    expect(await airport.field.list('lighting-systems')).toMatchObject([
      { runwayEndIndex: null, minWorkingPercent: 85 },
      { runwayEndIndex: 0, minWorkingPercent: 75 },
      { runwayEndIndex: 1, minWorkingPercent: 75 },
    ]);
  });

  it('lists a light that is far from every runway', async ({ airport }) => {
    const { lights } = await createLightedRunway(airport);
    const distantLight = await createRunwayLight(airport, { along: 500, right: 200 });

    const systems = await airport.field.list('lighting-systems');

    expect(listUngroupedLights([...lights, distantLight], systems)).toEqual([distantLight]);
  });
});

describe("a manager's corrections", () => {
  it('add a distant light to the row on its side', async ({ airport }) => {
    const { system } = await createLightedRunway(airport);
    const light = await createRunwayLight(airport, { along: 500, right: 200 });

    const { rows } = await editSystem(airport, system, { addedLightIds: [light.id] });

    expect(rows[1]).toEqual({ side: 'right', lightIds: [light.id] });
  });

  it('survive a later asset change', async ({ airport }) => {
    const { system, lights } = await createLightedRunway(airport);
    await editSystem(airport, system, { excludedLightIds: [lights[0].id] });

    await createRunwayLight(airport, { along: 800, right: -24 });

    expect(listLightIds(await getSystem(airport, system))).not.toContain(lights[0].id);
  });

  it('survive the renaming of the runway', async ({ airport }) => {
    const { system, runway } = await createLightedRunway(airport);
    await editSystem(airport, system, { minWorkingPercent: 95 });

    await airport.supervisor.patch(`assets/${runway.id}`, { version: 1, name: 'Runway 10-28' });

    expect(await airport.field.list('lighting-systems')).toMatchObject([
      { runwayName: 'Runway 10-28', minWorkingPercent: 95 },
    ]);
  });

  it("cannot name another airport's light", async ({ server, airport }) => {
    const { system } = await createLightedRunway(airport);
    const light = await createRunwayLight(await createTestAirport(server.url), { along: 0, right: 0 });

    await expect(editSystem(airport, system, { addedLightIds: [light.id] })).rejects.toMatchObject({
      code: 'not_a_runway_light',
    });
  });

  it('cannot name a non-airfield part as the spare lamp', async ({ airport }) => {
    const { system } = await createLightedRunway(airport);
    const part = await createPart(airport, { scope: 'non_airfield' });

    await expect(editSystem(airport, system, { sparePartId: part.id })).rejects.toThrow(/scope/);
  });
});

it('alerts once at the limit and once below it', async ({ airport }) => {
  const { lights } = await createLightedRunway(airport);

  await markOutOfService(airport, lights[0]);
  await markOutOfService(airport, lights[2]);
  await markOutOfService(airport, lights[4]);
  await airport.applyTimeBasedRules();

  expect(await airport.manager.list('alerts')).toMatchObject([
    { title: 'Edge lights below their limit', body: 'Runway 9-27 · 5 of 7 working', isUrgent: true },
    { title: 'Edge lights at their limit', body: 'Runway 9-27 · 6 of 7 working', isUrgent: true },
  ]);
});

it('does not alert the member who caused the outage', async ({ airport }) => {
  const { lights } = await createLightedRunway(airport);

  await markOutOfService(airport, lights[0]);

  expect(await airport.supervisor.list('alerts')).toEqual([]);
});

it('alerts below the limit when two lights fail concurrently', async ({ airport }) => {
  const { lights } = await createLightedRunway(airport);

  await Promise.all([markOutOfService(airport, lights[0]), markOutOfService(airport, lights[2])]);

  expect(await airport.manager.list('alerts')).toContainEqual(
    expect.objectContaining({ kind: 'lighting_below_limit' }),
  );
});

describe.runIf(process.env.SAMPLE_DATA_DIRECTORY)('sample data', () => {
  it("puts at least 98% of KJFK's 898 edge lights in a left or right row", async ({ server, airport }) => {
    const filePath = path.join(process.env.SAMPLE_DATA_DIRECTORY, 'airports/KJFK.geojson');
    await runAdminCommand(server, ['import', 'assets', '--icao', airport.icao, filePath]);

    const systems = await airport.field.list('lighting-systems');

    const rows = systems
      .filter(({ layer }) => layer === 'Runway edge lights')
      .flatMap((system) => system.rows);
    expect(new Set(rows.map((row) => row.side))).toEqual(new Set(['left', 'right']));
    expect(listLightIds({ rows }).length).toBeGreaterThanOrEqual(0.98 * 898);
  });
});
