import { getAnchorPosition, toLatLng, toPoint, type LatLng } from '@airfield/domain/geometry/positions';
import type { Geometry } from '@airfield/domain/geometry/schemas';
import type { Shape } from '@airfield/domain/geometry/sketch';
import MapPin from 'lucide-react-native/icons/map-pin';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactElement } from 'react';
import { PickerButton } from '../../ui/form/PickerButton.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { buildGeometryOverlays } from './buildGeometryOverlays.ts';
import { CurrentLocationButton } from './CurrentLocationButton.tsx';
import { MapThumbnail } from './MapThumbnail.tsx';
import { ShapeEditor, type ShapeEditorProps } from './ShapeEditor.tsx';
import { ShapeSummary } from './ShapeSummary.tsx';

interface MapInputProps extends Pick<ShapeEditorProps, 'layerNames'> {
  label: string;
  isInvalid?: boolean;
}

interface ShapeInputProps extends MapInputProps, Pick<ShapeEditorProps, 'types'> {
  value: Geometry | null | undefined;
  onChange: (shape: Shape) => void;
}

/** Shows a GeoJSON pin, path or zone, and opens the map to set it. */
export function ShapeInput({
  label,
  types,
  value,
  onChange,
  isInvalid,
  layerNames,
}: ShapeInputProps): ReactElement {
  const [isEditing, setIsEditing] = useState(false);
  const isPin = types[0] === 'Point';

  function saveShape(shape: Shape): void {
    setIsEditing(false);
    onChange(shape);
  }

  return (
    <Column gap="sm">
      {value ? (
        <>
          <MapThumbnail
            {...buildGeometryOverlays(value, { label })}
            focus={[value]}
            layerNames={layerNames}
            actionLabel={`${label}: Change on the map`}
            actionIcon={Pencil}
            onPress={() => setIsEditing(true)}
          />
          <ShapeSummary geometry={value} />
        </>
      ) : (
        <Row>
          <Column fill>
            <PickerButton
              label={label}
              text={null}
              placeholder={isPin ? 'Place on the map' : 'Draw on the map'}
              icon={isPin ? MapPin : Pencil}
              isInvalid={isInvalid}
              onPress={() => setIsEditing(true)}
            />
          </Column>
          {isPin && (
            <CurrentLocationButton onLocate={(coordinates) => onChange({ type: 'Point', coordinates })} />
          )}
        </Row>
      )}
      {isEditing && (
        <ShapeEditor
          title={label}
          types={types}
          initialGeometry={value ?? null}
          layerNames={layerNames}
          onSave={saveShape}
          onClose={() => setIsEditing(false)}
        />
      )}
    </Column>
  );
}

interface PinInputProps extends MapInputProps {
  value: LatLng | null | undefined;
  onChange: (pin: LatLng) => void;
}

/** A ShapeInput for a `{ lat, lng }` value. */
export function PinInput({ value, onChange, ...props }: PinInputProps): ReactElement {
  return (
    <ShapeInput
      {...props}
      types={['Point']}
      value={value && toPoint(value)}
      onChange={(shape) => onChange(toLatLng(getAnchorPosition(shape)))}
    />
  );
}
