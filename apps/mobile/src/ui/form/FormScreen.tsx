import FilePen from 'lucide-react-native/icons/file-pen';
import type { ReactElement, ReactNode } from 'react';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Banner } from '../Banner.tsx';
import { BottomBar } from '../BottomBar.tsx';
import { Button } from '../Button.tsx';
import { Screen } from '../Screen.tsx';
import { TextButton } from '../TextButton.tsx';
import { SPACING } from '../theme.ts';
import { FormContent } from './FormContent.tsx';

interface FormScreenProps {
  title: string;
  submitLabel: string;
  onSubmit: () => void;
  /** For a form that waits for the server. */
  isBusy?: boolean;
  /** Set while the form shows a restored draft. */
  onDiscardDraft?: () => void;
  children: ReactNode;
}

export function FormScreen({
  title,
  submitLabel,
  onSubmit,
  isBusy,
  onDiscardDraft,
  children,
}: FormScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <Screen title={title} variant="form">
      <FormContent>
        {onDiscardDraft && (
          <Banner
            icon={FilePen}
            message="Your draft was kept."
            action={
              <TextButton label="Discard" accessibilityLabel="Discard draft" onPress={onDiscardDraft} />
            }
          />
        )}
        {children}
      </FormContent>
      <KeyboardStickyView offset={{ opened: Math.max(0, insets.bottom - SPACING.md) }}>
        <BottomBar>
          <Button label={submitLabel} onPress={onSubmit} isBusy={isBusy} />
        </BottomBar>
      </KeyboardStickyView>
    </Screen>
  );
}
