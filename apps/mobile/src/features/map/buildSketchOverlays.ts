import type { Position } from '@airfield/domain/geometry/schemas';
import { buildShape, listMidpoints, type Sketch } from '@airfield/domain/geometry/sketch';
import Move from 'lucide-react-native/icons/move';
import { buildGeometryOverlays } from './buildGeometryOverlays.ts';
import type { MapMarker, MapOverlays, MapShape } from './overlays.ts';

function buildHandle(coordinates: Position): MapShape {
  return { geometry: { type: 'Point', coordinates }, tone: 'primary' };
}

function buildSelectionMarker(position: Position): MapMarker {
  return {
    id: 'selectedVertex',
    position,
    icon: Move,
    tone: 'warning',
    label: 'Selected point',
    isSelected: true,
  };
}

/** Shows a pin, or an outline with a handle at each vertex and a smaller one between each two. */
export function buildSketchOverlays(sketch: Sketch): MapOverlays {
  const outline = buildShape(sketch) ?? buildShape({ ...sketch, type: 'LineString' });
  if (outline?.type === 'Point') return buildGeometryOverlays(outline, { label: 'Pin' });

  const handles = [
    ...listMidpoints(sketch).map((midpoint) => ({ ...buildHandle(midpoint), isMinor: true })),
    ...sketch.vertices.map(buildHandle),
  ];
  return {
    shapes: outline ? [{ geometry: outline, tone: 'primary' }, ...handles] : handles,
    markers: sketch.vertices
      .filter((_vertex, index) => index === sketch.selectedIndex)
      .map(buildSelectionMarker),
  };
}
