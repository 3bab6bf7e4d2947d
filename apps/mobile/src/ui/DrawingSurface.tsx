import { clamp, round } from 'es-toolkit/math';
import { useRef, type ReactElement } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';

/** Each coordinate is from 0 to 1, from the top left of the surface. */
export type SurfacePoint = [x: number, y: number];

interface DrawingSurfaceProps {
  label: string;
  /** The size of the parent. */
  size: { width: number; height: number };
  isDisabled?: boolean;
  onStrokeStart: (point: SurfacePoint) => void;
  onStrokeMove: (point: SurfacePoint) => void;
  onStrokeEnd?: () => void;
}

function toRatio(offset: number, length: number): number {
  return round(clamp(offset / length, 0, 1), 3);
}

/** A transparent layer that covers its parent and reports the strokes of a finger. */
export function DrawingSurface({
  label,
  size,
  isDisabled,
  onStrokeStart,
  onStrokeMove,
  onStrokeEnd,
}: DrawingSurfaceProps): ReactElement {
  const originRef = useRef({ x: 0, y: 0 });

  // On Android, `locationX` and `locationY` are relative to whichever view is under the finger, so they jump
  // when a stroke leaves the surface. Page coordinates do not.
  function getPoint({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): SurfacePoint {
    const { x, y } = originRef.current;
    return [toRatio(pageX - x, size.width), toRatio(pageY - y, size.height)];
  }

  function startStroke(event: GestureResponderEvent): void {
    const { pageX, pageY, locationX, locationY } = event.nativeEvent;
    originRef.current = { x: pageX - locationX, y: pageY - locationY };
    onStrokeStart(getPoint(event));
  }

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      onStartShouldSetResponder={() => !isDisabled}
      onResponderTerminationRequest={() => false}
      onResponderGrant={startStroke}
      onResponderMove={(event) => onStrokeMove(getPoint(event))}
      onResponderRelease={onStrokeEnd}
      onResponderTerminate={onStrokeEnd}
      style={StyleSheet.absoluteFill}
    />
  );
}
