import type { Signature } from '@airfield/domain/workOrders/schemas';
import { SIGNATURE_HEIGHT, SIGNATURE_WIDTH } from '@airfield/domain/workOrders/signature';
import { clamp, round } from 'es-toolkit/math';
import { useState, type Dispatch, type ReactElement, type SetStateAction } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { RADIUS, SPACING, useColors } from '../../ui/theme.ts';
import { SignatureImage } from './SignatureImage.tsx';

interface SignaturePadProps {
  signature: Signature;
  onChange: Dispatch<SetStateAction<Signature>>;
  isInvalid: boolean;
}

export function SignaturePad({ signature, onChange, isInvalid }: SignaturePadProps): ReactElement {
  const colors = useColors();
  const [size, setSize] = useState({ width: SIGNATURE_WIDTH, height: SIGNATURE_HEIGHT });

  function getPoint({ nativeEvent: { locationX, locationY } }: GestureResponderEvent): [number, number] {
    return [round(clamp(locationX / size.width, 0, 1), 3), round(clamp(locationY / size.height, 0, 1), 3)];
  }

  function startStroke(event: GestureResponderEvent): void {
    const point = getPoint(event);
    onChange((strokes) => [...strokes, [point]]);
  }

  function extendStroke(event: GestureResponderEvent): void {
    const point = getPoint(event);
    onChange((strokes) => [...strokes.slice(0, -1), [...(strokes.at(-1) ?? []), point]]);
  }

  return (
    <View
      accessible
      role="img"
      aria-label="Signature pad"
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={startStroke}
      onResponderMove={extendStroke}
      style={[
        styles.pad,
        { backgroundColor: colors.background, borderColor: isInvalid ? colors.danger : colors.border },
      ]}
    >
      {/* Touch locations are relative to the view that is hit, so the content must not take touches. */}
      <View style={styles.content}>
        <View style={[styles.baseline, { borderColor: colors.textSecondary }]} />
        <SignatureImage signature={signature} strokeWidth={2.5} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pad: { aspectRatio: SIGNATURE_WIDTH / SIGNATURE_HEIGHT, borderWidth: 1, borderRadius: RADIUS.card },
  content: { flex: 1, pointerEvents: 'none' },
  baseline: {
    position: 'absolute',
    left: SPACING.xl,
    right: SPACING.xl,
    bottom: '22%',
    borderTopWidth: 1,
    opacity: 0.4,
  },
});
