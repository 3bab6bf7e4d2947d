import { convertDiscrepancy, reportDiscrepancy } from '@airfield/testing/factories/discrepancies';
import { startInspection } from '@airfield/testing/factories/inspections';
import { it } from '@airfield/testing/server/fixtures';
import { describe, expect } from 'vitest';

async function reportPart139Discrepancy(airport) {
  const inspection = await startInspection(airport, { part139: true });
  return reportDiscrepancy(airport, { inspectionId: inspection.id });
}

describe('a record under Part 139 retention', () => {
  it('cannot be deleted without a reason', async ({ airport }) => {
    const { id } = await reportPart139Discrepancy(airport);

    await expect(airport.supervisor.delete(`discrepancies/${id}`)).rejects.toMatchObject({
      code: 'reason_required',
    });
  });

  it('is excluded from every count when it is voided', async ({ airport }) => {
    const { id } = await reportPart139Discrepancy(airport);

    await airport.supervisor.delete(`discrepancies/${id}?reason=Duplicate`);

    expect(await airport.manager.get('summary')).toMatchObject({
      newDiscrepancyCount: 0,
      unreadAlertCount: 0,
    });
  });

  it('is kept with its reason when it is voided', async ({ server, airport }) => {
    const discrepancy = await reportPart139Discrepancy(airport);

    await airport.supervisor.delete(`discrepancies/${discrepancy.id}?reason=Duplicate`);

    const rows = await server.services.database
      .selectFrom('voidedRecords')
      .selectAll()
      .where('id', '=', discrepancy.id)
      .execute();
    expect(rows).toMatchObject([
      { reason: 'Duplicate', voidedBy: airport.supervisor.userId, snapshot: discrepancy },
    ]);
  });

  it('can be deleted once retention has ended', async ({ server, airport }) => {
    server.clock.setNow('2027-01-09T12:00:00Z');
    const { id } = await reportPart139Discrepancy(airport);
    server.clock.setNow('2028-02-01T12:00:00Z');

    await expect(airport.supervisor.delete(`discrepancies/${id}`)).resolves.toBeUndefined();
  });
});

it('refuses to delete a record that another depends on, naming it', async ({ airport }) => {
  const discrepancy = await reportDiscrepancy(airport);
  await convertDiscrepancy(airport, discrepancy);

  await expect(airport.supervisor.delete(`discrepancies/${discrepancy.id}`)).rejects.toMatchObject({
    code: 'record_in_use',
    parameters: { dependents: 'WO-1001' },
  });
});
