import { convertDiscrepancy, reportDiscrepancy } from '@airfield/testing/factories/discrepancies';
import { reportFod } from '@airfield/testing/factories/fod';
import { createHazardWithAction, reportHazard } from '@airfield/testing/factories/hazards';
import { startInspection } from '@airfield/testing/factories/inspections';
import { uploadMedia } from '@airfield/testing/factories/media';
import { createNotam } from '@airfield/testing/factories/notams';
import { advanceWorkOrder } from '@airfield/testing/factories/workOrders';
import { it } from '@airfield/testing/server/fixtures';
import { expect } from 'vitest';

async function readTimeline(airport, recordPath) {
  const events = await airport.manager.list(`${recordPath}/timeline`);
  return events.map(({ actorName, title, detail }) => [actorName, title, detail]);
}

it('shows an answer that was changed before submission', async ({ airport }) => {
  const { id, version } = await startInspection(airport);
  const path = `inspections/${id}`;
  await airport.field.patch(path, { version, answers: { holes: 'unsatisfactory' } });
  await airport.field.patch(path, { version: version + 1, answers: { holes: 'satisfactory' } });
  await airport.field.post(`${path}/submit`);

  expect(await readTimeline(airport, path)).toEqual([
    ['Dana Ortiz', 'Started', null],
    ['Dana Ortiz', 'Changed 1 answer', 'Holes: Unsatisfactory → Satisfactory'],
    ['Dana Ortiz', 'Submitted', null],
  ]);
});

it('follows a discrepancy whose work order is rejected', async ({ airport }) => {
  const discrepancy = await reportDiscrepancy(airport);
  await uploadMedia(airport.field, { entity: 'discrepancy', entityId: discrepancy.id, fileName: 'hole.png' });
  await advanceWorkOrder(airport, await convertDiscrepancy(airport, discrepancy), 'rejected');

  expect(await readTimeline(airport, `discrepancies/${discrepancy.id}`)).toEqual([
    ['Dana Ortiz', 'Reported', null],
    ['Dana Ortiz', 'Added a file', 'hole.png'],
    ['Alex Chen', 'Converted to a work order', null],
    ['Morgan Hale', 'Reopened', 'Its work order was rejected or removed'],
  ]);
});

it("gives a NOTAM's old and new end in the airport's time zone", async ({ airport }) => {
  const { id, version } = await createNotam(airport);

  await airport.manager.patch(`notams/${id}`, { version, endsAt: '2099-01-10T01:00:00Z' });

  expect(await readTimeline(airport, `notams/${id}`)).toEqual([
    ['Alex Chen', 'Recorded', null],
    ['Morgan Hale', 'Changed end', 'None → 9 Jan 2099, 18:00'],
  ]);
});

it("includes a hazard's assessments and actions", async ({ airport }) => {
  const { id, correctiveActions } = await createHazardWithAction(airport);

  await airport.maintenance.post(`hazards/${id}/complete-action`, { id: correctiveActions[0].id });

  expect(await readTimeline(airport, `hazards/${id}`)).toEqual([
    ['Dana Ortiz', 'Reported', null],
    ['Dana Ortiz', 'Assessed the risk', 'Extremely remote × Minor'],
    ['Alex Chen', 'Added an action', 'Move the fence back'],
    ['Sam Reyes', 'Completed an action', null],
  ]);
});

it("shows a FOD report's changed values by their labels", async ({ airport }) => {
  const { id, version } = await reportFod(airport);

  await airport.supervisor.patch(`fod-reports/${id}`, { version, type: 'aircraft_part' });

  expect(await readTimeline(airport, `fod-reports/${id}`)).toContainEqual([
    'Alex Chen',
    'Changed type',
    'None → Aircraft parts',
  ]);
});

it('refuses the timeline to a member who cannot read the record', async ({ airport }) => {
  const { id } = await reportHazard(airport);

  await expect(airport.maintenance.get(`hazards/${id}/timeline`)).rejects.toMatchObject({
    code: 'no_access',
  });
});
