import { isAnswered } from '@airfield/domain/forms/answers';
import type { FieldType } from '@airfield/domain/forms/schemas';
import type { ComponentType, ReactElement } from 'react';
import { FieldFrame, type FieldFrameProps } from '../../ui/form/FieldFrame.tsx';
import { Text } from '../../ui/Text.tsx';
import { ConditionInput, DropdownInput, YesNoInput } from './inputs/ChoiceInputs.tsx';
import type { InputProps } from './inputs/inputProps.ts';
import { AnnotationInput, PhotoInput } from './inputs/PhotoInputs.tsx';
import {
  DateAnswerInput,
  MapAnswerInput,
  NumberAnswerInput,
  TextAnswerInput,
} from './inputs/ValueInputs.tsx';

const INPUTS: Record<Exclude<FieldType, 'section'>, ComponentType<InputProps>> = {
  text: TextAnswerInput,
  number: NumberAnswerInput,
  yes_no: YesNoInput,
  dropdown: DropdownInput,
  searchable_dropdown: DropdownInput,
  photo: PhotoInput,
  annotation: AnnotationInput,
  line_drawing: MapAnswerInput,
  date: DateAnswerInput,
  location: MapAnswerInput,
  condition: ConditionInput,
};

type AnswerFieldProps = Omit<InputProps, 'isInvalid'> & Pick<FieldFrameProps, 'errorMessage' | 'focusRef'>;

/** The labelled input of a field of any type. */
export function AnswerField({
  field,
  answer,
  onChange,
  errorMessage,
  focusRef,
}: AnswerFieldProps): ReactElement {
  if (field.type === 'section') {
    return (
      <Text variant="heading" role="heading">
        {field.label}
      </Text>
    );
  }
  const Input = INPUTS[field.type];
  return (
    <FieldFrame
      label={field.label}
      isOptional={!field.required}
      onClear={isAnswered(answer) ? () => onChange(null) : undefined}
      errorMessage={errorMessage}
      focusRef={focusRef}
    >
      <Input field={field} answer={answer} isInvalid={errorMessage !== undefined} onChange={onChange} />
    </FieldFrame>
  );
}
