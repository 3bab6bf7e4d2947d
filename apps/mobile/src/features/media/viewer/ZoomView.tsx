import { useEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
  type PanGestureConfig,
  type PinchGestureConfig,
  type TapGestureConfig,
} from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { clampOffset, NO_ZOOM, scaleAroundPoint, type Size } from './zoom.ts';

const DOUBLE_TAP_SCALE = 2.5;
const MAX_TAP_DISTANCE = 24;

/** Each change of a gesture's config resets GestureDetector's `touchAction` prop, so the configs carry it. */
type WithTouchAction<Config> = Config & { touchAction: 'none' | 'pan-x' };

interface ZoomViewProps {
  viewport: Size;
  /** Of the content, which fits the viewport when it is not zoomed. */
  aspectRatio: number;
  /** While false, drags are left to the parent. */
  isZoomed: boolean;
  onZoomChange: (isZoomed: boolean) => void;
  children: ReactNode;
}

/** Zooms its content by pinch and double tap, and pans it while zoomed. */
export function ZoomView({
  viewport,
  aspectRatio,
  isZoomed,
  onZoomChange,
  children,
}: ZoomViewProps): ReactElement {
  const zoom = useSharedValue({ ...NO_ZOOM });

  useEffect(() => {
    if (!isZoomed) zoom.set(withTiming({ ...NO_ZOOM }));
  }, [isZoomed, zoom]);

  const touchAction = isZoomed ? 'none' : 'pan-x';
  const pinchConfig: WithTouchAction<PinchGestureConfig> = {
    touchAction,
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      'worklet';
      const scaledZoom = scaleAroundPoint(zoom.get(), scaleChange, { x: focalX, y: focalY }, viewport);
      zoom.set(clampOffset(scaledZoom, viewport, aspectRatio));
    },
    onDeactivate: () => {
      'worklet';
      scheduleOnRN(onZoomChange, zoom.get().scale > 1);
    },
  };
  const panConfig: WithTouchAction<PanGestureConfig> = {
    touchAction,
    enabled: isZoomed,
    averageTouches: true,
    onUpdate: ({ changeX, changeY }) => {
      'worklet';
      const { scale, x, y } = zoom.get();
      zoom.set(clampOffset({ scale, x: x + changeX, y: y + changeY }, viewport, aspectRatio));
    },
  };
  const doubleTapConfig: WithTouchAction<TapGestureConfig> = {
    touchAction,
    numberOfTaps: 2,
    maxDistance: MAX_TAP_DISTANCE,
    onActivate: ({ x, y }) => {
      'worklet';
      if (!isZoomed) {
        const scaledZoom = scaleAroundPoint(NO_ZOOM, DOUBLE_TAP_SCALE, { x, y }, viewport);
        zoom.set(withTiming({ ...clampOffset(scaledZoom, viewport, aspectRatio) }));
      }
      scheduleOnRN(onZoomChange, !isZoomed);
    },
  };
  const gesture = useSimultaneousGestures(
    usePinchGesture(pinchConfig),
    usePanGesture(panConfig),
    useTapGesture(doubleTapConfig),
  );

  const animatedStyle = useAnimatedStyle(() => {
    const { scale, x, y } = zoom.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={styles.viewport}>
        <Animated.View style={[styles.content, animatedStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  content: { flex: 1, pointerEvents: 'none' },
});
