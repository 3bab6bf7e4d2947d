import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { createAirport, renderApp } from '../renderApp.tsx';
import { fillField } from '../userActions.ts';

it("ends the map's search and stays on the map", async () => {
  await renderApp((await createAirport()).supervisor, '/map');
  await fillField('Search assets', 'windsock');

  await act(() => DeviceEventEmitter.emit('hardwareBackPress'));

  expect(screen.getByLabelText('Search assets')).toHaveDisplayValue('');
});
