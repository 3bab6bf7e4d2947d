import { createHandoverNote } from '@airfield/testing/factories/wildlife';
import { it } from '@airfield/testing/server/fixtures';
import { expect } from 'vitest';

it('keeps the first acknowledgement', async ({ airport }) => {
  const { id } = await createHandoverNote(airport);
  await airport.supervisor.post(`handover-notes/${id}/acknowledge`, { version: 1 });

  const note = await airport.manager.post(`handover-notes/${id}/acknowledge`, { version: 1 });

  expect(note.acknowledgedBy).toBe(airport.supervisor.userId);
});

it("refuses the author's acknowledgement", async ({ airport }) => {
  const { id } = await createHandoverNote(airport);

  await expect(airport.field.post(`handover-notes/${id}/acknowledge`)).rejects.toMatchObject({
    status: 403,
  });
});

it('refuses the acknowledgement of an outdated version', async ({ airport }) => {
  const { id } = await createHandoverNote(airport);
  await airport.field.patch(`handover-notes/${id}`, { version: 1, body: 'A coyote is inside the fence.' });

  await expect(
    airport.supervisor.post(`handover-notes/${id}/acknowledge`, { version: 1 }),
  ).rejects.toMatchObject({
    code: 'version_conflict',
  });
});

it("refuses a colleague's edit", async ({ airport }) => {
  const { id } = await createHandoverNote(airport);

  await expect(
    airport.manager.patch(`handover-notes/${id}`, { version: 1, body: 'Quiet.' }),
  ).rejects.toMatchObject({
    status: 403,
  });
});

it('refuses an edit after the acknowledgement', async ({ airport }) => {
  const { id } = await createHandoverNote(airport);
  await airport.supervisor.post(`handover-notes/${id}/acknowledge`);

  await expect(
    airport.field.patch(`handover-notes/${id}`, { version: 2, body: 'Quiet.' }),
  ).rejects.toMatchObject({
    code: 'invalid_status',
  });
});

it('refuses a shift that ends before it starts', async ({ airport }) => {
  const shift = { shiftStart: '2026-05-01T12:00:00Z', shiftEnd: '2026-05-01T11:00:00Z' };

  await expect(createHandoverNote(airport, shift)).rejects.toMatchObject({
    errors: { shiftEnd: 'The shift must end after it starts.' },
  });
});
