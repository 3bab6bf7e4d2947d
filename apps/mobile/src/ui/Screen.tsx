import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import { createContext, use, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './IconButton.tsx';
import { Column, Row } from './layout.tsx';
import { goBack } from './navigation.ts';
import { Text } from './Text.tsx';
import { SPACING, TOUCH_TARGET_SIZE, useColors } from './theme.ts';

/** What every screen shows under its header, such as the offline banner. */
export const ScreenBannerContext = createContext<ReactNode>(null);

interface ScreenProps {
  title: string;
  /** `tab` has a large title, `stack` a back button, and `form` a close button. */
  variant?: 'tab' | 'stack' | 'form';
  /** IconButtons at the end of the header. */
  actions?: ReactNode;
  /** Replaces going back, for a screen inside a Modal. */
  onClose?: () => void;
  children: ReactNode;
}

function ScreenHeader({
  title,
  variant = 'stack',
  actions,
  onClose = goBack,
}: Omit<ScreenProps, 'children'>): ReactElement {
  if (variant === 'tab') {
    return (
      <Row justify="space-between" style={styles.tabHeader}>
        <Text variant="largeTitle" role="heading" numberOfLines={1} adjustsFontSizeToFit>
          {title}
        </Text>
        <View style={styles.actions}>{actions}</View>
      </Row>
    );
  }
  return (
    <Row style={styles.stackHeader}>
      <View style={styles.side}>
        {variant === 'form' ? (
          <IconButton icon={X} label="Close" onPress={onClose} />
        ) : (
          <IconButton icon={ChevronLeft} label="Back" onPress={onClose} />
        )}
      </View>
      <Text variant="heading" role="heading" numberOfLines={1}>
        {title}
      </Text>
      <View style={[styles.side, styles.actions]}>{actions}</View>
    </Row>
  );
}

export function Screen({ children, ...headerProps }: ScreenProps): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <Column fill style={{ paddingTop: insets.top, backgroundColor: colors.background }}>
      <ScreenHeader {...headerProps} />
      {use(ScreenBannerContext)}
      {children}
    </Column>
  );
}

/** Fixed content above a list, such as a search field or tiles, inside the screen's margins. */
export function Toolbar({ children }: { children: ReactNode }): ReactElement {
  return (
    <Column gap="sm" style={styles.toolbar}>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  tabHeader: { minHeight: TOUCH_TARGET_SIZE + SPACING.sm, paddingLeft: SPACING.lg, paddingRight: SPACING.md },
  stackHeader: { paddingHorizontal: SPACING.xs },
  side: { flexGrow: 1, flexBasis: 0, minWidth: TOUCH_TARGET_SIZE },
  actions: { flexDirection: 'row', justifyContent: 'flex-end' },
  toolbar: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
});
