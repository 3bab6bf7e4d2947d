import { screen } from '@testing-library/react-native';
import { createAirport, renderApp } from '../renderApp.tsx';
import { fillField, press } from '../userActions.ts';

it('acceptance check 7: likelihood 4 and severity 4 show 16, "High", and raise an alert', async () => {
  const airport = await createAirport();
  await renderApp(airport.supervisor, '/hazards/new');

  await fillField('Title', 'Blind road crossing');
  await press('How likely is it?');
  await press('Probable');
  await press('How bad would it be?');
  await press('Hazardous');
  await press('Report hazard');

  expect(await screen.findByText('High hazard')).toBeOnTheScreen();
  expect(screen.getByLabelText('Risk score 16, High')).toHaveTextContent(/^16High/);
});
