import {
  buildShape,
  isSelfIntersecting,
  type ShapeType,
  type Sketch,
} from '@airfield/domain/geometry/sketch';
import Move from 'lucide-react-native/icons/move';
import Pointer from 'lucide-react-native/icons/pointer';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../ui/Banner.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { Text } from '../../ui/Text.tsx';
import { TextButton } from '../../ui/TextButton.tsx';
import { RADIUS, SPACING, useColors } from '../../ui/theme.ts';
import { MARKER_COLORS } from './mapColors.ts';
import { ShapeSummary } from './ShapeSummary.tsx';

const START_HINTS: Record<ShapeType, string> = {
  Point: 'Tap the map to place the pin.',
  LineString: 'Tap the map at each point of the path.',
  Polygon: 'Tap the map at each corner of the zone.',
};

interface SketchStatusProps {
  sketch: Sketch;
  onRemoveVertex: () => void;
}

function HandleLegend({ size, hint }: { size: number; hint: string }): ReactElement {
  return (
    <Row gap="xs">
      <View style={[styles.handle, { width: size, height: size }]} />
      <Text variant="caption">{hint}</Text>
    </Row>
  );
}

function StatusContent({ sketch, onRemoveVertex }: SketchStatusProps): ReactElement {
  const shape = buildShape(sketch);
  if (sketch.selectedIndex !== null) {
    return (
      <Banner
        icon={Move}
        tone="warning"
        message="Now tap where this point belongs."
        action={<TextButton label="Remove" accessibilityLabel="Remove point" onPress={onRemoveVertex} />}
      />
    );
  }
  if (!shape) return <Banner icon={Pointer} tone="primary" message={START_HINTS[sketch.type]} />;

  return (
    <>
      {isSelfIntersecting(sketch) ? (
        <Text variant="label" color="danger">
          The outline crosses itself.
        </Text>
      ) : (
        <ShapeSummary geometry={shape} />
      )}
      {sketch.type === 'Point' ? (
        <Text variant="caption">Tap elsewhere to move the pin.</Text>
      ) : (
        <Row gap="lg" wrap>
          <HandleLegend size={14} hint="Tap to move" />
          <HandleLegend size={7} hint="Tap to add a point" />
        </Row>
      )}
    </>
  );
}

/** Says what the next tap on the map does, and measures the shape. */
export function SketchStatus(props: SketchStatusProps): ReactElement {
  const colors = useColors();
  return (
    <Column
      aria-live="polite"
      gap="xs"
      justify="center"
      style={[styles.status, { backgroundColor: colors.surface }]}
    >
      <StatusContent {...props} />
    </Column>
  );
}

const styles = StyleSheet.create({
  // `minHeight` fits every state, so that the map keeps its size during drawing.
  status: { minHeight: 88, paddingVertical: SPACING.sm, paddingHorizontal: SPACING.lg },
  handle: { borderRadius: RADIUS.pill, backgroundColor: MARKER_COLORS.primary },
});
