import { advancePmWorkOrder, createMeter, createPmSchedule } from '@airfield/testing/factories/maintenance';
import { it } from '@airfield/testing/server/fixtures';
import { describe, expect } from 'vitest';

function addReading(airport, meter, reading, fields = {}) {
  return airport.field.post(`meters/${meter.id}/read`, { reading, ...fields });
}

describe('a meter', () => {
  it('makes a schedule due before its date', async ({ server, airport }) => {
    server.clock.setNow('2027-03-01T19:00:00Z');
    const meter = await createMeter(airport, { reading: 1000 });
    const schedule = await createPmSchedule(airport, {
      nextDue: '2027-06-01',
      meterId: meter.id,
      meterThreshold: 250,
    });

    await addReading(airport, meter, 1250);

    expect(await airport.manager.get(`pm-schedules/${schedule.id}`)).toMatchObject({
      dueOccurrence: { dueDate: '2027-03-01' },
    });
  });

  it.for([
    [1509, 1],
    [1510, 2],
  ])(
    'counts usage from the service at 1260, so %i makes %i work orders in all',
    async ([reading, workOrderCount], { airport }) => {
      const meter = await createMeter(airport, { reading: 1000 });
      const schedule = await createPmSchedule(airport, {
        intervalDays: null,
        meterId: meter.id,
        meterThreshold: 250,
      });
      await addReading(airport, meter, 1260);
      await advancePmWorkOrder(airport, schedule, 'in_review');
      await addReading(airport, meter, 1300);
      await advancePmWorkOrder(airport, schedule, 'closed');

      await addReading(airport, meter, reading);

      expect(await airport.manager.list('work-orders')).toHaveLength(workOrderCount);
    },
  );

  it('refuses a lower reading', async ({ airport }) => {
    const meter = await createMeter(airport, { reading: 1000 });

    await expect(addReading(airport, meter, 12)).rejects.toMatchObject({ code: 'reading_too_low' });
  });

  it('keeps counting usage across a replacement', async ({ airport }) => {
    const meter = await createMeter(airport, { reading: 1000 });
    await addReading(airport, meter, 1100);

    expect(await addReading(airport, meter, 12, { isReplacement: true })).toMatchObject({ totalUsage: 112 });
  });

  it('accepts an earlier reading that arrives late', async ({ server, airport }) => {
    server.clock.setNow('2027-03-05T19:00:00Z');
    const meter = await createMeter(airport, { reading: 1000 });

    const { readings } = await addReading(airport, meter, 990, { performedAt: '2027-03-04T19:00:00Z' });

    expect(readings).toMatchObject([{ reading: 990 }, { reading: 1000 }]);
  });
});

describe('removing a reading', () => {
  function removeReading(client, meter, readingIndex = -1) {
    return client.post(`meters/${meter.id}/remove-reading`, {
      readingId: meter.readings.at(readingIndex).id,
    });
  }

  it('subtracts its usage', async ({ airport }) => {
    const meter = await addReading(airport, await createMeter(airport, { reading: 1000 }), 10_100);

    expect(await removeReading(airport.supervisor, meter)).toMatchObject({
      totalUsage: 0,
      readings: [{ reading: 1000 }],
    });
  });

  it('lowers a baseline that was taken from it', async ({ airport }) => {
    const meter = await addReading(airport, await createMeter(airport, { reading: 1000 }), 10_100);
    const schedule = await createPmSchedule(airport, { meterId: meter.id, meterThreshold: 250 });

    await removeReading(airport.supervisor, meter);

    expect(await airport.manager.get(`pm-schedules/${schedule.id}`)).toMatchObject({ meterBaseline: 0 });
  });

  it('is refused for an earlier reading', async ({ airport }) => {
    const meter = await addReading(airport, await createMeter(airport), 10);

    await expect(removeReading(airport.supervisor, meter, 0)).rejects.toMatchObject({
      code: 'reading_not_latest',
    });
  });

  it("is refused to a maintenance lead for a colleague's reading", async ({ airport }) => {
    await expect(removeReading(airport.maintenance, await createMeter(airport))).rejects.toMatchObject({
      status: 403,
    });
  });
});
