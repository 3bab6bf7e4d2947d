import type { TestAirport } from '@airfield/testing/airports';
import { createCustomFieldSet } from '@airfield/testing/factories/customFields';
import { reportHazard } from '@airfield/testing/factories/hazards';
import { screen } from '@testing-library/react-native';
import { createAirport, reconnectPhone, renderApp, waitUntilSynced } from '../../../test/renderApp.tsx';
import { fillField, press } from '../../../test/userActions.ts';

async function reportHazardWithWeather(airport: TestAirport) {
  const fieldSet = await createCustomFieldSet(airport, 'hazard', [
    { key: 'weather', type: 'text', label: 'Weather', required: true },
  ]);
  return { fieldSet, hazard: await reportHazard(airport, { custom: { weather: 'Gusty' } }) };
}

it('defines a custom field for hazards', async () => {
  const airport = await createAirport();
  const phone = await renderApp(airport.manager, '/custom-field-sets');

  await press('Hazards');
  await press('Add field');
  await press('Yes or no');
  await fillField('Label', 'Tower told');
  await press('Done');
  await press('Save fields');
  await waitUntilSynced(phone);

  expect(await airport.manager.list('custom-field-sets')).toMatchObject([
    { module: 'hazard', fields: [{ type: 'yes_no', label: 'Tower told' }] },
  ]);
});

it("uploads a custom field's photo that was added offline", async () => {
  const airport = await createAirport();
  await createCustomFieldSet(airport, 'hazard', [{ key: 'scene', type: 'annotation', label: 'Scene' }]);
  const { id } = await reportHazard(airport);
  const phone = await renderApp(airport.supervisor, `/hazards/${id}/edit`);
  phone.network.setOnline(false);
  phone.media.selectFiles([{ fileName: 'scene.jpg' }]);

  await press('Add a photo to mark up');
  await press('Choose from library');
  await screen.findByLabelText('Mark up Scene');
  await press('Save hazard');
  await reconnectPhone(phone);

  expect(await airport.manager.get(`hazards/${id}`)).toMatchObject({
    custom: { scene: { marks: [] } },
    media: [{ fileName: 'scene.jpg' }],
  });
});

it('names a required custom field that was emptied', async () => {
  const airport = await createAirport();
  const { hazard } = await reportHazardWithWeather(airport);
  await renderApp(airport.supervisor, `/hazards/${hazard.id}/edit`);

  await fillField('Weather', '');
  await press('Save hazard');

  expect(await screen.findByText('Answer “Weather” to continue.')).toBeOnTheScreen();
});

it('shows the answer to a custom field that was removed', async () => {
  const airport = await createAirport();
  const { fieldSet, hazard } = await reportHazardWithWeather(airport);
  await airport.manager.patch(`custom-field-sets/${fieldSet.id}`, { version: 1, fields: [] });

  await renderApp(airport.supervisor, `/hazards/${hazard.id}`);

  expect(screen.getByText('Weather').parent).toHaveTextContent('WeatherGusty');
});
