import type { ReactElement, ReactNode } from 'react';
import { Modal } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Column } from './layout.tsx';
import { Screen, ScreenBannerContext } from './Screen.tsx';
import { HasSheetHostContext } from './SheetHost.tsx';
import { ModalToastHost } from './ToastHost.tsx';

interface ModalScreenProps {
  title: string;
  actions?: ReactNode;
  /** A Sheet that can close this screen. It shares the native modal, since iOS cannot dismiss two at once. */
  sheet?: ReactElement | false;
  onClose: () => void;
  children: ReactNode;
}

/** A full screen over the current one, open while it is mounted. The screen under it keeps its state. */
export function ModalScreen({ sheet, children, ...screenProps }: ModalScreenProps): ReactElement {
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType="slide"
      aria-label={screenProps.title}
      onRequestClose={screenProps.onClose}
    >
      {/* On Android, a Modal is outside the app's gesture root. */}
      <GestureHandlerRootView>
        <Column fill aria-hidden={Boolean(sheet)}>
          {/* The banner links to a route, which would open under the modal. */}
          <ScreenBannerContext value={null}>
            <Screen variant="form" {...screenProps}>
              {children}
            </Screen>
          </ScreenBannerContext>
        </Column>
        <HasSheetHostContext value>{sheet}</HasSheetHostContext>
        <ModalToastHost />
      </GestureHandlerRootView>
    </Modal>
  );
}
