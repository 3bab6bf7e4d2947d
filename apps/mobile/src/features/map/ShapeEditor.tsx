import type { Geometry, Position } from '@airfield/domain/geometry/schemas';
import {
  applyTap,
  buildShape,
  createSketch,
  isSelfIntersecting,
  removeSelectedVertex,
  type Shape,
  type ShapeType,
  type Sketch,
} from '@airfield/domain/geometry/sketch';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useRef, useState, type ReactElement } from 'react';
import { BottomBar } from '../../ui/BottomBar.tsx';
import { Button } from '../../ui/Button.tsx';
import { ConfirmSheet } from '../../ui/ConfirmSheet.tsx';
import { ModalScreen } from '../../ui/ModalScreen.tsx';
import { Toolbar } from '../../ui/Screen.tsx';
import { SegmentedControl } from '../../ui/SegmentedControl.tsx';
import { AirfieldMap, type AirfieldMapHandle } from './AirfieldMap.tsx';
import { buildSketchOverlays } from './buildSketchOverlays.ts';
import { SketchStatus } from './SketchStatus.tsx';

const SHAPE_LABELS: Record<ShapeType, string> = { Point: 'Pin', LineString: 'Path', Polygon: 'Zone' };
/** A fingertip covers several taxiways below this zoom, so the map zooms in on a pin that is placed there. */
const MIN_PRECISE_ZOOM = 14;

export interface ShapeEditorProps {
  title: string;
  /** The shapes that the user can choose among. The first is the default. */
  types: readonly [ShapeType, ...ShapeType[]];
  initialGeometry: Geometry | null;
  layerNames?: string[];
  onSave: (shape: Shape) => void;
  onClose: () => void;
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
  const mapRef = useRef<AirfieldMapHandle>(null);
  const [edits, setEdits] = useState<Sketch[]>([]);
  const [isConfirmingClose, setIsConfirmingClose] = useState(false);
  const sketch = edits.at(-1) ?? createSketch(initialGeometry, types[0]);
  const shape = isSelfIntersecting(sketch) ? null : buildShape(sketch);
  const hasUnsavedDrawing = edits.length > 0 && sketch.vertices.length > 1;

  function addEdit(newSketch: Sketch): void {
    setEdits((previousEdits) => [...previousEdits, newSketch]);
  }

  function handleMapPress(position: Position, zoom: number): void {
    addEdit(applyTap(sketch, position, zoom));
    if (sketch.type === 'Point' && zoom < MIN_PRECISE_ZOOM)
      mapRef.current?.showGeometries([{ type: 'Point', coordinates: position }]);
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
        ref={mapRef}
        {...buildSketchOverlays(sketch)}
        layerNames={layerNames}
        focus={initialGeometry ? [initialGeometry] : []}
        locationFallbackHint="Tap the map to mark the spot by hand."
        onPress={handleMapPress}
        onLocate={(position) => sketch.type === 'Point' && addEdit({ ...sketch, vertices: [position] })}
      />
      <SketchStatus sketch={sketch} onRemoveVertex={() => addEdit(removeSelectedVertex(sketch))} />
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
