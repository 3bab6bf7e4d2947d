import { createHazardWithAction, reportHazard } from '@airfield/testing/factories/hazards';
import { screen } from '@testing-library/react-native';
import { createAirport, reconnectPhone, renderApp, waitUntilSynced } from '../../../test/renderApp.tsx';
import { fillField, press } from '../../../test/userActions.ts';

it('filters the register by a cell of the matrix', async () => {
  const airport = await createAirport();
  await reportHazard(airport, { title: 'Risk A', likelihood: 3, severity: 3 });
  await reportHazard(airport, { title: 'Risk B', likelihood: 2, severity: 2 });
  await renderApp(airport.supervisor, '/hazards');

  await press('Remote × Major: 1');

  expect(screen.getByText(/^Risk [AB]$/)).toHaveTextContent('Risk A');
});

it('adds an action, completes it and closes the hazard offline', async () => {
  const airport = await createAirport();
  const { id } = await reportHazard(airport);
  const phone = await renderApp(airport.supervisor, `/hazards/${id}`);
  phone.network.setOnline(false);

  await press('Add a corrective action');
  await fillField('What must be done', 'Post a flagger');
  await press('Choose an owner');
  await press('Sam Reyes');
  await press('Save action');
  await press('Done: Post a flagger');
  await press('Close hazard');
  await reconnectPhone(phone);

  expect(await airport.manager.list('hazards')).toMatchObject([
    { status: 'closed', correctiveActions: [{ description: 'Post a flagger', done: true }] },
  ]);
});

it('removes an action after confirming', async () => {
  const airport = await createAirport();
  const { id } = await createHazardWithAction(airport);
  const phone = await renderApp(airport.supervisor, `/hazards/${id}`);

  await press(/^Sam Reyes · due/);
  await press('Remove');
  await press('Remove action');
  await waitUntilSynced(phone);

  expect(await airport.manager.list('hazards')).toMatchObject([{ correctiveActions: [] }]);
});

it('lets a maintenance lead complete their action from Home', async () => {
  const airport = await createAirport();
  const hazard = await createHazardWithAction(airport, { description: 'Move the fence' });
  const phone = await renderApp(airport.maintenance);

  await press(hazard.title);
  await press('Done: Move the fence');
  await waitUntilSynced(phone);

  expect(await airport.manager.list('hazards')).toMatchObject([{ correctiveActions: [{ done: true }] }]);
});
