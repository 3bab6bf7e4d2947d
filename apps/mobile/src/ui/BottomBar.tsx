import { createContext, use, type ReactElement, type ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ButtonRow } from './Button.tsx';
import { Column } from './layout.tsx';
import { SPACING, useColors } from './theme.ts';

/** True while the app cannot take changes. */
export const ReadOnlyContext = createContext(false);

/** A screen's main buttons, within thumb reach. They are hidden while the app is read-only. */
export function BottomBar({ children }: { children: ReactNode }): ReactElement | null {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  if (use(ReadOnlyContext)) return null;

  return (
    <Column
      style={{
        paddingHorizontal: SPACING.lg,
        paddingTop: SPACING.md,
        paddingBottom: Math.max(insets.bottom, SPACING.md),
        borderTopWidth: 1,
        borderColor: colors.border,
        backgroundColor: colors.surface,
      }}
    >
      <ButtonRow>{children}</ButtonRow>
    </Column>
  );
}
