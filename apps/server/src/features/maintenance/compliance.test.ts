import { getCompliancePercent, getOutcome } from '@airfield/domain/maintenance/rules';
import { advancePmWorkOrder, createPmSchedule } from '@airfield/testing/factories/maintenance';
import { it } from '@airfield/testing/server/fixtures';
import { describe, expect } from 'vitest';

describe('2 items on time, 1 late and 1 overdue at $300', () => {
  async function createFourItems(server, airport) {
    server.clock.setNow('2027-03-10T19:00:00Z');
    for (const nextDue of ['2027-03-10', '2027-03-10', '2027-03-09']) {
      await advancePmWorkOrder(
        airport,
        await createPmSchedule(airport, { nextDue, estimatedCostCents: 5000 }),
        'closed',
      );
    }
    return createPmSchedule(airport, {
      nextDue: '2027-02-20',
      category: 'Pavement',
      subCategory: 'Patching',
      estimatedCostCents: 30_000,
    });
  }

  it('give 50% and a slip cost of $300', async ({ server, airport }) => {
    await createFourItems(server, airport);

    expect(await airport.manager.get('pm-compliance')).toMatchObject({
      dueCount: 4,
      onTimeCount: 2,
      overdueCostCents: 30_000,
    });
  });

  it('give the age of the overdue item', async ({ server, airport }) => {
    await createFourItems(server, airport);

    expect(await airport.manager.get('pm-compliance')).toMatchObject({ maxOverdueDayCount: 18 });
  });

  it('are broken down by month, sub-category and asset', async ({ server, airport }) => {
    const { assetId } = await createFourItems(server, airport);

    expect(await airport.manager.get('pm-compliance?monthCount=2')).toMatchObject({
      byMonth: [
        { month: '2027-02-01', dueCount: 1, onTimeCount: 0 },
        { month: '2027-03-01', dueCount: 3, onTimeCount: 2 },
      ],
      bySubCategory: [{ subCategory: 'Patching', overdueCostCents: 30_000 }],
      byAsset: [{ assetId }, { overdueCostCents: 0 }],
    });
  });

  it('keep the cost of an item that is overdue from before the period', async ({ server, airport }) => {
    await createFourItems(server, airport);

    expect(await airport.manager.get('pm-compliance?monthCount=1')).toMatchObject({
      overdueCostCents: 30_000,
    });
  });

  it("do not change when the schedule's cost is edited", async ({ server, airport }) => {
    const { id, version } = await createFourItems(server, airport);

    await airport.manager.patch(`pm-schedules/${id}`, { version, estimatedCostCents: 99_900 });

    expect(await airport.manager.get('pm-compliance')).toMatchObject({ overdueCostCents: 30_000 });
  });

  it('list as slipped the items that the phone calls late or overdue', async ({ server, airport }) => {
    await createFourItems(server, airport);

    const occurrences = await airport.manager.list('pm-occurrences?outcome=slipped');

    expect(occurrences.map((occurrence) => getOutcome(occurrence, '2027-03-10'))).toEqual([
      'late',
      'overdue',
    ]);
  });

  it('count 1 overdue on Home', async ({ server, airport }) => {
    await createFourItems(server, airport);

    expect(await airport.supervisor.get('summary')).toMatchObject({ overduePmCount: 1 });
  });
});

it('counts work done at 23:30 airport time on the due date as on time, though signed the next day', async ({
  server,
  airport,
}) => {
  server.clock.setNow('2027-03-01T23:30:00-07:00');
  const schedule = await createPmSchedule(airport, { nextDue: '2027-03-01' });
  await advancePmWorkOrder(airport, schedule, 'in_review');

  server.clock.setNow('2027-03-02T09:00:00-07:00');
  await advancePmWorkOrder(airport, schedule, 'closed');

  expect(await airport.manager.get('pm-compliance')).toMatchObject({ dueCount: 1, onTimeCount: 1 });
});

it('has no percentage when nothing was due', async ({ airport }) => {
  expect(getCompliancePercent(await airport.manager.get('pm-compliance'))).toBeNull();
});
