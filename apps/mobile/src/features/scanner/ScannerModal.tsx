import type { ReactElement } from 'react';
import { ModalScreen } from '../../ui/ModalScreen.tsx';
import { Scanner, type ScannerProps } from './Scanner.tsx';

interface ScannerModalProps extends ScannerProps {
  title?: string;
  onClose: () => void;
}

/** Reports the text of each code in view. The caller unmounts it, or refuses the code with `errorMessage`. */
export function ScannerModal({
  title = 'Scan a label',
  onClose,
  ...scannerProps
}: ScannerModalProps): ReactElement {
  return (
    <ModalScreen title={title} onClose={onClose}>
      <Scanner {...scannerProps} />
    </ModalScreen>
  );
}
