import { screen } from '@testing-library/react-native';
import { createAirport, renderApp } from '../renderApp.tsx';

it('acceptance check 1: a new airport needs no attention and has five counts of 0', async () => {
  const airport = await createAirport();

  await renderApp(airport.manager);

  expect(await screen.findByText('Nothing needs attention.')).toBeOnTheScreen();
  expect(
    screen.getAllByLabelText(
      /^(New discrepancies|Awaiting approval|Open tasks|Overdue PM|Unread alerts): 0$/,
    ),
  ).toHaveLength(5);
});
