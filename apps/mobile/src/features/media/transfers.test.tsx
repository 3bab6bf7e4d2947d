import { createTask } from '@airfield/testing/factories/tasks';
import { renderHook, waitFor } from '@testing-library/react-native';
import { createAirport } from '../../../test/renderApp.tsx';
import { createTestPhone, storeSession } from '../../../test/testPhone.tsx';
import { AirportContext } from '../../sync/airportContext.ts';
import { AccountProvider } from '../shell/AccountProvider.tsx';
import { AppProviders } from '../shell/AppProviders.tsx';
import { useUploadPrivateFile } from './mutations.ts';
import { pickFiles } from './pickFiles.ts';
import { useShareServerFile } from './useShareServerFile.ts';

async function renderSignedInHook(useHook) {
  const airport = await createAirport();
  const phone = createTestPhone();
  const session = storeSession(phone, airport.supervisor);
  const { result } = await renderHook(useHook, {
    wrapper: ({ children }) => (
      <AppProviders services={phone.services}>
        <AccountProvider session={session}>
          <AirportContext value={airport}>{children}</AirportContext>
        </AccountProvider>
      </AppProviders>
    ),
  });
  await waitFor(() => expect(result.current).toBeTruthy());
  return { airport, phone, hookResult: result.current };
}

it('downloads a protected response and hands it to the share sheet', async () => {
  const { airport, phone, hookResult } = await renderSignedInHook(useShareServerFile);
  const task = await createTask(airport);

  hookResult.shareServerFile({ path: `/tasks/${task.id}`, fileName: 'task.json', mime: 'application/json' });

  await waitFor(() => expect(phone.media.sharedFiles).toHaveLength(1));
  expect(JSON.parse(phone.media.sharedFiles[0].bytes)).toEqual(task);
});

it('uploads a photo without a record, for its uploader alone', async () => {
  const { airport, phone, hookResult: uploadPrivateFile } = await renderSignedInHook(useUploadPrivateFile);
  phone.media.selectFiles([{ fileName: 'goose.png' }]);
  const { files } = await pickFiles(phone.services, 'library', { maxCount: 1 });

  const { key } = await uploadPrivateFile(files[0]);

  expect((await airport.supervisor.fetch(`/media/${key}`)).status).toBe(200);
  expect((await airport.manager.fetch(`/media/${key}`)).status).toBe(403);
});
