import { use, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Animated, Pressable, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ButtonRow } from './Button.tsx';
import { HasSheetHostContext, SheetHost } from './SheetHost.tsx';
import { Text } from './Text.tsx';
import { CanAutoFocusContext } from './TextInput.tsx';
import { RADIUS, SPACING, useColors } from './theme.ts';

const SLIDE_DURATION_MS = 200;
const DISMISS_DISTANCE = 80;

interface SheetProps {
  title: string;
  onClose: () => void;
  children?: ReactNode;
  /** Buttons that stay in view under the content. */
  footer?: ReactNode;
  /** Set to false for content that scrolls by itself or takes drag gestures. */
  isScrollable?: boolean;
}

/** A bottom sheet, open while it is mounted. */
export function Sheet({ title, onClose, children, footer, isScrollable = true }: SheetProps): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const [offset] = useState(() => new Animated.Value(height));
  const [hasOpened, setHasOpened] = useState(false);

  useEffect(() => slideTo(offset, 0, () => setHasOpened(true)), [offset]);

  function dismissSheet(): void {
    slideTo(offset, height, onClose);
  }

  const dragGesture = usePanGesture({
    runOnJS: true,
    onUpdate: ({ translationY }) => offset.setValue(Math.max(0, translationY)),
    onDeactivate: ({ translationY }) =>
      translationY > DISMISS_DISTANCE ? dismissSheet() : slideTo(offset, 0),
  });

  const content = (
    <HasSheetHostContext value={false}>
      <Animated.View
        style={[
          StyleSheet.absoluteFill,
          {
            backgroundColor: colors.scrim,
            opacity: offset.interpolate({ inputRange: [0, height], outputRange: [1, 0] }),
          },
        ]}
      >
        <Pressable role="button" aria-label="Close sheet" onPress={dismissSheet} style={styles.fill} />
      </Animated.View>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.container, { paddingTop: insets.top + SPACING.xl }]}
      >
        <Animated.View
          onAccessibilityEscape={dismissSheet}
          style={[
            styles.sheet,
            {
              backgroundColor: colors.surface,
              paddingBottom: Math.max(insets.bottom, SPACING.lg),
              transform: [{ translateY: offset }],
            },
          ]}
        >
          <GestureDetector gesture={dragGesture}>
            <View style={styles.header}>
              <View style={[styles.handle, { backgroundColor: colors.border }]} />
              <Text variant="title" role="heading" numberOfLines={3}>
                {title}
              </Text>
            </View>
          </GestureDetector>
          <CanAutoFocusContext value={hasOpened}>
            {isScrollable ? (
              <ScrollView
                keyboardShouldPersistTaps="handled"
                alwaysBounceVertical={false}
                contentContainerStyle={styles.content}
              >
                {children}
              </ScrollView>
            ) : (
              <View style={[styles.content, styles.shrink]}>{children}</View>
            )}
          </CanAutoFocusContext>
          {footer ? (
            <View style={styles.footer}>
              <ButtonRow>{footer}</ButtonRow>
            </View>
          ) : null}
        </Animated.View>
      </KeyboardAvoidingView>
    </HasSheetHostContext>
  );
  return use(HasSheetHostContext) ? (
    content
  ) : (
    <SheetHost label={title} onRequestClose={dismissSheet}>
      {content}
    </SheetHost>
  );
}

function slideTo(offset: Animated.Value, toValue: number, onFinish?: () => void): void {
  Animated.timing(offset, { toValue, duration: SLIDE_DURATION_MS, useNativeDriver: true }).start(
    ({ finished }) => finished && onFinish?.(),
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  sheet: { flexShrink: 1, borderTopLeftRadius: RADIUS.sheet, borderTopRightRadius: RADIUS.sheet },
  header: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.md,
  },
  handle: { alignSelf: 'center', width: 36, height: 5, borderRadius: RADIUS.pill },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg },
  footer: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.lg },
});
