import { reportDiscrepancy } from '@airfield/testing/factories/discrepancies';
import { createSubmittedInspection, startInspection } from '@airfield/testing/factories/inspections';
import { it } from '@airfield/testing/server/fixtures';
import { expect } from 'vitest';

const TEXT_FIELDS = [
  { key: 'first_note', type: 'text', label: 'First' },
  { key: 'secondNote', type: 'text', label: 'Second' },
];

it('merges answers by their unchanged keys', async ({ airport }) => {
  const { id } = await startInspection(airport, { fields: TEXT_FIELDS });
  await airport.field.patch(`inspections/${id}`, { version: 1, answers: { first_note: 'a' } });

  const inspection = await airport.field.patch(`inspections/${id}`, {
    version: 2,
    answers: { secondNote: 'b' },
  });

  expect(inspection.answers).toEqual({ first_note: 'a', secondNote: 'b' });
});

it('refuses an answer of the wrong type', async ({ airport }) => {
  const { id } = await startInspection(airport);

  await expect(
    airport.field.patch(`inspections/${id}`, { version: 1, answers: { holes: 3 } }),
  ).rejects.toMatchObject({ status: 400 });
});

it('names a missing required answer on submission', async ({ airport }) => {
  const { id } = await startInspection(airport, {
    fields: [{ key: 'holes', type: 'condition', label: 'Holes', required: true }],
  });

  await expect(airport.field.post(`inspections/${id}/submit`)).rejects.toMatchObject({
    status: 400,
    errors: { holes: 'Answer “Holes” to continue.' },
  });
});

it('refuses to change a submitted answer', async ({ airport }) => {
  const { id, version } = await createSubmittedInspection(airport);

  await expect(
    airport.field.patch(`inspections/${id}`, { version, answers: { holes: 'satisfactory' } }),
  ).rejects.toMatchObject({ status: 409 });
});

it("refuses a field member's answers to a colleague's inspection", async ({ airport }) => {
  const colleague = await airport.addMember({ role: 'field' });
  const { id } = await startInspection(airport);

  await expect(colleague.patch(`inspections/${id}`, { version: 1, answers: {} })).rejects.toMatchObject({
    status: 403,
  });
});

it('stores both the performed and the received time', async ({ server, airport }) => {
  server.clock.setNow('2027-03-01T15:00:00Z');
  const { id } = await startInspection(airport);

  const inspection = await airport.field.post(`inspections/${id}/submit`, {
    performedAt: '2027-03-01T13:00:00Z',
  });

  expect(inspection).toMatchObject({
    submittedAt: '2027-03-01T13:00:00.000Z',
    receivedAt: '2027-03-01T15:00:00.000Z',
  });
});

it('alerts approvers to a submission', async ({ airport }) => {
  const { id } = await createSubmittedInspection(airport);

  expect(await airport.supervisor.list('alerts')).toMatchObject([
    { kind: 'inspection_submitted', entityId: id },
  ]);
});

it('records the reviewer', async ({ airport }) => {
  const { id, version } = await createSubmittedInspection(airport);

  expect(await airport.supervisor.post(`inspections/${id}/review`, { version })).toMatchObject({
    status: 'reviewed',
    reviewedBy: airport.supervisor.userId,
  });
});

it('filters by name', async ({ airport }) => {
  await startInspection(airport, { name: 'Night lighting check' });
  await startInspection(airport, { name: 'Fuel farm inspection' });

  expect(await airport.supervisor.list('inspections?search=FUEL')).toMatchObject([
    { name: 'Fuel farm inspection' },
  ]);
});

it("filters by the airport's date", async ({ server, airport }) => {
  server.clock.setNow('2027-03-02T06:30:00Z');
  const { id } = await startInspection(airport);
  server.clock.setNow('2027-03-02T07:30:00Z');
  await startInspection(airport);

  expect(await airport.supervisor.list('inspections?dueDate=2027-03-01')).toMatchObject([{ id }]);
});

it('needs a reason to remove a Part 139 inspection', async ({ airport }) => {
  const { id } = await createSubmittedInspection(airport, { part139: true });

  await expect(airport.supervisor.delete(`inspections/${id}`)).rejects.toMatchObject({
    code: 'reason_required',
  });
});

it('keeps the discrepancies of a voided inspection', async ({ airport }) => {
  const { id } = await createSubmittedInspection(airport, { part139: true });
  await reportDiscrepancy(airport, { inspectionId: id });

  await airport.supervisor.delete(`inspections/${id}?reason=Duplicate`);

  expect(await airport.supervisor.list('discrepancies')).toMatchObject([
    { inspectionId: null, part139: true },
  ]);
});
