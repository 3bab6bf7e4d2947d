import { screen } from '@testing-library/react-native';
import { createAirport, renderApp } from '../../../test/renderApp.tsx';
import { press } from '../../../test/userActions.ts';

async function chooseFile(kind, lines, file = {}) {
  const airport = await createAirport();
  const phone = await renderApp(airport.manager, `/imports?kind=${kind}`);
  phone.media.selectFiles([
    { fileName: `${kind}.csv`, mime: 'text/csv', bytes: Buffer.from(lines.join('\n')), ...file },
  ]);
  await press('Choose file');
  return { airport, phone };
}

it('imports parts after a column is matched by hand', async () => {
  await chooseFile('parts', ['Artikel,Name', '00417,Edge lamp']);

  await press('Choose a column');
  await press('Artikel');
  await press('Import 1 part');
  await press('Open the warehouse');

  expect(await screen.findByText('Edge lamp')).toBeOnTheScreen();
});

it('asks for the order of an ambiguous date', async () => {
  const { airport } = await chooseFile('leases', ['Property,Start,End', 'Hangar 4,01/02/2026,01/02/2030']);

  await press('Day first');
  await press('Import 1 lease');
  await screen.findByText('1 lease imported');

  expect(await airport.manager.list('leases')).toMatchObject([{ startDate: '2026-02-01' }]);
});

it('blocks the import and says why a row is refused', async () => {
  await chooseFile('parts', ['SKU,Name,Qty', 'L-1,Lamp,4', 'L-2,Lens,some']);

  await screen.findByText('Qty: “some” is not a number.');

  expect(screen.getByLabelText('Import')).toBeDisabled();
});

it('refuses a file over 50 MB without uploading it', async () => {
  const { phone } = await chooseFile('parts', ['SKU,Name'], { sizeBytes: 51 * 2 ** 20 });

  await screen.findByText(/This file is too large/);

  expect(phone.media.transferUrls).toEqual([]);
});

it('keeps the preview when the connection drops', async () => {
  const { phone } = await chooseFile('contacts', ['Name', 'Kim Lund']);
  await screen.findByLabelText('Import 1 contact');
  phone.network.setOnline(false);

  await press('Import 1 contact');
  await screen.findByText(/Cannot reach the server/);

  expect(screen.getByLabelText('Import 1 contact')).toBeEnabled();
});
