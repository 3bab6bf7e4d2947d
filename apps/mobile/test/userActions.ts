import { TEST_PASSWORD } from '@airfield/testing/airports';
import type { ApiClient } from '@airfield/testing/apiClient';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

/** Presses the topmost element with this accessibility label, or else with this text. */
export async function press(name: string | RegExp): Promise<void> {
  const element = await waitFor(
    () =>
      screen.queryAllByLabelText(name).at(-1) ?? screen.queryAllByText(name).at(-1) ?? screen.getByText(name),
  );
  await fireEvent.press(element);
}

export async function fillField(label: string, text: string): Promise<void> {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function openRoute(route: string): Promise<void> {
  await act(() => router.push(route));
}

export async function drawSignature(): Promise<void> {
  const pad = await screen.findByLabelText('Signature pad');
  await fireEvent(pad, 'responderGrant', {
    nativeEvent: { pageX: 30, pageY: 90, locationX: 30, locationY: 90 },
  });
  await fireEvent(pad, 'responderMove', { nativeEvent: { pageX: 300, pageY: 60 } });
}

export async function signIn({ tokens }: ApiClient, password = TEST_PASSWORD): Promise<void> {
  await fillField('E-mail', tokens.user.email);
  await fillField('Password', password);
  await press('Sign in');
}

export async function signOut(): Promise<void> {
  await act(() => router.navigate('/more'));
  await press('Sign out');
  await press('Sign out now');
}
