import { MAX_ANIMAL_COUNT } from '@airfield/domain/wildlife/schemas';
import { COUNT_RANGE_LABELS } from '@airfield/domain/wildlife/strikeSchemas';
import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { ChipField, ChipGroup } from '../../../ui/form/ChipFields.tsx';
import { FieldFrame } from '../../../ui/form/FieldFrame.tsx';
import { useField } from '../../../ui/form/useField.ts';
import { Row } from '../../../ui/layout.tsx';
import { toOptions } from '../../../ui/OptionSheet.tsx';
import { Stepper } from '../../../ui/Stepper.tsx';
import type { ControlProps, EventFormValues } from './useEventForm.ts';

const COMMON_COUNT_OPTIONS = [5, 10, 25, 50].map((value) => ({ value, label: String(value) }));

/** Edits the exact count, or the FAA's range for an event that has no count. */
export function CountField({ control, label }: ControlProps & { label: string }): ReactElement {
  const { value, setValue, frameProps } = useField<EventFormValues, number | null>({
    control,
    name: 'count',
    label,
  });

  function selectCount(count: number): void {
    // The stepper shows its typed text until it loses focus.
    Keyboard.dismiss();
    setValue(count);
  }

  if (value === null)
    return (
      <ChipField
        control={control}
        name="countRange"
        label={label}
        isOptional
        options={toOptions(COUNT_RANGE_LABELS)}
      />
    );
  return (
    <FieldFrame {...frameProps}>
      <Row wrap justify="space-between">
        <Stepper
          label={label.toLowerCase()}
          value={value}
          min={1}
          max={MAX_ANIMAL_COUNT}
          onChange={setValue}
        />
        <ChipGroup
          label={label}
          role="radio"
          options={COMMON_COUNT_OPTIONS}
          selectedValues={[value]}
          onPress={selectCount}
        />
      </Row>
    </FieldFrame>
  );
}
