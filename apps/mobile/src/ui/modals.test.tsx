import { act, render, screen, waitFor } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { TextInput as NativeTextInput } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { ModalScreen } from './ModalScreen.tsx';
import { Sheet } from './Sheet.tsx';
import { TextInput } from './TextInput.tsx';
import { showToast } from './toast.ts';
import { ToastHost } from './ToastHost.tsx';

function AppRoot({ children }: { children?: ReactNode }) {
  return (
    <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
      <ToastHost />
      {children}
    </SafeAreaInsetsContext>
  );
}

function listNativeModals() {
  return screen.container.queryAll(({ type }) => type === 'Modal');
}

const sheet = <Sheet title="Sheet" onClose={jest.fn()} />;

it('shows a toast inside the open modal', async () => {
  await render(<AppRoot>{sheet}</AppRoot>);

  await act(() => showToast({ tone: 'danger', title: 'Not saved' }));

  expect(listNativeModals()[0]).toContainElement(screen.getByText('Not saved'));
});

it('keeps a toast when its modal closes', async () => {
  await render(<AppRoot>{sheet}</AppRoot>);
  await act(() => showToast({ tone: 'success', title: 'Saved' }));

  await screen.rerender(<AppRoot />);

  expect(screen.getByText('Saved')).toBeOnTheScreen();
});

it('drops an alert toast when its modal closes', async () => {
  await render(<AppRoot>{sheet}</AppRoot>);
  await act(() => showToast({ tone: 'primary', title: 'New task', onPress: jest.fn() }));

  await screen.rerender(<AppRoot />);

  expect(screen.queryByText('New task')).toBeNull();
});

it("focuses a sheet's input once the sheet has opened, instead of on mount", async () => {
  await render(
    <AppRoot>
      <Sheet title="Sheet" onClose={jest.fn()}>
        <TextInput aria-label="Reason" autoFocus />
      </Sheet>
    </AppRoot>,
  );

  expect(screen.getByLabelText('Reason')).toHaveProp('autoFocus', false);
  await waitFor(() => expect(NativeTextInput.prototype.focus).toHaveBeenCalledTimes(1));
});

it('presents a ModalScreen and its sheet in one native modal', async () => {
  await render(
    <AppRoot>
      <ModalScreen title="Editor" sheet={sheet} onClose={jest.fn()}>
        {null}
      </ModalScreen>
    </AppRoot>,
  );

  expect(listNativeModals()).toHaveLength(1);
});
