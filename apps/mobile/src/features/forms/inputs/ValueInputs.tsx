import type { Shape } from '@airfield/domain/geometry/sketch';
import { MAX_TEXT_LENGTH } from '@airfield/domain/records/schemas';
import type { ReactElement } from 'react';
import { useAirportDate } from '../../../sync/useAirportDate.ts';
import { DateTimeInput } from '../../../ui/form/DateTimeInput.tsx';
import { NumberInput } from '../../../ui/NumberInput.tsx';
import { TextInput } from '../../../ui/TextInput.tsx';
import { TOUCH_TARGET_SIZE } from '../../../ui/theme.ts';
import { ShapeInput } from '../../map/ShapeInput.tsx';
import type { InputProps } from './inputProps.ts';

export function TextAnswerInput({ field, answer, isInvalid, onChange }: InputProps): ReactElement {
  return (
    <TextInput
      aria-label={field.label}
      value={(answer as string | null) ?? ''}
      onChangeText={(text) => onChange(text)}
      isInvalid={isInvalid}
      maxLength={MAX_TEXT_LENGTH}
      multiline
      style={{ minHeight: TOUCH_TARGET_SIZE }}
    />
  );
}

export function NumberAnswerInput({ field, answer, ...props }: InputProps): ReactElement {
  return <NumberInput {...props} label={field.label} kind="signed" value={answer as number | null} />;
}

export function DateAnswerInput({ field, answer, ...props }: InputProps): ReactElement {
  const today = useAirportDate();
  return (
    <DateTimeInput
      {...props}
      label={field.label}
      mode="date"
      value={answer as string | null}
      initialValue={today}
    />
  );
}

export function MapAnswerInput({ field, answer, ...props }: InputProps): ReactElement {
  return (
    <ShapeInput
      {...props}
      label={field.label}
      types={field.type === 'location' ? ['Point'] : ['LineString', 'Polygon']}
      value={answer as Shape | null}
    />
  );
}
