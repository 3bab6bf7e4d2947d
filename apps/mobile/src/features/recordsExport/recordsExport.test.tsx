import { reportFod } from '@airfield/testing/factories/fod';
import { screen, waitFor } from '@testing-library/react-native';
import { createAirport, renderApp } from '../../../test/renderApp.tsx';
import { press } from '../../../test/userActions.ts';

it('shares the PDF of an export once the job has finished', async () => {
  const airport = await createAirport();
  const phone = await renderApp(airport.supervisor, '/records-exports');
  await press('Export records');
  await press('Start export');
  await screen.findByText(/^Waiting to start/);

  await airport.runQueuedExports();
  await press('Share PDF');

  await waitFor(() => expect(phone.media.sharedFiles).toMatchObject([{ mime: 'application/pdf' }]));
});

it('shows the date until which a record is kept', async () => {
  const airport = await createAirport();
  const { id } = await reportFod(airport, { foundAt: '2026-06-15T18:00:00Z' });

  await renderApp(airport.supervisor, `/fod-reports/${id}`);

  expect(await screen.findByText('Must be kept until 30 Jun 2028')).toBeOnTheScreen();
});
