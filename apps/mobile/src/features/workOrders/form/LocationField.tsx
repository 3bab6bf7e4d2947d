import type { LatLng } from '@airfield/domain/geometry/positions';
import type { TerminalPin } from '@airfield/domain/terminalMaps/schemas';
import Building from 'lucide-react-native/icons/building';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { FieldFrame } from '../../../ui/form/FieldFrame.tsx';
import { PickerButton } from '../../../ui/form/PickerButton.tsx';
import { PinInput } from '../../map/ShapeInput.tsx';
import { FloorPlanThumbnail } from '../../terminalMaps/FloorPlanThumbnail.tsx';
import { useTerminalMaps } from '../../terminalMaps/queries.ts';
import { TerminalPinEditor } from '../../terminalMaps/TerminalPinEditor.tsx';
import type { WorkOrderFieldProps } from './workOrderFormSchema.ts';

/** One pin, on the airfield or on a terminal map. */
export function LocationField({ control }: WorkOrderFieldProps): ReactElement {
  const { field: mapPoint } = useController({ control, name: 'mapPoint' });
  const { field: terminalPin } = useController({ control, name: 'terminalPin' });
  const { data: terminalMaps = [] } = useTerminalMaps();
  const [isEditorOpen, setIsEditorOpen] = useState(false);
  const pinnedMap = terminalMaps.find(({ id }) => id === terminalPin.value?.terminalMapId);

  function setLocation(newMapPoint: LatLng | null, newTerminalPin: TerminalPin | null): void {
    mapPoint.onChange(newMapPoint);
    terminalPin.onChange(newTerminalPin);
  }

  return (
    <FieldFrame
      label="Location"
      isOptional
      onClear={(mapPoint.value ?? terminalPin.value) ? () => setLocation(null, null) : undefined}
    >
      {pinnedMap && terminalPin.value ? (
        <FloorPlanThumbnail terminalMap={pinnedMap} point={terminalPin.value} />
      ) : (
        <PinInput label="Location" value={mapPoint.value} onChange={(point) => setLocation(point, null)} />
      )}
      {terminalMaps.length > 0 && (
        <PickerButton
          label="Terminal map"
          text={pinnedMap?.name}
          placeholder="Place on a terminal map"
          icon={pinnedMap ? Pencil : Building}
          onPress={() => setIsEditorOpen(true)}
        />
      )}
      {isEditorOpen && (
        <TerminalPinEditor
          initialPin={terminalPin.value}
          onSave={(pin) => setLocation(null, pin)}
          onClose={() => setIsEditorOpen(false)}
        />
      )}
    </FieldFrame>
  );
}
