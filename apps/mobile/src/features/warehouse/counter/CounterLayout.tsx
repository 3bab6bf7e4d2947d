import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement, ReactNode } from 'react';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsOffline } from '../../../sync/accountContext.ts';
import { Banner } from '../../../ui/Banner.tsx';
import { BottomBar } from '../../../ui/BottomBar.tsx';
import { Button, type ButtonProps } from '../../../ui/Button.tsx';
import { Card } from '../../../ui/Card.tsx';
import { FormContent } from '../../../ui/form/FormContent.tsx';
import { SPACING } from '../../../ui/theme.ts';
import type { DirectMovement } from './useDirectMovement.ts';

interface CounterLayoutProps {
  selectionRows: ReactElement[];
  quantityRow?: ReactNode;
  errorMessage?: string;
  submitButton: ButtonProps;
  /** Set for a movement that needs a connection. */
  directMovement?: DirectMovement;
  children?: ReactNode;
}

export function CounterLayout({
  selectionRows,
  quantityRow,
  errorMessage,
  submitButton,
  directMovement,
  children,
}: CounterLayoutProps): ReactElement {
  const insets = useSafeAreaInsets();
  const lacksConnection = useIsOffline() && directMovement !== undefined;
  const isBlocked = submitButton.isDisabled || lacksConnection || errorMessage !== undefined;
  // The stock on screen may already include an unconfirmed movement, so it must not block the retry.
  const isRetry = directMovement?.isUnconfirmed ?? false;
  const message = isRetry ? directMovement?.errorMessage : (errorMessage ?? directMovement?.errorMessage);

  return (
    <>
      <FormContent>
        <Card>
          {selectionRows}
          {quantityRow}
        </Card>
        {message ? <Banner icon={CircleAlert} tone="danger" message={message} /> : null}
        {lacksConnection && !isRetry && (
          <Banner
            icon={CloudOff}
            tone="warning"
            message="Issuing and counting need a connection. You can still receive and return."
          />
        )}
        {children}
      </FormContent>
      <KeyboardStickyView offset={{ opened: Math.max(0, insets.bottom - SPACING.md) }}>
        <BottomBar>
          <Button {...submitButton} isBusy={directMovement?.isBusy} isDisabled={isBlocked && !isRetry} />
        </BottomBar>
      </KeyboardStickyView>
    </>
  );
}
