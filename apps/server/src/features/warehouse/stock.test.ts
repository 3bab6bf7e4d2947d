import { addDays, getAirportDate, toInstant } from '@airfield/domain/time/airportTime';
import { getLotKey, sumQuantities } from '@airfield/domain/warehouse/lots';
import { createTestAirport } from '@airfield/testing/airports';
import { createPart, issuePart } from '@airfield/testing/factories/warehouse';
import { advanceWorkOrder, createWorkOrder } from '@airfield/testing/factories/workOrders';
import { it } from '@airfield/testing/server/fixtures';
import * as fc from 'fast-check';
import { describe, expect } from 'vitest';

async function listLowStockAlerts(client) {
  return (await client.list('alerts')).filter((alert) => alert.kind === 'low_stock');
}

describe('issuing', () => {
  it(
    'issues exactly 50 of 200 concurrent requests against a stock of 50',
    { timeout: 60_000 },
    async ({ airport }) => {
      const part = await createPart(airport, { lots: [{ quantity: 50 }] });
      const workOrders = await Promise.all(Array.from({ length: 10 }, () => createWorkOrder(airport)));

      const results = await Promise.allSettled(
        Array.from({ length: 200 }, (_, index) =>
          issuePart(airport, { partId: part.id, workOrderId: workOrders[index % 10].id, quantity: 1 }),
        ),
      );

      expect(Object.groupBy(results, (result) => result.reason?.code ?? 'issued')).toMatchObject({
        issued: { length: 50 },
        insufficient_stock: { length: 150 },
      });
      expect(await airport.manager.get(`parts/${part.id}`)).toMatchObject({ onHandQuantity: 0 });
    },
  );

  it('issues once when the same request is sent twice', async ({ airport }) => {
    const part = await createPart(airport, { lots: [{ quantity: 5 }] });
    const body = { partId: part.id, workOrderId: (await createWorkOrder(airport)).id, quantity: 2 };
    const sendIssue = () =>
      airport.maintenance.post('inventory/issue_part', body, { 'idempotency-key': 'issue-1' });

    await Promise.all([sendIssue(), sendIssue()]);

    expect(await airport.manager.get(`parts/${part.id}`)).toMatchObject({ onHandQuantity: 3 });
  });

  it.for(['in_review', 'closed', 'rejected'])(
    'refuses a work order that is %s',
    async (status, { airport }) => {
      const part = await createPart(airport, { lots: [{ quantity: 1 }] });
      const workOrder = await createWorkOrder(airport, { status });

      await expect(
        issuePart(airport, { partId: part.id, workOrderId: workOrder.id, quantity: 1 }),
      ).rejects.toMatchObject({ code: 'invalid_status' });
    },
  );

  it('refuses a part of the other scope', async ({ airport }) => {
    const part = await createPart(airport, { scope: 'non_airfield', lots: [{ quantity: 1 }] });

    await expect(issuePart(airport, { partId: part.id, quantity: 1 })).rejects.toMatchObject({
      code: 'part_scope_mismatch',
    });
  });

  it('marks a serial as issued', async ({ airport }) => {
    const part = await createPart(airport, {
      serialized: true,
      lots: [{ quantity: 2, serials: ['S1', 'S2'] }],
    });

    expect(await issuePart(airport, { partId: part.id, quantity: 1, serials: ['S2'] })).toMatchObject({
      lots: [{ quantity: 1, serials: ['S1'] }],
      issuedSerials: ['S2'],
    });
  });
});

describe('a Honolulu lot that expires on 31 May', () => {
  async function issueAt(server, instant) {
    server.clock.setNow(instant);
    const airport = await createTestAirport(server.url, { timezone: 'Pacific/Honolulu' });
    const part = await createPart(airport, { lots: [{ quantity: 1, expiresOn: '2027-05-31' }] });
    return issuePart(airport, { partId: part.id, quantity: 1 });
  }

  it('can be issued at 23:30 local time that day', async ({ server }) => {
    expect(await issueAt(server, '2027-05-31T23:30:00-10:00')).toMatchObject({ onHandQuantity: 0 });
  });

  it('is blocked after midnight', async ({ server }) => {
    await expect(issueAt(server, '2027-06-01T00:01:00-10:00')).rejects.toMatchObject({ code: 'lot_expired' });
  });
});

describe('with 5 expired, 1 good and a minimum of 2', () => {
  const fixture = { minQuantity: 2, lots: [{ quantity: 1 }, { quantity: 5, expiresOn: '2020-01-31' }] };

  it('has 1 usable', async ({ airport }) => {
    expect(await createPart(airport, fixture)).toMatchObject({ onHandQuantity: 6, usableQuantity: 1 });
  });

  it('raises the alert', async ({ airport }) => {
    const part = await createPart(airport, fixture);

    expect(await listLowStockAlerts(airport.maintenance)).toMatchObject([
      { entityId: part.id, body: 'Edge light lamp: 1 usable, minimum 2' },
    ]);
  });

  it('refuses to issue 2', async ({ airport }) => {
    const part = await createPart(airport, fixture);

    await expect(issuePart(airport, { partId: part.id, quantity: 2 })).rejects.toMatchObject({
      status: 409,
      parameters: { availableQuantity: 1 },
    });
  });
});

describe('the low-stock alert', () => {
  it('is raised for the member who caused it', async ({ airport }) => {
    const part = await createPart(airport, { minQuantity: 5, lots: [{ quantity: 5 }] });

    await issuePart(airport, { partId: part.id, quantity: 1 });

    expect(await listLowStockAlerts(airport.maintenance)).toHaveLength(1);
  });

  it('is raised once while the part stays low', async ({ airport }) => {
    const part = await createPart(airport, { minQuantity: 5, lots: [{ quantity: 5 }] });

    await issuePart(airport, { partId: part.id, quantity: 1 });
    await issuePart(airport, { partId: part.id, quantity: 1 });

    expect(await listLowStockAlerts(airport.maintenance)).toHaveLength(1);
  });

  it('is raised again after the part was restocked', async ({ airport }) => {
    const part = await createPart(airport, { minQuantity: 5, lots: [{ quantity: 4 }, { quantity: 1 }] });

    await issuePart(airport, { partId: part.id, quantity: 1 });

    expect(await listLowStockAlerts(airport.manager)).toHaveLength(2);
  });

  it('is raised once when a lot expires', async ({ server, airport }) => {
    const today = getAirportDate(server.clock.getNow(), airport.timezone);
    await createPart(airport, { minQuantity: 2, lots: [{ quantity: 5, expiresOn: today }] });
    server.clock.setNow(toInstant(addDays(today, 1), '00:01', airport.timezone));

    await airport.applyTimeBasedRules();
    await airport.applyTimeBasedRules();

    expect(await listLowStockAlerts(airport.manager)).toHaveLength(1);
  });

  it('is raised when the minimum rises above the stock', async ({ airport }) => {
    const part = await createPart(airport, { lots: [{ quantity: 5 }] });

    await airport.manager.patch(`parts/${part.id}`, { version: 1, minQuantity: 6 });

    expect(await listLowStockAlerts(airport.manager)).toHaveLength(1);
  });

  it('skips a lead of the other scope', async ({ airport }) => {
    const lead = await airport.addMember({ role: 'maintenance', scopes: ['non_airfield'] });

    await createPart(airport, { scope: 'airfield', minQuantity: 2, lots: [{ quantity: 1 }] });

    expect(await listLowStockAlerts(lead)).toEqual([]);
  });
});

describe('returning', () => {
  async function createIssue(airport, lot) {
    const part = await createPart(airport, { lots: [lot] });
    const workOrder = await createWorkOrder(airport, { status: 'open' });
    const issue = { partId: part.id, workOrderId: workOrder.id, quantity: lot.quantity };
    await issuePart(airport, issue);
    return { workOrder, issue };
  }

  it('restores the issued lot, also after the work order has closed', async ({ airport }) => {
    const lot = { lotNumber: 'A', expiresOn: '2099-05-31', quantity: 2 };
    const { workOrder, issue } = await createIssue(airport, lot);
    await advanceWorkOrder(airport, workOrder, 'closed');

    expect(await airport.maintenance.post('inventory/return_part', issue)).toMatchObject({ lots: [lot] });
  });

  it('refuses more than was issued', async ({ airport }) => {
    const { issue } = await createIssue(airport, { quantity: 2 });

    await expect(
      airport.maintenance.post('inventory/return_part', { ...issue, quantity: 3 }),
    ).rejects.toMatchObject({ code: 'return_exceeds_issue' });
  });
});

describe('the ledger', () => {
  /** Sends each movement in turn, and ignores those that a stock rule refuses. */
  async function applyMovements(airport, movements) {
    const { id: partId } = await createPart(airport);
    const { id: workOrderId } = await createWorkOrder(airport);
    for (const { action, lot, quantity } of movements) {
      await airport.manager
        .post(`inventory/${action}_part`, { ...lot, partId, workOrderId, quantity, reason: 'Damaged' })
        .catch((error) => expect(error.status).toBe(409));
    }
    return {
      part: await airport.manager.get(`parts/${partId}`),
      ledger: await airport.manager.list(`parts/${partId}/movements`),
    };
  }

  function sumLedgerByLot(ledger) {
    const entries = ledger.flatMap(({ quantity, allocations }) =>
      allocations.map((lot) => ({ ...lot, quantity: Math.sign(quantity) * lot.quantity })),
    );
    const totals = [...Map.groupBy(entries, getLotKey)].map(([key, lots]) => [key, sumQuantities(lots)]);
    return Object.fromEntries(totals.filter(([, quantity]) => quantity !== 0));
  }

  it('has four rows and a balance of 7 after receive 10, issue 3, return 1, count 7', async ({ airport }) => {
    const { ledger } = await applyMovements(airport, [
      { action: 'receive', quantity: 10 },
      { action: 'issue', quantity: 3 },
      { action: 'return', quantity: 1 },
      { action: 'count', quantity: 7 },
    ]);

    expect(ledger).toMatchObject([
      { kind: 'count', quantity: -1, balance: 7 },
      { kind: 'return', quantity: 1, balance: 8 },
      { kind: 'issue', quantity: -3, balance: 7 },
      { kind: 'receipt', quantity: 10, balance: 10 },
    ]);
  });

  it(
    'agrees with the lots and the on-hand quantity after any movements',
    { timeout: 60_000 },
    async ({ airport }) => {
      const movement = fc.record({
        action: fc.constantFrom('receive', 'issue', 'return', 'count', 'write_off'),
        quantity: fc.integer({ min: 1, max: 6 }),
        lot: fc.constantFrom(
          { lotNumber: null, expiresOn: null },
          { lotNumber: 'Expired', expiresOn: '2020-01-31' },
          { lotNumber: 'Valid', expiresOn: '2099-01-31' },
        ),
      });

      await fc.assert(
        fc.asyncProperty(fc.array(movement, { minLength: 8, maxLength: 20 }), async (movements) => {
          const { part, ledger } = await applyMovements(airport, movements);

          expect(sumLedgerByLot(ledger)).toEqual(
            Object.fromEntries(part.lots.map((lot) => [getLotKey(lot), lot.quantity])),
          );
          expect(sumQuantities(ledger)).toBe(part.onHandQuantity);
          expect(ledger[0]?.balance ?? 0).toBe(part.onHandQuantity);
        }),
        { numRuns: 20 },
      );
    },
  );

  it('cannot be rewritten', async ({ server }) => {
    await expect(server.services.database.deleteFrom('stockMovements').execute()).rejects.toThrow(
      'append-only',
    );
  });

  it('does not name a work order of the other scope', async ({ airport }) => {
    const lead = await airport.addMember({ role: 'maintenance', scopes: ['non_airfield'] });
    const part = await createPart(airport, { lots: [{ quantity: 1 }] });
    await issuePart(airport, { partId: part.id, quantity: 1 });

    const [issue] = await lead.list(`parts/${part.id}/movements`);

    expect(issue).toMatchObject({ kind: 'issue', workOrderId: null, workOrderNumber: null });
  });
});
