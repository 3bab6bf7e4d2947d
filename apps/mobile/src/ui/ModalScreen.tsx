import type { ReactElement, ReactNode } from 'react';
import { Modal } from 'react-native';
import { Screen, ScreenBannerContext } from './Screen.tsx';

interface ModalScreenProps {
  title: string;
  actions?: ReactNode;
  onClose: () => void;
  children: ReactNode;
}

/** A full screen over the current one, open while it is mounted. The screen under it keeps its state. */
export function ModalScreen({ children, ...screenProps }: ModalScreenProps): ReactElement {
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType="slide"
      aria-label={screenProps.title}
      onRequestClose={screenProps.onClose}
    >
      {/* The banner links to a route, which would open under the modal. */}
      <ScreenBannerContext value={null}>
        <Screen variant="form" {...screenProps}>
          {children}
        </Screen>
      </ScreenBannerContext>
    </Modal>
  );
}
