import Bell from 'lucide-react-native/icons/bell';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { IconTile } from './IconTile.tsx';
import { Column } from './layout.tsx';
import { Text } from './Text.tsx';
import { RADIUS, SPACING, useColors } from './theme.ts';
import type { ToastContent } from './toast.ts';
import { Touchable } from './Touchable.tsx';

const ICONS = { success: CircleCheck, primary: Bell, warning: TriangleAlert, danger: TriangleAlert };

function ToastCard({ tone, title, body, onPress }: ToastContent): ReactElement {
  const colors = useColors();
  const handlePress = (): void => {
    Toast.hide();
    onPress?.();
  };
  return (
    <Touchable
      role="alert"
      onPress={handlePress}
      style={[styles.card, { backgroundColor: colors.surface, borderColor: colors.border }]}
    >
      <IconTile icon={ICONS[tone]} tone={tone} size={36} />
      <Column fill>
        <Text variant="bodyStrong" numberOfLines={2}>
          {title}
        </Text>
        {body ? (
          <Text variant="caption" numberOfLines={3}>
            {body}
          </Text>
        ) : null}
      </Column>
    </Touchable>
  );
}

// A hidden toast stays mounted off screen, where screen readers would still find it.
const TOAST_CONFIG: ToastConfig = {
  app: ({ props, isVisible }) => isVisible && <ToastCard {...(props as ToastContent)} />,
};

export function ToastHost(): ReactElement {
  return <Toast type="app" config={TOAST_CONFIG} topOffset={useSafeAreaInsets().top + SPACING.sm} />;
}

const styles = StyleSheet.create({
  card: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    marginHorizontal: SPACING.md,
    padding: SPACING.md,
    borderWidth: 1,
    borderRadius: RADIUS.card,
    boxShadow: '0 6px 20px rgba(9, 15, 25, 0.25)',
  },
});
