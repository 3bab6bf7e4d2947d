import { readdir, rm } from 'node:fs/promises';
import path from 'node:path';
import { convertDiscrepancy, reportDiscrepancy } from '@airfield/testing/factories/discrepancies';
import { reportFod } from '@airfield/testing/factories/fod';
import { createHazardWithAction, reportHazard } from '@airfield/testing/factories/hazards';
import { createSubmittedInspection, createTemplate } from '@airfield/testing/factories/inspections';
import { uploadMedia } from '@airfield/testing/factories/media';
import { createNotam } from '@airfield/testing/factories/notams';
import { createRecordsExport } from '@airfield/testing/factories/recordsExports';
import { createSchedule } from '@airfield/testing/factories/schedules';
import { createSighting, createStrike } from '@airfield/testing/factories/wildlife';
import { advanceWorkOrder, createWorkOrder } from '@airfield/testing/factories/workOrders';
import { it } from '@airfield/testing/server/fixtures';
import { parse } from 'csv-parse/sync';
import { unzipSync } from 'fflate';
import { sql } from 'kysely';
import { extractText } from 'unpdf';
import { describe, expect } from 'vitest';
import { unlinkDeletedMedia } from '../media/fileCleanup.ts';
import { runQueuedExports } from './runQueuedExports.ts';
import { RECORDS_EXPORT_RULES } from './timeBasedRules.ts';

const YEAR = { startDate: '2026-01-01', endDate: '2026-12-31' };
const NOON_IN_JUNE = '2026-06-15T18:00:00Z';

it.beforeEach(({ server, airport: _airport }) => server.clock.setNow(NOON_IN_JUNE));

async function exportPdfText(airport, period = YEAR, client = airport.manager) {
  const { id } = await createRecordsExport(airport, period, client);
  const response = await client.fetch(`records-exports/${id}/pdf`);
  const { text } = await extractText(await response.bytes(), { mergePages: true });
  return text.replace(/\s+/g, ' ');
}

async function exportCsvRows(airport, fileName, period = YEAR) {
  const { id } = await createRecordsExport(airport, period);
  const response = await airport.manager.fetch(`records-exports/${id}/csv`);
  return parse(Buffer.from(unzipSync(await response.bytes())[fileName]), { bom: true, columns: true });
}

/** Inserts an inspection at 23:30 local time, which is the next day in UTC, on every day of 2026 but `skippedDate`. */
async function insertYearOfInspections(server, airport, skippedDate) {
  const template = await createTemplate(airport, { part139: true });
  await createSchedule(airport, { templateId: template.id, startDate: YEAR.startDate });
  await sql`
    insert into inspections (airport_id, template_id, name, part139, fields, status, due_at, submitted_at)
    select ${airport.id}, ${template.id}, 'Daily', true, '[]', 'submitted', submitted_at, submitted_at
    from generate_series(${YEAR.startDate}::timestamp, ${YEAR.endDate}, '1 day') day,
      lateral (select (day + interval '23:30') at time zone ${airport.timezone} as submitted_at) timing
    where day <> ${skippedDate}
  `.execute(server.services.database);
}

async function voidInspection(airport, reason) {
  const { id } = await createSubmittedInspection(airport, {
    part139: true,
    answers: { holes: 'satisfactory' },
  });
  await airport.supervisor.delete(`inspections/${id}?reason=${reason}`);
}

async function createAirfieldWorkOrders(airport) {
  await createWorkOrder(airport, { title: 'Active airfield job', part139: true });
  const { id } = await createWorkOrder(airport, { title: 'Voided airfield job', part139: true });
  await airport.manager.delete(`work-orders/${id}?reason=Duplicate`);
}

describe('the PDF', () => {
  it('names the one local date of a year that has no inspection', async ({ server, airport }) => {
    server.clock.setNow('2027-01-01T18:00:00Z');
    await insertYearOfInspections(server, airport, '2026-03-08');

    expect(await exportPdfText(airport)).toContain('1 day without a daily inspection: 8 Mar 2026');
  });

  it('follows an inspection through its finding and photo to the signed repair', async ({ airport }) => {
    const inspection = await createSubmittedInspection(airport, { answers: { holes: 'unsatisfactory' } });
    const finding = await reportDiscrepancy(airport, {
      inspectionId: inspection.id,
      description: 'Deep spall',
    });
    await uploadMedia(airport.field, { entity: 'discrepancy', entityId: finding.id, fileName: 'spall.png' });
    await advanceWorkOrder(airport, await convertDiscrepancy(airport, finding), 'closed');

    expect(await exportPdfText(airport)).toMatch(
      /Unsatisfactory: Holes.*Deep spall.*Repaired and tested\..*spall\.png.*WO-1001.*Sign-off: Supervisor · Alex Chen/,
    );
  });

  it('holds the NOTAM log, wildlife, FOD and hazards', async ({ airport }) => {
    await createNotam(airport);
    await createStrike(airport, { species: 'Canada goose', occurredAt: NOON_IN_JUNE });
    await createSighting(airport, { species: 'Coyote', occurredAt: NOON_IN_JUNE });
    await reportFod(airport);
    await createHazardWithAction(airport);

    expect(await exportPdfText(airport)).toMatch(
      /RWY 18\/36 CLSD.*Canada goose strike.*Coyote sighting.*Steel bolt.*Blind road crossing.*Move the fence back/,
    );
  });

  it('holds a voided inspection with its reason and answers', async ({ airport }) => {
    await voidInspection(airport, 'Entered twice');

    expect(await exportPdfText(airport)).toMatch(/Reason for voiding Entered twice.*Satisfactory: Holes/);
  });

  it('prints accented names', async ({ airport }) => {
    const supervisor = await airport.addMember({ role: 'supervisor', name: 'Łucja Nguyễn-Peña' });

    expect(await exportPdfText(airport, YEAR, supervisor)).toContain('Łucja Nguyễn-Peña');
  });

  it('prints the end of a finding that is longer than a page', async ({ airport }) => {
    await reportDiscrepancy(airport, { description: `${'Crack\n'.repeat(200)}Last line` });

    expect(await exportPdfText(airport)).toContain('Last line');
  });

  it('holds active and voided Part 139 work orders', async ({ airport }) => {
    await createAirfieldWorkOrders(airport);

    expect(await exportPdfText(airport)).toMatch(/Active airfield job.*Voided airfield job/);
  });

  it("leaves out work orders outside the requester's scopes", async ({ airport }) => {
    const supervisor = await airport.addMember({ role: 'supervisor', scopes: ['non_airfield'] });
    await createAirfieldWorkOrders(airport);

    expect(await exportPdfText(airport, YEAR, supervisor)).not.toContain('airfield job');
  });
});

describe('the CSV files', () => {
  it('keep a title that starts with = as text', async ({ airport }) => {
    await reportHazard(airport, { title: '=SUM(1,2)' });

    expect(await exportCsvRows(airport, 'hazards.csv')).toMatchObject([{ Title: "'=SUM(1,2)" }]);
  });

  it("list each answer with the airport's local time", async ({ airport }) => {
    await createSubmittedInspection(airport, { answers: { holes: 'not_applicable' } });

    expect(await exportCsvRows(airport, 'answers.csv')).toMatchObject([
      { Submitted: '2026-06-15 12:00', Section: 'Pavement', Question: 'Holes', Answer: 'Not applicable' },
    ]);
  });

  it('give the reason of a voided inspection', async ({ airport }) => {
    await voidInspection(airport, 'Entered twice');

    expect(await exportCsvRows(airport, 'voided-records.csv')).toMatchObject([
      { Record: 'Inspection', 'Voided by': 'Alex Chen', 'Reason for voiding': 'Entered twice' },
    ]);
  });

  it("cover whole days in the airport's time zone", async ({ airport }) => {
    await reportFod(airport, { item: 'Day before', foundAt: '2026-06-09T23:59:00-06:00' });
    await reportFod(airport, { item: 'First minute', foundAt: '2026-06-10T00:00:00-06:00' });
    await reportFod(airport, { item: 'Last minute', foundAt: '2026-06-10T23:59:00-06:00' });
    await reportFod(airport, { item: 'Day after', foundAt: '2026-06-11T00:00:00-06:00' });

    const rows = await exportCsvRows(airport, 'fod.csv', { startDate: '2026-06-10', endDate: '2026-06-10' });

    expect(rows).toMatchObject([{ Title: 'First minute' }, { Title: 'Last minute' }]);
  });
});

describe('a request', () => {
  it.for([
    { startDate: '2026-02-01', endDate: '2026-01-31' },
    { startDate: '2024-01-01', endDate: '2026-01-01' },
    { startDate: '2026-02-30', endDate: '2026-03-01' },
  ])('is refused for $startDate to $endDate', async (period, { airport }) => {
    await expect(airport.manager.post('records-exports', period)).rejects.toMatchObject({
      code: 'invalid_input',
    });
  });

  it('does not count a voided inspection', async ({ airport }) => {
    await voidInspection(airport, 'Entered twice');

    expect(await createRecordsExport(airport, YEAR)).toMatchObject({
      status: 'ready',
      result: { inspectionCount: 0 },
    });
  });

  it('fails when a photo cannot be read', async ({ server, airport }) => {
    const { id } = await reportDiscrepancy(airport);
    const { key } = await uploadMedia(airport.field, { entity: 'discrepancy', entityId: id });
    await rm(server.services.mediaStore.getPaths(key).thumbnailPath);

    expect(await createRecordsExport(airport, YEAR)).toMatchObject({ status: 'failed' });
  });

  it('returns to the queue when the server shuts down', async ({ server, airport }) => {
    const { id } = await airport.manager.post('records-exports', YEAR);
    const shutdown = new AbortController();

    const job = runQueuedExports(server.services, server.fastify.log, shutdown.signal);
    shutdown.abort();
    await job;

    expect(await airport.manager.get(`records-exports/${id}`)).toMatchObject({ status: 'queued' });
  });
});

describe('the files', () => {
  it('are refused to another member', async ({ airport }) => {
    const { id } = await createRecordsExport(airport, YEAR);

    expect(await airport.supervisor.fetch(`records-exports/${id}/pdf`)).toMatchObject({ status: 403 });
  });

  it('are refused to a requester who has since lost a scope', async ({ airport }) => {
    const { id } = await createRecordsExport(airport, YEAR, airport.supervisor);

    await airport.manager.patch(`members/${airport.supervisor.userId}`, { version: 1, scopes: ['airfield'] });

    expect(await airport.supervisor.fetch(`records-exports/${id}/csv`)).toMatchObject({ status: 403 });
  });

  it('are deleted after 7 days', async ({ server, airport }) => {
    await createRecordsExport(airport, YEAR);
    server.clock.setNow('2026-06-22T19:00:00Z');

    await Promise.all(RECORDS_EXPORT_RULES.map((applyRule) => applyRule(server.services)));
    await unlinkDeletedMedia(server.services);

    expect(await readdir(path.join(server.mediaDirectory, 'airport', airport.id))).toEqual([]);
  });
});
