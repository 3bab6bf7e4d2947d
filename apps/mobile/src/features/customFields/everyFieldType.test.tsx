import type { FormField } from '@airfield/domain/forms/schemas';
import { createCustomFieldSet } from '@airfield/testing/factories/customFields';
import { reportHazard } from '@airfield/testing/factories/hazards';
import { screen } from '@testing-library/react-native';
import { createAirport, reconnectPhone, renderApp } from '../../../test/renderApp.tsx';
import { tapMap } from '../../../test/testMap.tsx';
import type { TestPhone } from '../../../test/testPhone.tsx';
import { fillField, press } from '../../../test/userActions.ts';

const FIELDS: FormField[] = [
  { key: 'weather', type: 'text', label: 'Weather' },
  { key: 'wind', type: 'number', label: 'Wind' },
  { key: 'injury', type: 'yes_no', label: 'Injury' },
  { key: 'shift', type: 'dropdown', label: 'Shift', options: ['Day', 'Night'] },
  { key: 'airline', type: 'searchable_dropdown', label: 'Airline', options: ['Prairie Air'] },
  { key: 'lighting', type: 'condition', label: 'Lighting' },
  { key: 'firstSeen', type: 'date', label: 'First seen' },
  { key: 'overview', type: 'photo', label: 'Overview' },
  { key: 'scene', type: 'annotation', label: 'Scene' },
  { key: 'witness', type: 'location', label: 'Witness' },
  { key: 'route', type: 'line_drawing', label: 'Route' },
];

async function addPhoto(phone: TestPhone, buttonLabel: string, fileName: string) {
  phone.media.selectFiles([{ fileName }]);
  await press(buttonLabel);
  await press('Choose from library');
}

async function answerEveryField(phone: TestPhone) {
  await fillField('Weather', 'Gusty');
  await fillField('Wind', '32');
  await press('Injury: No');
  await press(/^Shift: /);
  await press('Night');
  await press(/^Airline: /);
  await press('Prairie Air');
  await press('Lighting: Unsatisfactory');
  await press(/^First seen: /);
  await fillField('Picker', '2026-12-24');
  await addPhoto(phone, 'Add a photo', 'overview.jpg');
  await screen.findAllByLabelText(/overview\.jpg/);
  await addPhoto(phone, 'Add a photo to mark up', 'scene.jpg');
  await screen.findByLabelText('Mark up Scene');
  await press(/^Witness: /);
  await tapMap([-105, 40]);
  await press(/^Use this/);
  await press(/^Route: /);
  await tapMap([-105, 40]);
  await tapMap([-105, 40.001]);
  await press(/^Use this/);
}

it("shows another phone each type of a hazard's custom answers that were saved offline", async () => {
  const airport = await createAirport();
  await createCustomFieldSet(airport, 'hazard', FIELDS);
  const { id } = await reportHazard(airport);
  const phone = await renderApp(airport.supervisor, `/hazards/${id}/edit`);
  phone.network.setOnline(false);

  await answerEveryField(phone);
  await press('Save hazard');
  await reconnectPhone(phone);
  await screen.unmount();
  await renderApp(airport.manager, `/hazards/${id}`);

  expect(screen.root).toHaveTextContent(
    /WeatherGustyWind32InjuryNoShiftNightAirlinePrairie AirLightingUnsatisfactoryFirst seen24 Dec 2026.*Witness.*Route.*365 ft/,
  );
  expect(screen.getAllByLabelText(/overview\.jpg/)).not.toEqual([]);
  expect(screen.getByLabelText('Scene, with 0 marks')).toBeOnTheScreen();
});
