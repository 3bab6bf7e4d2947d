import type { TestAirport } from '@airfield/testing/airports';
import { createOccurrence, createSchedule, listOccurrences } from '@airfield/testing/factories/schedules';
import { it } from '@airfield/testing/server/fixtures';
import { describe, expect } from 'vitest';

// 03:00 in Denver, three hours before the first occurrence.
it.beforeEach(({ server, airport: _airport }) => server.clock.setNow('2027-03-13T10:00:00Z'));

async function listDueAts(airport: TestAirport) {
  const inspections = await airport.supervisor.list<{ dueAt: string }>('inspections');
  return inspections.map(({ dueAt }) => dueAt).reverse();
}

describe('occurrences', () => {
  it('keeps the local time across a daylight saving change', async ({ airport }) => {
    await createSchedule(airport, { localTime: '06:00' });

    expect((await listDueAts(airport)).slice(0, 3)).toEqual([
      '2027-03-13T13:00:00.000Z',
      '2027-03-14T12:00:00.000Z',
      '2027-03-15T12:00:00.000Z',
    ]);
  });

  it('occurs on the day that skips its local time', async ({ airport }) => {
    await createSchedule(airport, { localTime: '02:30' });

    expect(await airport.supervisor.list('inspections?dueDate=2027-03-14')).toMatchObject([
      { dueAt: '2027-03-14T09:30:00.000Z' },
    ]);
  });

  it('creates none before the schedule itself', async ({ airport }) => {
    await createSchedule(airport, { startDate: '2027-03-01', localTime: '01:00' });

    expect((await listDueAts(airport))[0]).toBe('2027-03-14T08:00:00.000Z');
  });

  it('expands a counted rule that began decades ago', async ({ airport }) => {
    await createSchedule(airport, { startDate: '2000-01-01', rrule: 'FREQ=DAILY;COUNT=999;BYMONTHDAY=1' });

    expect(await listDueAts(airport)).toEqual(['2027-04-01T12:00:00.000Z']);
  });

  it('creates the next one, however far ahead', async ({ airport }) => {
    await createSchedule(airport, { rrule: 'FREQ=MONTHLY;BYMONTHDAY=-1' });

    expect(await listDueAts(airport)).toEqual(['2027-03-31T12:00:00.000Z']);
  });

  it.for([
    ['three', '2027-03-16T10:00:00Z', 11],
    ['twenty', '2027-04-02T10:00:00Z', 28],
  ] as const)(
    'two runners create each once after %s days down',
    async ([, now, expectedCount], { server, airport }) => {
      const schedule = await createSchedule(airport);
      server.clock.setNow(now);

      await Promise.all([airport.applyTimeBasedRules(), airport.applyTimeBasedRules()]);

      expect(await listOccurrences(airport, schedule)).toHaveLength(expectedCount);
    },
  );

  it('does not recreate a deleted one', async ({ airport }) => {
    const { id } = await createOccurrence(airport);
    await airport.supervisor.delete(`inspections/${id}`);

    await airport.applyTimeBasedRules();

    expect(await airport.supervisor.list('inspections?dueDate=2027-03-13')).toEqual([]);
  });

  it('moves them, without duplicates, when the time zone changes', async ({ airport }) => {
    await createSchedule(airport, { rrule: 'FREQ=DAILY;COUNT=2', startDate: '2027-03-13' });
    await airport.manager.patch('settings', { timezone: 'America/Chicago' });

    await airport.applyTimeBasedRules();

    expect(await listDueAts(airport)).toEqual(['2027-03-13T12:00:00.000Z', '2027-03-14T11:00:00.000Z']);
  });
});

describe('editing', () => {
  it('moves only future occurrences that nobody has started', async ({ server, airport }) => {
    const schedule = await createSchedule(airport, { rrule: 'FREQ=DAILY;COUNT=3', startDate: '2027-03-13' });
    const [, secondOccurrence] = await listOccurrences(airport, schedule);
    await airport.field.post(`inspections/${secondOccurrence?.id}/start`);
    server.clock.setNow('2027-03-13T14:00:00Z');

    await airport.supervisor.patch(`schedules/${schedule.id}`, { version: 1, localTime: '09:00' });

    expect(await listDueAts(airport)).toEqual([
      '2027-03-13T13:00:00.000Z',
      '2027-03-14T12:00:00.000Z',
      '2027-03-15T15:00:00.000Z',
    ]);
  });

  it('keeps only the started occurrence of a paused schedule', async ({ airport }) => {
    const { id, scheduleId } = await createOccurrence(airport);
    await airport.field.post(`inspections/${id}/start`);

    await airport.supervisor.patch(`schedules/${scheduleId}`, { version: 1, isPaused: true });

    expect(await airport.supervisor.list('inspections')).toMatchObject([{ id }]);
  });

  it('creates none for the days of a pause', async ({ server, airport }) => {
    const { id } = await createSchedule(airport);
    await airport.supervisor.patch(`schedules/${id}`, { version: 1, isPaused: true });
    server.clock.setNow('2027-04-01T10:00:00Z');
    await airport.applyTimeBasedRules();

    await airport.supervisor.patch(`schedules/${id}`, { version: 2, isPaused: false });

    expect((await listDueAts(airport))[0]).toBe('2027-04-01T12:00:00.000Z');
  });

  it('keeps the submitted inspections of a deleted schedule', async ({ airport }) => {
    const { id, scheduleId } = await createOccurrence(airport);
    await airport.field.post(`inspections/${id}/submit`);

    await airport.supervisor.delete(`schedules/${scheduleId}`);

    expect(await airport.supervisor.list('inspections')).toMatchObject([{ id, status: 'submitted' }]);
  });

  it.for([
    'FREQ=MINUTELY',
    'FREQ=DAILY;BYHOUR=1,2,3',
    'FREQ=DAILY;INTERVAL=0',
    'FREQ=DAILY;UNTIL=20271399',
    'FREQ=YEARLY;BYMONTH=2;BYMONTHDAY=30',
    'INTERVAL=2',
    'every day',
  ])('refuses the rule %s', async (rrule, { airport }) => {
    await expect(createSchedule(airport, { rrule })).rejects.toMatchObject({
      status: 400,
      errors: { rrule: expect.any(String) },
    });
  });

  it('refuses an assignee who cannot run inspections', async ({ airport }) => {
    await expect(
      createSchedule(airport, { assigneeIds: [airport.maintenance.userId] }),
    ).rejects.toMatchObject({ code: 'invalid_assignee' });
  });
});

describe('lateness', () => {
  it('does not alert an assignee whose new role cannot read inspections', async ({ server, airport }) => {
    await createOccurrence(airport);
    await airport.manager.patch(`members/${airport.field.userId}`, { version: 1, role: 'maintenance' });
    server.clock.setNow('2027-03-13T13:00:00Z');

    await airport.applyTimeBasedRules();

    expect(await airport.field.list('alerts')).toEqual([]);
  });

  it('alerts an assignee once when a Part 139 occurrence is overdue', async ({ server, airport }) => {
    const { id } = await createOccurrence(airport, { part139: true });
    server.clock.setNow('2027-03-13T13:00:00Z');

    await airport.applyTimeBasedRules();
    await airport.applyTimeBasedRules();

    expect(await airport.field.list('alerts')).toMatchObject([
      { kind: 'inspection_overdue', entityId: id, isUrgent: true },
    ]);
  });

  it.for([
    ['2027-03-14T12:59:00Z', 'scheduled'],
    ['2027-03-14T13:00:00Z', 'missed'],
  ] as const)(
    'at %s, an occurrence due a day earlier at 13:00Z is %s',
    async ([now, status], { server, airport }) => {
      const { id } = await createOccurrence(airport);
      server.clock.setNow(now);

      await airport.applyTimeBasedRules();

      expect(await airport.supervisor.get(`inspections/${id}`)).toMatchObject({ status });
    },
  );

  it('raises one alert for an occurrence missed during downtime', async ({ server, airport }) => {
    await createSchedule(airport, { rrule: 'FREQ=DAILY;COUNT=1', startDate: '2027-03-13' });
    server.clock.setNow('2027-03-16T10:00:00Z');

    await airport.applyTimeBasedRules();

    expect(await airport.supervisor.list('alerts')).toMatchObject([{ kind: 'inspection_missed' }]);
  });

  it('accepts offline answers to an inspection that was since marked missed', async ({ server, airport }) => {
    const { id } = await createOccurrence(airport);
    const { version } = await airport.field.post<{ version: number }>(`inspections/${id}/start`);
    server.clock.setNow('2027-03-15T10:00:00Z');
    await airport.applyTimeBasedRules();

    await airport.field.patch(`inspections/${id}`, { version, answers: { holes: 'satisfactory' } });

    expect(await airport.field.post(`inspections/${id}/submit`)).toMatchObject({
      status: 'submitted',
      answers: { holes: 'satisfactory' },
    });
  });
});

describe('starting', () => {
  it('claims the occurrence', async ({ airport }) => {
    const { id } = await createOccurrence(airport);

    expect(await airport.field.post(`inspections/${id}/start`)).toMatchObject({
      id,
      status: 'in_progress',
      inspectorId: airport.field.userId,
    });
  });

  it('returns the same inspection to its inspector', async ({ airport }) => {
    const { id } = await createOccurrence(airport);
    await airport.field.post(`inspections/${id}/start`);

    expect(await airport.field.post(`inspections/${id}/start`)).toMatchObject({ id });
  });

  it('gives one of two concurrent inspectors an unscheduled inspection', async ({ airport }) => {
    const { id, scheduleId } = await createOccurrence(airport);

    await Promise.all([
      airport.field.post(`inspections/${id}/start`),
      airport.supervisor.post(`inspections/${id}/start`),
    ]);

    expect(await airport.supervisor.list('inspections?status=in_progress')).toMatchObject([
      { scheduleId },
      { scheduleId: null },
    ]);
  });

  it('keeps offline work on an occurrence that was removed', async ({ airport }) => {
    const { id, scheduleId, templateId } = await createOccurrence(airport);
    await airport.supervisor.delete(`schedules/${scheduleId}`);

    expect(await airport.field.post(`inspections/${id}/start`, { templateId })).toMatchObject({
      status: 'in_progress',
      scheduleId: null,
    });
  });

  it('refuses a field member who is not an assignee', async ({ airport }) => {
    const { id } = await createOccurrence(airport);
    const colleague = await airport.addMember({ role: 'field' });

    await expect(colleague.post(`inspections/${id}/start`)).rejects.toMatchObject({ status: 403 });
  });
});
