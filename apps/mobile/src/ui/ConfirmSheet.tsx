import type { ReactElement } from 'react';
import { Button } from './Button.tsx';
import { Sheet } from './Sheet.tsx';
import { Text } from './Text.tsx';

interface ConfirmSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm: () => void;
  onClose: () => void;
}

/** Asks before a destructive action. */
export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  onConfirm,
  onClose,
}: ConfirmSheetProps): ReactElement {
  const footer = (
    <>
      <Button label="Go back" variant="muted" onPress={onClose} />
      <Button
        label={confirmLabel}
        variant="dangerFilled"
        onPress={() => {
          onClose();
          onConfirm();
        }}
      />
    </>
  );
  return (
    <Sheet title={title} onClose={onClose} footer={footer}>
      <Text color="textSecondary">{message}</Text>
    </Sheet>
  );
}
