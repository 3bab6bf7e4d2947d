import { Buffer } from 'node:buffer';
import { MAX_FILE_BYTES } from '@airfield/domain/media/rules';
import { convertDiscrepancy, reportDiscrepancy } from '@airfield/testing/factories/discrepancies';
import { uploadMedia } from '@airfield/testing/factories/media';
import { createTask } from '@airfield/testing/factories/tasks';
import { screen, waitFor } from '@testing-library/react-native';
import {
  createAirport,
  reconnectPhone,
  renderApp,
  restartApp,
  waitUntilSynced,
} from '../../../test/renderApp.tsx';
import { fillField, openRoute, press, signIn, signOut } from '../../../test/userActions.ts';

const LONG_WAIT = { timeout: 60_000 };
const PHOTO = { fileName: 'gate.png' };

async function openTask(...attachments) {
  const airport = await createAirport();
  const task = await createTask(airport);
  for (const attachment of attachments)
    await uploadMedia(airport.manager, { entity: 'task', entityId: task.id, ...attachment });
  return { airport, task, phone: await renderApp(airport.supervisor, `/tasks/${task.id}`) };
}

async function chooseFiles(phone, files) {
  phone.media.selectFiles(files);
  await press('Add photos or files');
  await press('Choose from library');
}

async function attachPhoto(phone) {
  await chooseFiles(phone, [PHOTO]);
  await press('Attach 1 file');
}

function waitForMedia(airport, collectionPath, media) {
  return waitFor(
    async () => expect(await airport.manager.list(collectionPath)).toMatchObject([{ media }]),
    LONG_WAIT,
  );
}

describe('picking', () => {
  it('refuses a file over 100 MB', async () => {
    const { phone } = await openTask();

    await chooseFiles(phone, [{ fileName: 'long.mp4', sizeBytes: MAX_FILE_BYTES + 1 }]);

    expect(await screen.findByText('long.mp4 was not added. A file can be up to 100 MB.')).toBeOnTheScreen();
  });

  it('refuses a 21st file', async () => {
    const { phone } = await openTask(...Array(19).fill(PHOTO));

    await chooseFiles(phone, [PHOTO, PHOTO]);

    expect(
      await screen.findByText('1 file was not added. A record can have up to 20 files.'),
    ).toBeOnTheScreen();
  });

  it('falls back to the library, with a message, when the camera is denied', async () => {
    const { phone } = await openTask();
    phone.media.settings.isCameraAllowed = false;

    await press('Add photos or files');
    await press('Take photo');

    expect(await screen.findByText(/^Camera access is off/)).toBeOnTheScreen();
    expect(phone.media.openedPickers).toEqual(['library']);
  });

  it("keeps a form's photo through a restart, and attaches it to the new record", async () => {
    const airport = await createAirport();
    const phone = await renderApp(airport.supervisor, '/tasks/new');
    await fillField('Title', 'Check gate 14');
    await chooseFiles(phone, [PHOTO]);
    await screen.findByLabelText('Open gate.png');

    await restartApp(phone, '/tasks/new');
    await press('Save task');

    await waitForMedia(airport, 'tasks', [PHOTO]);
  });

  it('returns to the record with every photo when the app is killed behind the camera', async () => {
    const { airport, phone } = await openTask();
    jest.spyOn(phone.services.mediaPicker, 'captureWithCamera').mockReturnValue(new Promise(() => undefined));
    await chooseFiles(phone, [PHOTO]);
    await screen.findByText('Attach 1 file');
    await press('Add photos or files');
    await press('Take photo');

    phone.media.selectFiles([{ fileName: 'latch.png' }]);
    await restartApp(phone);
    await press('Add photos or files');
    await press('Use 2 recovered files');
    await press('Attach 2 files');

    await waitForMedia(airport, 'tasks', [PHOTO, { fileName: 'latch.png' }]);
  });

  it('asks before it drops a photo that is not attached yet', async () => {
    const { phone } = await openTask();
    await chooseFiles(phone, [PHOTO]);
    await screen.findByText('Attach 1 file');

    await press('Close sheet');

    expect(await screen.findByText('Discard 1 file?')).toBeOnTheScreen();
  });

  it('deletes a deselected file from the phone at the next start', async () => {
    const { phone } = await openTask();
    await chooseFiles(phone, [PHOTO]);
    await press('Remove gate.png');

    await restartApp(phone);

    await waitFor(async () => expect(await phone.services.fileStore.listNames()).toEqual([]));
  });
});

describe('the upload queue', () => {
  it('lands an offline conversion, approval and photo in order', async () => {
    const airport = await createAirport();
    const discrepancy = await reportDiscrepancy(airport);
    const phone = await renderApp(airport.supervisor, `/discrepancies/${discrepancy.id}`);
    phone.network.setOnline(false);
    await press('Convert to work order');
    await press('Submit for approval');
    await press('New work order');
    await press('Approve');
    await attachPhoto(phone);

    await reconnectPhone(phone);
    await waitForMedia(airport, 'work-orders?status=open', [PHOTO]);

    expect(phone.network.requests.filter((request) => !request.startsWith('GET'))).toEqual([
      expect.stringMatching(/convert$/),
      expect.stringMatching(/approve$/),
      expect.stringMatching(/^PUT/),
    ]);
  });

  it('completes an upload that takes longer than the request timeout, once', async () => {
    const { airport, phone } = await openTask();
    phone.media.settings.transferDurationMs = 10_500;

    await attachPhoto(phone);
    await screen.findByLabelText('Uploading gate.png');
    await waitForMedia(airport, 'tasks', [PHOTO]);

    expect(phone.media.transferUrls).toHaveLength(1);
  });

  it('attaches a file once when the app is killed during its upload', async () => {
    const { airport, phone } = await openTask();
    const requestHandled = phone.network.withholdNextResponse(/^PUT/);
    await attachPhoto(phone);
    await requestHandled;

    await restartApp(phone, '/sync');
    await screen.findByText('Everything is sent');

    expect(await airport.manager.list('tasks')).toMatchObject([{ media: [PHOTO] }]);
  });

  it('stops after 5 failures while online, and resumes on Retry', async () => {
    const { airport, phone } = await openTask();
    phone.media.settings.isTransferFailing = true;
    await attachPhoto(phone);
    await screen.findByText('Not sent', {}, LONG_WAIT);
    phone.media.settings.isTransferFailing = false;

    await press('1 change needs your decision.');
    await press('Retry');
    await waitForMedia(airport, 'tasks', [PHOTO]);

    expect(phone.media.transferUrls).toHaveLength(6);
  });

  it('keeps a file whose record was deleted, with the reason', async () => {
    const { airport, task, phone } = await openTask();
    phone.network.setOnline(false);
    await attachPhoto(phone);
    await airport.manager.delete(`tasks/${task.id}`);
    await openRoute('/sync');

    await reconnectPhone(phone);

    expect(await screen.findByText(/^This record no longer exists/)).toBeOnTheScreen();
  });

  it('sends nothing that the user discarded', async () => {
    const { phone } = await openTask();
    phone.network.setOnline(false);
    await attachPhoto(phone);
    await openRoute('/sync');

    await press('Discard');
    await press('Discard file');
    await reconnectPhone(phone);

    expect(phone.media.transferUrls).toEqual([]);
  });
});

describe('viewing', () => {
  it("shows a finding's two photos on its work order, also one that arrives late", async () => {
    const airport = await createAirport();
    const discrepancy = await reportDiscrepancy(airport);
    const target = { entity: 'discrepancy', entityId: discrepancy.id };
    await uploadMedia(airport.field, { ...target, fileName: 'first.png' });
    const workOrder = await convertDiscrepancy(airport, discrepancy);
    await renderApp(airport.maintenance, `/work-orders/${workOrder.id}`);

    await uploadMedia(airport.field, { ...target, fileName: 'late.png' });

    expect(await screen.findByLabelText('Open late.png')).toBeOnTheScreen();
    expect(screen.getByLabelText('Open first.png')).toBeOnTheScreen();
  });

  it("hands a PDF to the system's viewer", async () => {
    const pdf = { fileName: 'permit.pdf', mime: 'application/pdf', bytes: Buffer.from('%PDF-1.7') };
    const { phone } = await openTask(pdf);

    await press('Open permit.pdf');
    await press('Preview');

    await waitFor(() => expect(phone.media.previewedFiles).toMatchObject([pdf]));
  });

  it('removes a file offline', async () => {
    const { airport, phone } = await openTask(PHOTO);
    phone.network.setOnline(false);

    await press('Open gate.png');
    await press('Remove file');
    await press('Remove');

    expect(screen.queryByLabelText('Open gate.png')).toBeNull();
    await reconnectPhone(phone);
    await waitForMedia(airport, 'tasks', []);
  });
});

describe('signing out', () => {
  it('leaves no cached image', async () => {
    const { phone } = await openTask(PHOTO);
    await waitFor(() => expect(phone.media.cachedUris.size).toBe(1));

    await signOut();

    expect(phone.media.cachedUris.size).toBe(0);
  });

  it('warns of an unsent file', async () => {
    const { phone } = await openTask();
    phone.network.setOnline(false);
    await attachPhoto(phone);

    await openRoute('/more');
    await press('Sign out');

    expect(await screen.findByText('Sign out with 1 unsent change?')).toBeOnTheScreen();
  });

  it('keeps an unsent file, which the next user does not send', async () => {
    const { airport, phone } = await openTask();
    phone.network.setOnline(false);
    await attachPhoto(phone);
    await signOut();

    phone.network.setOnline(true);
    await signIn(airport.manager);
    await press(airport.name);
    await waitUntilSynced(phone);

    expect(phone.media.transferUrls).toEqual([]);
    expect(await phone.services.fileStore.listNames()).toHaveLength(1);
  });
});
