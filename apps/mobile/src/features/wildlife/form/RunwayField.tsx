import { sortBy, uniq } from 'es-toolkit/array';
import type { ReactElement } from 'react';
import { ChipGroup } from '../../../ui/form/ChipFields.tsx';
import { FieldFrame } from '../../../ui/form/FieldFrame.tsx';
import { useField } from '../../../ui/form/useField.ts';
import { TextInput } from '../../../ui/TextInput.tsx';
import { useRunways } from '../../assets/useRunways.ts';
import type { ControlProps, EventFormValues } from './useEventForm.ts';

const RUNWAY_END_PATTERN = /\b\d{1,2}[LCR]?\b/g;
const LABEL = 'Runway';

/** Offers the ends of the airport's mapped runways, and takes any other text. */
export function RunwayField({ control }: ControlProps): ReactElement {
  const { value, setValue, isInvalid, frameProps } = useField<EventFormValues, string>({
    control,
    name: 'runway',
    label: LABEL,
    isOptional: true,
  });
  const runwayEnds = uniq(useRunways().flatMap((runway) => runway.name.match(RUNWAY_END_PATTERN) ?? []));
  const options = sortBy(
    runwayEnds.map((end) => ({ value: end, label: end })),
    [({ label }) => parseInt(label), 'label'],
  );

  return (
    <FieldFrame {...frameProps}>
      <TextInput
        aria-label={LABEL}
        placeholder={options.length > 0 ? 'Type it, or choose below' : 'Such as 28R'}
        value={value}
        onChangeText={setValue}
        autoCapitalize="characters"
        autoCorrect={false}
        isInvalid={isInvalid}
      />
      {options.length > 0 && (
        <ChipGroup
          label={LABEL}
          role="radio"
          options={options}
          selectedValues={[value]}
          onPress={(end) => setValue(end === value ? '' : end)}
        />
      )}
    </FieldFrame>
  );
}
