import { randomUUID } from 'node:crypto';
import { compareWorkOrders, matchesWorkOrderFilters } from '@airfield/domain/workOrders/filters';
import { createTestAirport } from '@airfield/testing/airports';
import { createPart } from '@airfield/testing/factories/warehouse';
import { createWorkOrder } from '@airfield/testing/factories/workOrders';
import { it as baseIt } from '@airfield/testing/server/fixtures';
import { expect } from 'vitest';

const ASSET_ID = randomUUID();
const PAST_INSTANT = '2020-01-01T00:00:00.000Z';

async function createSeededAirport(server) {
  const airport = await createTestAirport(server.url);
  await airport.manager.post('assets', {
    id: ASSET_ID,
    layer: 'Signs',
    name: 'Sign',
    geometry: { type: 'Point', coordinates: [0, 0] },
  });
  const neededParts = [{ partId: (await createPart(airport)).id, quantityNeeded: 1 }];
  const fixtures = [
    {
      title: 'Seal 50% of joints',
      category: 'Pavement',
      priority: 'low',
      dueAt: PAST_INSTANT,
      status: 'open',
    },
    { title: 'Replace edge lamp', priority: 'urgent', part139: true, neededParts },
    { title: 'Lamp at gate 50', priority: 'high', dueAt: PAST_INSTANT, neededParts, status: 'closed' },
    {
      title: 'Straighten sign',
      category: 'Signs',
      priority: 'high',
      assetIds: [ASSET_ID],
      status: 'rejected',
    },
  ];
  for (const fixture of fixtures) await createWorkOrder(airport, fixture);
  return airport;
}

const it = baseIt.extend({
  seededAirport: [
    async ({ server }, provide) => provide(await createSeededAirport(server)),
    { scope: 'file' },
  ],
});

/** Reads one row a page, so that every cursor is used. */
async function listNumbers(client, parameters) {
  const { items, nextCursor } = await client.get(
    `work-orders?${new URLSearchParams({ ...parameters, limit: 1 })}`,
  );
  const laterNumbers = nextCursor ? await listNumbers(client, { ...parameters, cursor: nextCursor }) : [];
  return [...items.map(({ number }) => number), ...laterNumbers];
}

it.for([
  [{}, 'newest', [1004, 1003, 1002, 1001]],
  [{}, 'oldest', [1001, 1002, 1003, 1004]],
  [{}, 'priority', [1002, 1004, 1003, 1001]],
  [{ status: ['open', 'closed'] }, 'oldest', [1001, 1003]],
  [{ category: 'Electrical' }, 'oldest', [1002, 1003]],
  [{ priority: 'high' }, 'oldest', [1003, 1004]],
  [{ assetId: ASSET_ID }, 'oldest', [1004]],
  [{ part139: true }, 'oldest', [1002]],
  [{ overdue: true }, 'oldest', [1001]],
  [{ overdue: false }, 'oldest', [1002, 1003, 1004]],
  [{ needsParts: true }, 'oldest', [1002]],
  [{ search: 'LAMP  edge' }, 'oldest', [1002]],
  [{ search: 'wo-1004' }, 'oldest', [1004]],
  [{ search: 'g' }, 'oldest', [1003]],
  [{ search: '50%' }, 'oldest', [1001]],
  [{ search: 'lamp', priority: 'high' }, 'oldest', [1003]],
])(
  'the server and the phone agree on %j by %s',
  async ([filters, sort, expectedNumbers], { seededAirport }) => {
    const { manager } = seededAirport;
    const phoneResults = (await manager.list('work-orders'))
      .filter((workOrder) => matchesWorkOrderFilters(workOrder, filters, new Date().toISOString()))
      .sort((first, second) => compareWorkOrders(first, second, sort));

    expect(phoneResults.map(({ number }) => number)).toEqual(expectedNumbers);
    expect(await listNumbers(manager, { ...filters, sort })).toEqual(expectedNumbers);
    expect(await manager.get(`work-orders/count?${new URLSearchParams(filters)}`)).toMatchObject({
      count: expectedNumbers.length,
    });
  },
);
