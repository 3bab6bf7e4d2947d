import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Polygon } from 'react-native-svg';
import { DARK_COLORS, SIGN_COLORS } from '../../ui/theme.ts';

const VANISHING_POINT = { x: 300, y: 24 };
const THRESHOLD = { y: 196, halfWidth: 74 };
/** Perspective scales of evenly spaced light stations; 1 is at the threshold. */
const STATION_SCALES = Array.from({ length: 12 }, (_, index) => 1 / (1.2 + index * 0.3));
const THRESHOLD_OFFSETS = [-1, -0.75, -0.5, -0.25, 0, 0.25, 0.5, 0.75, 1];

/** `offset` runs from -1 at the left edge to 1 at the right edge. */
function projectPoint(offset: number, scale: number): { cx: number; cy: number } {
  return {
    cx: VANISHING_POINT.x + offset * THRESHOLD.halfWidth * scale,
    cy: VANISHING_POINT.y + (THRESHOLD.y - VANISHING_POINT.y) * scale,
  };
}

const RUNWAY_CORNERS = [
  projectPoint(-1, 1.3),
  projectPoint(-1, 0.2),
  projectPoint(1, 0.2),
  projectPoint(1, 1.3),
];

/** A lit runway seen on approach. It fills its parent, anchored at the bottom right. */
export function RunwayIllustration(): ReactElement {
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="0 0 390 220" preserveAspectRatio="xMaxYMax meet">
        <Polygon
          points={RUNWAY_CORNERS.map(({ cx, cy }) => `${cx},${cy}`).join(' ')}
          fill={DARK_COLORS.primaryTint}
        />
        {STATION_SCALES.map((scale) => (
          <Fragment key={scale}>
            <Circle {...projectPoint(-1, scale)} r={3.6 * scale} fill={SIGN_COLORS.yellow} />
            <Circle {...projectPoint(0, scale)} r={2.6 * scale} fill={SIGN_COLORS.white} />
            <Circle {...projectPoint(1, scale)} r={3.6 * scale} fill={SIGN_COLORS.yellow} />
          </Fragment>
        ))}
        {THRESHOLD_OFFSETS.map((offset) => (
          <Circle key={offset} {...projectPoint(offset, 1)} r={3.4} fill={DARK_COLORS.success} />
        ))}
      </Svg>
    </View>
  );
}
