import { getLayerKind } from '@airfield/domain/assets/layers';
import { getAirportDate, toInstant } from '@airfield/domain/time/airportTime';
import { uniq } from 'es-toolkit/array';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useState, type ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useServices } from '../../../platform/services.ts';
import { useAirportClock } from '../../../sync/airportContext.ts';
import { Button, ButtonRow } from '../../../ui/Button.tsx';
import { ChipGroup } from '../../../ui/form/ChipFields.tsx';
import { InstantField } from '../../../ui/form/DateFields.tsx';
import { DateTimeInput } from '../../../ui/form/DateTimeInput.tsx';
import { FieldFrame } from '../../../ui/form/FieldFrame.tsx';
import { TextField } from '../../../ui/form/TextField.tsx';
import { useField } from '../../../ui/form/useField.ts';
import { Column } from '../../../ui/layout.tsx';
import { NumberInput } from '../../../ui/NumberInput.tsx';
import { SegmentedControl } from '../../../ui/SegmentedControl.tsx';
import { showToast } from '../../../ui/toast.ts';
import { useAssetLayers } from '../../assets/catalog.ts';
import { LOCATION_FAILURE_TITLES } from '../../map/MapControls.tsx';
import { ShapeField } from '../../map/MapFields.tsx';
import type { EventFormControl, EventFormValues } from './useEventForm.ts';

const COUNT_OPTIONS = [1, 5, 10, 25, 50].map((value) => ({ value, label: String(value) }));
const RUNWAY_END_PATTERN = /\b\d{1,2}[LCR]?\b/g;

export interface ControlProps {
  control: EventFormControl;
}

export function CountField({ control, label }: ControlProps & { label: string }): ReactElement {
  const { value, setValue, isInvalid, frameProps } = useField<EventFormValues, number | null>({
    control,
    name: 'count',
    label,
  });
  return (
    <FieldFrame {...frameProps}>
      <SegmentedControl label="Common counts" options={COUNT_OPTIONS} value={value} onChange={setValue} />
      <NumberInput label={label} kind="integer" value={value} onChange={setValue} isInvalid={isInvalid} />
    </FieldFrame>
  );
}

/** Edits the date and time, or only the date while the time is not known. */
export function OccurrenceField({ control }: ControlProps): ReactElement {
  const clock = useAirportClock();
  const isTimeKnown = useWatch({ control, name: 'isTimeKnown' });
  return isTimeKnown ? (
    <InstantField control={control} name="occurredAt" label="When" clock={clock} />
  ) : (
    <OccurrenceDateField control={control} timezone={clock.timezone} />
  );
}

function OccurrenceDateField({ control, timezone }: ControlProps & { timezone: string }): ReactElement {
  const { value, setValue, isInvalid, frameProps } = useField<EventFormValues, string>({
    control,
    name: 'occurredAt',
    label: 'When',
  });
  const date = getAirportDate(value, timezone);
  return (
    <FieldFrame {...frameProps}>
      <DateTimeInput
        label="When date"
        mode="date"
        value={date}
        initialValue={date}
        isInvalid={isInvalid}
        onChange={(newDate) => setValue(toInstant(newDate, '00:00', timezone))}
      />
    </FieldFrame>
  );
}

export function LocationField({ control }: ControlProps): ReactElement {
  const { getCurrentPosition } = useServices();
  const { field } = useController({ control, name: 'geometry' });
  const [isLocating, setIsLocating] = useState(false);

  async function placePinAtUser(): Promise<void> {
    setIsLocating(true);
    const result = await getCurrentPosition();
    setIsLocating(false);
    if (typeof result === 'string')
      showToast({
        tone: 'warning',
        title: LOCATION_FAILURE_TITLES[result],
        body: 'Place the pin on the map instead.',
      });
    else field.onChange({ type: 'Point', coordinates: result });
  }

  return (
    <Column gap="sm">
      <ShapeField
        control={control}
        name="geometry"
        label="Location"
        isOptional
        types={['Point', 'LineString', 'Polygon']}
      />
      {!field.value && (
        <ButtonRow>
          <Button
            label="Use my location"
            icon={LocateFixed}
            variant="tinted"
            isBusy={isLocating}
            onPress={() => void placePinAtUser()}
          />
        </ButtonRow>
      )}
    </Column>
  );
}

/** Offers the ends of the airport's mapped runways, and takes any other text. */
export function RunwayField({ control }: ControlProps): ReactElement {
  const { field } = useController({ control, name: 'runway' });
  const runwayEnds = useAssetLayers()
    .filter((layer) => getLayerKind(layer.name) === 'runway')
    .flatMap((layer) => layer.assets)
    .flatMap((runway) => runway.name.match(RUNWAY_END_PATTERN) ?? []);

  return (
    <Column gap="sm">
      <TextField
        control={control}
        name="runway"
        label="Runway"
        isOptional
        autoCapitalize="characters"
        autoCorrect={false}
      />
      {runwayEnds.length > 0 && (
        <ChipGroup
          label="Runway"
          role="radio"
          options={uniq(runwayEnds)
            .sort((first, second) => parseInt(first) - parseInt(second) || first.localeCompare(second))
            .map((value) => ({ value, label: value }))}
          selectedValues={[field.value]}
          onPress={field.onChange}
        />
      )}
    </Column>
  );
}
