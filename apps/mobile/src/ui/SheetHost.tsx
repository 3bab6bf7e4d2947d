import { createContext, type ReactElement, type ReactNode } from 'react';
import { Modal } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ModalToastHost } from './ToastHost.tsx';

/** True directly inside a SheetHost, where a Sheet needs no modal of its own. */
export const HasSheetHostContext = createContext(false);

interface SheetHostProps {
  label: string;
  onRequestClose: () => void;
  children: ReactNode;
}

/**
 * The native modal under a Sheet. iOS cannot present or dismiss one modal while it dismisses another, so sheets
 * that replace each other or close together must share one host.
 */
export function SheetHost({ label, onRequestClose, children }: SheetHostProps): ReactElement {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onRequestClose}
    >
      {/* On Android, a Modal is outside the app's gesture root. */}
      <GestureHandlerRootView>
        <HasSheetHostContext value>{children}</HasSheetHostContext>
        <ModalToastHost />
      </GestureHandlerRootView>
    </Modal>
  );
}
