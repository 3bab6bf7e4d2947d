import { createTask } from '@airfield/testing/factories/tasks';
import { screen, waitFor } from '@testing-library/react-native';
import { createAirport, renderApp, waitUntilSynced } from '../renderApp.tsx';
import { press } from '../userActions.ts';

it('acceptance check 11: 3 photos and 1 video chosen at once are all attached, and the video plays', async () => {
  const airport = await createAirport();
  const task = await createTask(airport);
  const phone = await renderApp(airport.supervisor, `/tasks/${task.id}`);
  phone.media.selectFiles([
    { fileName: 'gate.png' },
    { fileName: 'lock.png' },
    { fileName: 'chain.png' },
    { fileName: 'fence.mp4', mime: 'video/mp4' },
  ]);

  await press('Add photos or files');
  await press('Choose from library');
  await press('Attach 4 files');
  await waitFor(async () =>
    expect(await airport.manager.list('tasks')).toMatchObject([
      {
        media: [
          { kind: 'photo' },
          { kind: 'photo' },
          { kind: 'photo' },
          { kind: 'video', hasThumbnail: true },
        ],
      },
    ]),
  );
  await waitUntilSynced(phone);
  await press('Play fence.mp4');

  expect(await screen.findByText('Playing fence.mp4')).toBeOnTheScreen();
});
