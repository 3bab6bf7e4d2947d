import type { Geometry, Position } from '@airfield/domain/geometry/schemas';
import {
  applyTap,
  buildShape,
  createSketch,
  isSelfIntersecting,
  listMidpoints,
  removeSelectedVertex,
  type Shape,
  type ShapeType,
  type Sketch,
} from '@airfield/domain/geometry/sketch';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState, type ReactElement } from 'react';
import { BottomBar } from '../../ui/BottomBar.tsx';
import { Button } from '../../ui/Button.tsx';
import { ConfirmSheet } from '../../ui/ConfirmSheet.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { ModalScreen } from '../../ui/ModalScreen.tsx';
import { Toolbar } from '../../ui/Screen.tsx';
import { SegmentedControl } from '../../ui/SegmentedControl.tsx';
import { Text } from '../../ui/Text.tsx';
import { TextButton } from '../../ui/TextButton.tsx';
import { SPACING, useColors } from '../../ui/theme.ts';
import { AirfieldMap } from './AirfieldMap.tsx';
import { buildGeometryOverlays } from './buildGeometryOverlays.ts';
import type { MapOverlays, MapShape } from './overlays.ts';
import { ShapeSummary } from './ShapeSummary.tsx';

const SHAPE_LABELS: Record<ShapeType, string> = { Point: 'Pin', LineString: 'Path', Polygon: 'Zone' };
const START_HINTS: Record<ShapeType, string> = {
  Point: 'Tap the map to place the pin.',
  LineString: 'Tap the map at each point of the path.',
  Polygon: 'Tap the map at each corner of the zone.',
};
/** Fits the summary and two lines of hint, so that the map keeps its size during drawing. */
const STATUS_HEIGHT = 88;

export interface ShapeEditorProps {
  title: string;
  /** The shapes that the user can choose among. The first is the default. */
  types: readonly [ShapeType, ...ShapeType[]];
  initialGeometry: Geometry | null;
  layerNames?: string[];
  onSave: (shape: Shape) => void;
  onClose: () => void;
}

function getHint(sketch: Sketch): string {
  if (sketch.selectedIndex !== null) return 'Tap where this point belongs.';
  if (!buildShape(sketch)) return START_HINTS[sketch.type];
  return sketch.type === 'Point'
    ? 'Tap elsewhere to move the pin.'
    : 'Tap the map to add a point, or tap a point to move it.';
}

function buildSketchOverlays(sketch: Sketch): MapOverlays {
  const outline = buildShape(sketch) ?? buildShape({ ...sketch, type: 'LineString' });
  if (outline?.type === 'Point') return buildGeometryOverlays(outline, { label: 'Pin' });

  const buildHandle = (coordinates: Position, style: Partial<MapShape>): MapShape => ({
    geometry: { type: 'Point', coordinates },
    tone: 'primary',
    ...style,
  });
  const handles = [
    ...listMidpoints(sketch).map((midpoint) => buildHandle(midpoint, { isMinor: true })),
    ...sketch.vertices.map((vertex, index) =>
      buildHandle(vertex, index === sketch.selectedIndex ? { tone: 'danger' } : {}),
    ),
  ];
  return { shapes: outline ? [{ geometry: outline, tone: 'primary' }, ...handles] : handles };
}

/** A full-screen map for placing a pin, or drawing and editing a path or zone. */
export function ShapeEditor({
  title,
  types,
  initialGeometry,
  layerNames,
  onSave,
  onClose,
}: ShapeEditorProps): ReactElement {
  const colors = useColors();
  const [edits, setEdits] = useState<Sketch[]>([]);
  const [isConfirmingClose, setIsConfirmingClose] = useState(false);
  const sketch = edits.at(-1) ?? createSketch(initialGeometry, types[0]);
  const isCrossed = isSelfIntersecting(sketch);
  const shape = isCrossed ? null : buildShape(sketch);
  const hasUnsavedDrawing = edits.length > 0 && sketch.vertices.length > 1;

  function addEdit(newSketch: Sketch): void {
    setEdits((previousEdits) => [...previousEdits, newSketch]);
  }

  const discardSheet = isConfirmingClose && (
    <ConfirmSheet
      title="Discard this drawing?"
      message="The changes that you made on the map are not kept."
      confirmLabel="Discard"
      onConfirm={onClose}
      onClose={() => setIsConfirmingClose(false)}
    />
  );

  return (
    <ModalScreen
      title={title}
      sheet={discardSheet}
      // Android's back button also calls this while the sheet is open.
      onClose={hasUnsavedDrawing ? () => setIsConfirmingClose(!isConfirmingClose) : onClose}
    >
      {types.length > 1 && (
        <Toolbar>
          <SegmentedControl
            label="Shape"
            options={types.map((type) => ({ value: type, label: SHAPE_LABELS[type] }))}
            value={sketch.type}
            onChange={(type) => type !== sketch.type && addEdit(createSketch(null, type))}
          />
        </Toolbar>
      )}
      <AirfieldMap
        {...buildSketchOverlays(sketch)}
        layerNames={layerNames}
        focus={initialGeometry ? [initialGeometry] : []}
        locationFallbackHint="Tap the map to mark the spot by hand."
        onPress={(position, zoom) => addEdit(applyTap(sketch, position, zoom))}
        onLocate={(position) => sketch.type === 'Point' && addEdit({ ...sketch, vertices: [position] })}
      />
      <Column
        aria-live="polite"
        gap="xs"
        padding="md"
        justify="center"
        style={{ minHeight: STATUS_HEIGHT, paddingHorizontal: SPACING.lg, backgroundColor: colors.surface }}
      >
        {shape && <ShapeSummary geometry={shape} />}
        {isCrossed && (
          <Text variant="label" color="danger">
            The outline crosses itself.
          </Text>
        )}
        <Row justify="space-between">
          <Text variant="caption">{getHint(sketch)}</Text>
          {sketch.selectedIndex !== null && (
            <TextButton label="Remove point" onPress={() => addEdit(removeSelectedVertex(sketch))} />
          )}
        </Row>
      </Column>
      <BottomBar>
        <Button
          label="Undo"
          icon={Undo2}
          variant="muted"
          isDisabled={edits.length === 0}
          onPress={() => setEdits(edits.slice(0, -1))}
        />
        <Button
          label={`Use this ${SHAPE_LABELS[sketch.type].toLowerCase()}`}
          isDisabled={!shape}
          onPress={() => shape && onSave(shape)}
        />
      </BottomBar>
    </ModalScreen>
  );
}
