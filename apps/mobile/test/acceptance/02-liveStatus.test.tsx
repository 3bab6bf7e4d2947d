import { createTask } from '@airfield/testing/factories/tasks';
import { screen } from '@testing-library/react-native';
import { createAirport, renderApp } from '../renderApp.tsx';

it('acceptance check 2: a task that a colleague marks done shows as done without a refresh', async () => {
  const airport = await createAirport();
  const task = await createTask(airport, { assigneeId: airport.field.userId });
  await renderApp(airport.supervisor, `/tasks/${task.id}`);
  await screen.findByText('Open');

  await airport.field.patch(`tasks/${task.id}`, { version: task.version, status: 'done' });

  expect(await screen.findByText('Done')).toBeOnTheScreen();
});
