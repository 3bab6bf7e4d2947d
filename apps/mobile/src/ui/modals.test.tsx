import { act, render, screen } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { ModalScreen } from './ModalScreen.tsx';
import { Sheet } from './Sheet.tsx';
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
