import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from './theme.ts';
import { useRefreshControl } from './useRefreshControl.tsx';

/** Room between a focused field and the keyboard, for the field's error and a form's BottomBar. */
const KEYBOARD_OFFSET = 112;

interface ScrollContentProps extends Pick<
  ComponentProps<typeof KeyboardAwareScrollView>,
  'ref' | 'onScroll'
> {
  children: ReactNode;
  onRefresh?: () => Promise<unknown>;
}

/** A screen's scrolling body, with its margins. It keeps a focused field above the keyboard. */
export function ScrollContent({ children, onRefresh, ...scrollViewProps }: ScrollContentProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAwareScrollView
      {...scrollViewProps}
      bottomOffset={KEYBOARD_OFFSET}
      keyboardShouldPersistTaps="handled"
      refreshControl={useRefreshControl(onRefresh)}
      style={{ flex: 1 }}
      contentContainerStyle={{
        gap: SPACING.md,
        paddingHorizontal: SPACING.lg,
        paddingTop: SPACING.sm,
        paddingBottom: insets.bottom + SPACING.xl,
      }}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}
