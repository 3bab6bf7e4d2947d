import { createTask } from '@airfield/testing/factories/tasks';
import { screen } from '@testing-library/react-native';
import { createAirport, reconnectPhone, renderApp } from '../renderApp.tsx';
import { fillField, press } from '../userActions.ts';

it('acceptance check 8: an offline edit shows as pending and syncs after reconnecting', async () => {
  const airport = await createAirport();
  const task = await createTask(airport);
  const phone = await renderApp(airport.supervisor, `/tasks/${task.id}`);
  phone.network.setOnline(false);

  await press('More actions');
  await press('Edit task');
  await fillField('Title', 'Check gate 14 and 15 locks');
  await press('Save task');
  await screen.findByText('Pending');
  await reconnectPhone(phone);

  expect(screen.queryByText('Pending')).not.toBeOnTheScreen();
  expect(await airport.manager.get(`tasks/${task.id}`)).toMatchObject({
    title: 'Check gate 14 and 15 locks',
  });
});
