import type { PlanPoint } from '@airfield/domain/terminalMaps/schemas';
import { Image } from 'expo-image';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { Card } from '../../ui/Card.tsx';
import { IconButton } from '../../ui/IconButton.tsx';
import { Column } from '../../ui/layout.tsx';
import { SPACING, useColors } from '../../ui/theme.ts';
import { clampOffset, NO_ZOOM, scaleAroundPoint, type Size } from '../media/viewer/zoom.ts';
import { getPinStyle, PlanPin } from './PlanPin.tsx';

const BUTTON_ZOOM_FACTOR = 2;
const MAX_TAP_DISTANCE = 12;

interface ZoomableFloorPlanProps {
  uri: string;
  point: PlanPoint | null;
  onTap?: (point: PlanPoint) => void;
}

/** Fills its parent. The pin keeps its size at any zoom. */
export function ZoomableFloorPlan({ uri, point, onTap }: ZoomableFloorPlanProps): ReactElement {
  const colors = useColors();
  const zoom = useSharedValue({ ...NO_ZOOM });
  const [viewport, setViewport] = useState<Size>({ width: 0, height: 0 });
  const [aspectRatio, setAspectRatio] = useState(1);
  const planWidth = Math.min(viewport.width, viewport.height * aspectRatio);
  const planHeight = planWidth / aspectRatio;
  const center = { x: viewport.width / 2, y: viewport.height / 2 };

  function reportTap(viewportX: number, viewportY: number): void {
    const { scale, ...offset } = zoom.get();
    const x = 0.5 + (viewportX - center.x - offset.x) / (planWidth * scale);
    const y = 0.5 + (viewportY - center.y - offset.y) / (planHeight * scale);
    if (x >= 0 && x <= 1 && y >= 0 && y <= 1) onTap?.({ x, y });
  }

  function scalePlan(factor: number, focalPoint: PlanPoint): void {
    'worklet';
    zoom.set(clampOffset(scaleAroundPoint(zoom.get(), factor, focalPoint, viewport), viewport, aspectRatio));
  }

  const gesture = useSimultaneousGestures(
    usePinchGesture({
      onUpdate: (event) => {
        'worklet';
        scalePlan(event.scaleChange, { x: event.focalX, y: event.focalY });
      },
    }),
    usePanGesture({
      averageTouches: true,
      onUpdate: (event) => {
        'worklet';
        const { scale, x, y } = zoom.get();
        zoom.set(clampOffset({ scale, x: x + event.changeX, y: y + event.changeY }, viewport, aspectRatio));
      },
    }),
    useTapGesture({
      maxDistance: MAX_TAP_DISTANCE,
      onActivate: (event) => {
        'worklet';
        scheduleOnRN(reportTap, event.x, event.y);
      },
    }),
  );
  const planStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: zoom.get().x }, { translateY: zoom.get().y }, { scale: zoom.get().scale }],
  }));
  const pinStyle = useAnimatedStyle(() => ({ transform: [{ scale: 1 / zoom.get().scale }] }));

  return (
    <Column fill>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="img"
          aria-label="Floor plan"
          collapsable={false}
          onLayout={({ nativeEvent: { layout } }) =>
            setViewport({ width: layout.width, height: layout.height })
          }
          style={[styles.viewport, { backgroundColor: colors.muted }]}
        >
          <Animated.View
            aria-hidden
            style={[{ width: planWidth, height: planHeight, pointerEvents: 'none' }, planStyle]}
          >
            <Image
              source={{ uri }}

              cachePolicy="none"
              allowDownscaling={false}
              onLoad={({ source }) => setAspectRatio(source.width / source.height)}
              style={StyleSheet.absoluteFill}
            />
            {point && (
              <Animated.View style={[getPinStyle(point), pinStyle]}>
                <PlanPin />
              </Animated.View>
            )}
          </Animated.View>
        </View>
      </GestureDetector>
      <View style={styles.zoomButtons}>
        <Card>
          <IconButton icon={Plus} label="Zoom in" onPress={() => scalePlan(BUTTON_ZOOM_FACTOR, center)} />
          <IconButton
            icon={Minus}
            label="Zoom out"
            onPress={() => scalePlan(1 / BUTTON_ZOOM_FACTOR, center)}
          />
        </Card>
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  zoomButtons: { position: 'absolute', right: SPACING.lg, bottom: SPACING.lg },
});
