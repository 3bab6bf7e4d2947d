import Bell from 'lucide-react-native/icons/bell';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastProps } from 'react-native-toast-message';
import { IconTile } from './IconTile.tsx';
import { Column } from './layout.tsx';
import { Text } from './Text.tsx';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE, useColors } from './theme.ts';
import { repeatLastToast, type ToastContent } from './toast.ts';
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
      style={[
        styles.card,
        tone === 'success' && styles.confirmation,
        { backgroundColor: colors.surface, borderColor: colors.border },
      ]}
    >
      <IconTile icon={ICONS[tone]} tone={tone} size={36} />
      <Column style={styles.text}>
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

// `onPress` opens a route, which would be under the modal.
const MODAL_TOAST_CONFIG: ToastConfig = {
  app: ({ props, isVisible }) => isVisible && <ToastCard {...(props as ToastContent)} onPress={undefined} />,
};

export function ToastHost(props: Pick<ToastProps, 'config' | 'onShow' | 'onHide'>): ReactElement {
  return (
    <Toast type="app" config={TOAST_CONFIG} topOffset={useSafeAreaInsets().top + SPACING.sm} {...props} />
  );
}

/** A native modal covers the root ToastHost, so it has its own. A visible toast outlives the modal. */
export function ModalToastHost(): ReactElement {
  const isVisibleRef = useRef(false);
  useEffect(
    () => () => {
      if (isVisibleRef.current) repeatLastToast();
    },
    [],
  );
  return (
    <ToastHost
      config={MODAL_TOAST_CONFIG}
      onShow={() => (isVisibleRef.current = true)}
      onHide={() => (isVisibleRef.current = false)}
    />
  );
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
  // Leaves the header's buttons free.
  confirmation: {
    alignSelf: 'center',
    marginHorizontal: TOUCH_TARGET_SIZE + SPACING.xs,
    padding: SPACING.sm,
    paddingRight: SPACING.lg,
  },
  text: { flexShrink: 1 },
});
