import type { Signature } from '@airfield/domain/workOrders/schemas';
import { SIGNATURE_HEIGHT, SIGNATURE_WIDTH } from '@airfield/domain/workOrders/signature';
import { useState, type Dispatch, type ReactElement, type SetStateAction } from 'react';
import { StyleSheet, View } from 'react-native';
import { DrawingSurface, type SurfacePoint } from '../../ui/DrawingSurface.tsx';
import { Text } from '../../ui/Text.tsx';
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

  function startStroke(point: SurfacePoint): void {
    onChange((strokes) => [...strokes, [point]]);
  }

  function extendStroke(point: SurfacePoint): void {
    onChange((strokes) => [...strokes.slice(0, -1), [...(strokes.at(-1) ?? []), point]]);
  }

  return (
    <View
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
      style={[
        styles.pad,
        { backgroundColor: colors.background, borderColor: isInvalid ? colors.danger : colors.border },
      ]}
    >
      <View style={[styles.baseline, { borderColor: colors.textSecondary }]} />
      <Text variant="caption" align="center" maxFontSizeMultiplier={1.2} style={styles.hint}>
        Sign above the line
      </Text>
      <SignatureImage signature={signature} strokeWidth={2.5} />
      <DrawingSurface
        label="Signature pad"
        size={size}
        onStrokeStart={startStroke}
        onStrokeMove={extendStroke}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pad: { aspectRatio: SIGNATURE_WIDTH / SIGNATURE_HEIGHT, borderWidth: 1, borderRadius: RADIUS.card },
  baseline: {
    position: 'absolute',
    left: SPACING.xl,
    right: SPACING.xl,
    bottom: '22%',
    borderTopWidth: 1,
    opacity: 0.4,
  },
  hint: { position: 'absolute', left: 0, right: 0, top: '81%' },
});
