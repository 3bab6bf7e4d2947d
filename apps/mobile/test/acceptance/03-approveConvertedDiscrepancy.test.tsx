import { reportDiscrepancy } from '@airfield/testing/factories/discrepancies';
import { createSubmittedInspection } from '@airfield/testing/factories/inspections';
import { screen } from '@testing-library/react-native';
import { createAirport, renderApp, waitUntilSynced } from '../renderApp.tsx';
import { press } from '../userActions.ts';

it('acceptance check 3: a converted discrepancy awaits approval, and approving opens the work order', async () => {
  const airport = await createAirport();
  const inspection = await createSubmittedInspection(airport);
  const discrepancy = await reportDiscrepancy(airport, { inspectionId: inspection.id });
  const phone = await renderApp(airport.supervisor, `/inspections/${inspection.id}`);

  await press('Convert to work order');
  await press('Submit for approval');
  await press('Pending approval');
  await press('Approve');
  await waitUntilSynced(phone);

  expect(await screen.findByLabelText('Status: Open')).toBeOnTheScreen();
  expect(await airport.manager.list('work-orders')).toMatchObject([
    { status: 'open', discrepancyId: discrepancy.id },
  ]);
});
