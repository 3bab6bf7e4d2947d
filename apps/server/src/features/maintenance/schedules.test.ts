import { advancePmWorkOrder, createPmSchedule } from '@airfield/testing/factories/maintenance';
import { it } from '@airfield/testing/server/fixtures';
import { describe, expect } from 'vitest';

function setDate(server, date) {
  server.clock.setNow(`${date}T19:00:00Z`);
}

function reloadSchedule(airport, { id }) {
  return airport.manager.get(`pm-schedules/${id}`);
}

describe('falling due', () => {
  it.for([
    ['2027-03-06', 0],
    ['2027-03-07', 1],
  ])(
    'with 3 days of lead time before 10 March, %s has %i work order',
    async ([date, workOrderCount], { server, airport }) => {
      setDate(server, '2027-03-01');
      await createPmSchedule(airport, { nextDue: '2027-03-10', leadDays: 3 });

      setDate(server, date);
      await airport.applyTimeBasedRules();

      expect(await airport.manager.list('work-orders')).toHaveLength(workOrderCount);
    },
  );

  it('creates one work order from concurrent and repeated runs', async ({ server, airport }) => {
    setDate(server, '2027-03-01');
    await createPmSchedule(airport, { nextDue: '2027-03-10' });

    setDate(server, '2027-03-10');
    await Promise.all([airport.applyTimeBasedRules(), airport.applyTimeBasedRules()]);
    await airport.applyTimeBasedRules();

    expect(await airport.manager.list('work-orders')).toHaveLength(1);
  });

  it("gives the work order the schedule's asset, instructions and assignee", async ({ airport }) => {
    const { assetId } = await createPmSchedule(airport, {
      nextDue: '2020-01-01',
      instructions: 'Test all five steps.',
      assigneeId: airport.maintenance.userId,
    });

    expect(await airport.manager.list('work-orders')).toMatchObject([
      {
        status: 'pending_approval',
        assetIds: [assetId],
        description: 'Test all five steps.',
        assigneeId: airport.maintenance.userId,
      },
    ]);
  });

  it("shows an assignment to the schedule's assignee on the timeline", async ({ airport }) => {
    const schedule = await createPmSchedule(airport, {
      nextDue: '2020-01-01',
      assigneeId: airport.field.userId,
    });

    const { id } = await advancePmWorkOrder(airport, schedule, 'in_progress');

    expect(await airport.manager.list(`work-orders/${id}/timeline`)).toMatchObject([
      { kind: 'created' },
      { kind: 'approved' },
      { kind: 'assigned' },
    ]);
  });

  it('alerts maintenance leads once when it is overdue', async ({ airport }) => {
    const { id } = await createPmSchedule(airport, { nextDue: '2020-01-01' });

    await airport.applyTimeBasedRules();
    await airport.applyTimeBasedRules();

    expect(await airport.maintenance.list('alerts')).toMatchObject([{ kind: 'pm_overdue', entityId: id }]);
  });

  it('does not happen while paused', async ({ server, airport }) => {
    setDate(server, '2027-03-01');
    const { id } = await createPmSchedule(airport, { nextDue: '2027-03-10' });
    await airport.manager.patch(`pm-schedules/${id}`, { version: 1, isPaused: true });

    setDate(server, '2027-03-20');
    await airport.applyTimeBasedRules();

    expect(await airport.manager.list('work-orders')).toEqual([]);
  });
});

describe('a 30-day schedule due on 1 March', () => {
  it.for([
    ['due_date', '2027-03-05', '2027-03-31'],
    ['due_date', '2027-04-05', '2027-04-30'],
    ['completion', '2027-03-05', '2027-04-04'],
  ])(
    'counted from %s and done on %s is next due on %s',
    async ([intervalBasis, date, nextDue], { server, airport }) => {
      setDate(server, date);
      const schedule = await createPmSchedule(airport, {
        intervalDays: 30,
        nextDue: '2027-03-01',
        intervalBasis,
      });

      await advancePmWorkOrder(airport, schedule, 'closed');

      expect(await reloadSchedule(airport, schedule)).toMatchObject({ nextDue, dueOccurrence: null });
    },
  );

  it('stays due until its work order is signed', async ({ server, airport }) => {
    setDate(server, '2027-03-01');
    const schedule = await createPmSchedule(airport, { nextDue: '2027-03-01' });

    await advancePmWorkOrder(airport, schedule, 'in_review');

    expect(await reloadSchedule(airport, schedule)).toMatchObject({
      nextDue: '2027-03-01',
      dueOccurrence: { status: 'due' },
    });
  });

  it.for([
    ['raise', { nextDue: '2027-03-01', dueOccurrence: { workOrderId: expect.any(String) } }],
    ['skip', { nextDue: '2027-03-31', dueOccurrence: null }],
  ])('allows %s after its work order is rejected', async ([action, expected], { server, airport }) => {
    setDate(server, '2027-03-01');
    const schedule = await createPmSchedule(airport, { intervalDays: 30, nextDue: '2027-03-01' });
    await advancePmWorkOrder(airport, schedule, 'rejected');

    expect(
      await airport.manager.post(`pm-schedules/${schedule.id}/${action}`, { reason: 'Being replaced' }),
    ).toMatchObject(expected);
  });

  it('cannot be skipped while its work order is active', async ({ server, airport }) => {
    setDate(server, '2027-03-01');
    const { id } = await createPmSchedule(airport, { nextDue: '2027-03-01' });

    await expect(
      airport.manager.post(`pm-schedules/${id}/skip`, { reason: 'No time' }),
    ).rejects.toMatchObject({ status: 409 });
  });
});

describe('a schedule without an interval or a meter', () => {
  it('is saved without a due date', async ({ airport }) => {
    expect(await createPmSchedule(airport, { intervalDays: undefined })).toMatchObject({
      nextDue: null,
      dueOccurrence: null,
    });
  });

  it('falls due once', async ({ server, airport }) => {
    setDate(server, '2027-03-01');
    const schedule = await createPmSchedule(airport, { intervalDays: undefined, nextDue: '2027-03-01' });
    await advancePmWorkOrder(airport, schedule, 'closed');

    setDate(server, '2027-06-01');
    await airport.applyTimeBasedRules();

    expect(await airport.manager.list('pm-occurrences')).toMatchObject([{ status: 'completed' }]);
  });
});

it("shows a maintenance lead only their scope's schedules, without cost", async ({ airport }) => {
  const lead = await airport.addMember({ role: 'maintenance', scopes: ['airfield'] });
  await createPmSchedule(airport, { scope: 'non_airfield' });
  const { id } = await createPmSchedule(airport, { scope: 'airfield', estimatedCostCents: 30_000 });

  expect(await lead.list('pm-schedules')).toMatchObject([{ id, estimatedCostCents: null }]);
});

it('filters by sub-category', async ({ airport }) => {
  await createPmSchedule(airport, { subCategory: 'Generators' });
  const { id } = await createPmSchedule(airport, { subCategory: 'Regulators' });

  expect(await airport.manager.list('pm-schedules?category=Electrical&subCategory=Regulators')).toMatchObject(
    [{ id }],
  );
});

it("counts an overdue item in its schedule's new scope", async ({ airport }) => {
  const lead = await airport.addMember({ role: 'maintenance', scopes: ['non_airfield'] });
  const { id, version } = await createPmSchedule(airport, { scope: 'airfield', nextDue: '2020-01-01' });

  await airport.manager.patch(`pm-schedules/${id}`, { version, scope: 'non_airfield' });

  expect(await lead.get('summary')).toMatchObject({ overduePmCount: 1 });
});
