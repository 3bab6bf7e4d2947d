import { addDays } from '@airfield/domain/time/airportTime';
import { convertDiscrepancy, reportDiscrepancy } from '@airfield/testing/factories/discrepancies';
import { createSubmittedInspection, createTemplate } from '@airfield/testing/factories/inspections';
import { createLightedRunway, markOutOfService } from '@airfield/testing/factories/lighting';
import { createNotam } from '@airfield/testing/factories/notams';
import { createSchedule } from '@airfield/testing/factories/schedules';
import { createStrike } from '@airfield/testing/factories/wildlife';
import { createWorkOrder } from '@airfield/testing/factories/workOrders';
import { it } from '@airfield/testing/server/fixtures';
import { sql } from 'kysely';
import { describe, expect } from 'vitest';

const OVERDUE_FIELDS = { part139: true, dueAt: '2020-01-01T00:00:00Z' };

async function listItems(airport, code) {
  return (await airport.supervisor.list('readiness')).filter((item) => item.code === code);
}

function correctDiscrepancy(airport, { id }) {
  return airport.supervisor.post(`discrepancies/${id}/correct`, { correctiveAction: 'Patched.' });
}

async function acknowledgeFirstItem(airport, note) {
  const [{ id }] = await airport.supervisor.list('readiness');
  return airport.supervisor.post(`readiness-items/${id}/acknowledge`, { note });
}

/** Starts a daily schedule on 2030-01-01 and submits `dayCount` inspections at 22:00 local, the next date in UTC. */
async function seedDailyInspections(server, airport, dayCount) {
  server.clock.setNow('2030-01-01T08:00:00Z');
  const template = await createTemplate(airport, { part139: true });
  await createSchedule(airport, { templateId: template.id });
  const { rows } = await sql`
    insert into inspections (airport_id, template_id, name, part139, fields, status, due_at, submitted_at)
    select ${airport.id}, ${template.id}, 'Daily', true, '[]', 'submitted', instant, instant
    from generate_series(0, ${dayCount - 1}::integer) day_offset,
      timezone(${airport.timezone}, timestamp '2030-01-01 22:00' + day_offset * interval '1 day') instant
    returning id
  `.execute(server.services.database);
  server.clock.setNow(`${addDays('2030-01-01', dayCount)}T18:00:00Z`);
  return rows;
}

it('is empty for a new airport', async ({ airport }) => {
  expect(await airport.supervisor.list('readiness')).toEqual([]);
});

describe('inspections', () => {
  it('names the local date of the one voided inspection in a year', async ({ server, airport }) => {
    const inspections = await seedDailyInspections(server, airport, 365);

    await airport.supervisor.delete(`inspections/${inspections[100].id}?reason=Duplicate`);

    expect(await listItems(airport, 'missing_inspection_day')).toMatchObject([{ date: '2030-04-11' }]);
  });

  it('does not count a periodic inspection as the daily one', async ({ server, airport }) => {
    await seedDailyInspections(server, airport, 1);
    await createSubmittedInspection(airport, { part139: true, inspectionType: 'periodic' });

    server.clock.setNow('2030-01-03T18:00:00Z');

    expect(await listItems(airport, 'missing_inspection_day')).toMatchObject([{ date: '2030-01-02' }]);
  });

  it('lists an inspection that has waited a day for review', async ({ server, airport }) => {
    const [firstInspection] = await seedDailyInspections(server, airport, 2);

    expect(await listItems(airport, 'unreviewed_inspection')).toMatchObject([
      { entityId: firstInspection.id },
    ]);
  });

  it.for([
    [30, 0],
    [31, 1],
  ])(
    'after %i daily inspections without a finding, lists %i item',
    async ([dayCount, itemCount], { server, airport }) => {
      await seedDailyInspections(server, airport, dayCount);

      expect(await listItems(airport, 'zero_discrepancy_period')).toHaveLength(itemCount);
    },
  );
});

describe('a reportable finding', () => {
  it('is listed without a NOTAM', async ({ airport }) => {
    const { id } = await reportDiscrepancy(airport, { notamRequired: true });

    expect(await listItems(airport, 'missing_notam')).toMatchObject([{ entityId: id }]);
  });

  it('is not listed once it has a NOTAM', async ({ airport }) => {
    const { id } = await reportDiscrepancy(airport, { notamRequired: true });

    await createNotam(airport, { discrepancyId: id });

    expect(await airport.supervisor.list('readiness')).toEqual([]);
  });

  it('is listed when its NOTAM has expired before the repair', async ({ airport }) => {
    const { id } = await reportDiscrepancy(airport, { notamRequired: true });

    await createNotam(airport, { discrepancyId: id, endsAt: '2020-01-02T00:00:00Z' });

    expect(await listItems(airport, 'missing_notam')).toHaveLength(1);
  });

  it('is listed when its conversion marks it reportable', async ({ airport }) => {
    await convertDiscrepancy(airport, await reportDiscrepancy(airport), { notamRequired: true });

    expect(await listItems(airport, 'missing_notam')).toHaveLength(1);
  });

  it('raises one alert', async ({ airport }) => {
    await reportDiscrepancy(airport, { notamRequired: true });

    await airport.applyTimeBasedRules();
    await airport.applyTimeBasedRules();

    expect(await airport.supervisor.list('alerts')).toMatchObject([
      { kind: 'missing_notam', isUrgent: true },
      { kind: 'discrepancy_reported' },
    ]);
  });
});

describe('a NOTAM', () => {
  it('is listed once its finding is corrected', async ({ airport }) => {
    const discrepancy = await reportDiscrepancy(airport, { notamRequired: true });
    const { id } = await createNotam(airport, { discrepancyId: discrepancy.id });
    await correctDiscrepancy(airport, discrepancy);

    expect(await listItems(airport, 'notam_active_after_repair')).toMatchObject([{ entityId: id }]);
  });

  it('of a corrected finding is not listed once it is cancelled', async ({ airport }) => {
    const discrepancy = await reportDiscrepancy(airport, { notamRequired: true });
    const { id } = await createNotam(airport, { discrepancyId: discrepancy.id });
    await correctDiscrepancy(airport, discrepancy);

    await airport.supervisor.post(`notams/${id}/cancel`);

    expect(await airport.supervisor.list('readiness')).toEqual([]);
  });

  it('that ends before its repair is due is listed', async ({ airport }) => {
    const discrepancy = await reportDiscrepancy(airport);
    await convertDiscrepancy(airport, discrepancy, { dueAt: '2099-01-10T00:00:00Z' });
    const { id } = await createNotam(airport, {
      discrepancyId: discrepancy.id,
      endsAt: '2099-01-09T00:00:00Z',
    });

    expect(await listItems(airport, 'notam_expiring_before_repair')).toMatchObject([{ entityId: id }]);
  });

  it('that ends before its repair is due is not listed once a longer one follows', async ({ airport }) => {
    const discrepancy = await reportDiscrepancy(airport);
    await convertDiscrepancy(airport, discrepancy, { dueAt: '2099-01-10T00:00:00Z' });
    await createNotam(airport, {
      discrepancyId: discrepancy.id,
      endsAt: '2099-01-09T00:00:00Z',
    });

    await createNotam(airport, { discrepancyId: discrepancy.id, endsAt: '2099-01-11T00:00:00Z' });

    expect(await airport.supervisor.list('readiness')).toEqual([]);
  });
});

describe('an overdue repair', () => {
  it('is listed', async ({ airport }) => {
    const { id } = await createWorkOrder(airport, OVERDUE_FIELDS);

    expect(await listItems(airport, 'repair_overdue')).toMatchObject([{ entityId: id }]);
  });

  it("is hidden from a supervisor outside its work order's scope", async ({ airport }) => {
    await createWorkOrder(airport, { ...OVERDUE_FIELDS, scope: 'airfield' });
    const supervisor = await airport.addMember({ role: 'supervisor', scopes: ['non_airfield'] });

    expect(await supervisor.list('readiness')).toEqual([]);
  });

  it('includes a finding without a due time after 30 days', async ({ airport }) => {
    const inspection = await createSubmittedInspection(airport, { part139: true });

    const { id } = await reportDiscrepancy(airport, {
      inspectionId: inspection.id,
      performedAt: '2020-01-01T00:00:00Z',
    });

    expect(await listItems(airport, 'repair_overdue')).toMatchObject([{ entityId: id }]);
  });
});

it('lists lighting below its limit', async ({ airport }) => {
  const { lights, system } = await createLightedRunway(airport);

  await markOutOfService(airport, lights[0]);
  await markOutOfService(airport, lights[2]);

  expect(await listItems(airport, 'lighting_below_limit')).toMatchObject([{ entityId: system.id }]);
});

it('lists a strike that calls for a wildlife hazard assessment', async ({ airport }) => {
  const { id } = await createStrike(airport, { damage: 'substantial', occurredAt: new Date().toISOString() });

  expect(await listItems(airport, 'wildlife_trigger')).toMatchObject([{ entityId: id }]);
});

describe('an acknowledgement', () => {
  it('is listed with its item', async ({ airport }) => {
    await createWorkOrder(airport, OVERDUE_FIELDS);

    await acknowledgeFirstItem(airport, 'Ground is frozen.');

    expect(await airport.manager.list('readiness')).toMatchObject([
      { acknowledgement: { note: 'Ground is frozen.', acknowledgedBy: airport.supervisor.userId } },
    ]);
  });

  it('cannot be overwritten', async ({ airport }) => {
    await createWorkOrder(airport, OVERDUE_FIELDS);
    await acknowledgeFirstItem(airport, 'Ground is frozen.');

    await expect(acknowledgeFirstItem(airport, 'No parts.')).rejects.toMatchObject({
      code: 'invalid_status',
    });
  });

  it('does not cover a later due time', async ({ airport }) => {
    const { id, version } = await createWorkOrder(airport, OVERDUE_FIELDS);
    await acknowledgeFirstItem(airport, 'Ground is frozen.');

    await airport.supervisor.patch(`work-orders/${id}`, { version, dueAt: '2020-02-01T00:00:00Z' });

    expect(await airport.manager.list('readiness')).toMatchObject([{ acknowledgement: null }]);
  });
});
