import { listAnswerMediaIds } from '@airfield/domain/forms/answers';
import type { Answer, Answers, FormField } from '@airfield/domain/forms/schemas';
import type { MediaFile } from '@airfield/domain/media/schemas';
import { unionBy } from 'es-toolkit/array';
import { useState, type ReactElement } from 'react';
import { useController, type Control, type FieldPath } from 'react-hook-form';
import { AnswerField } from '../forms/AnswerField.tsx';
import { AnswerFilesContext } from '../forms/answerFiles.ts';
import { useRecordFiles } from '../media/queries.ts';
import type { CustomFieldsForm, CustomFormValues } from './useCustomFields.ts';

interface CustomFieldsInputProps<Values extends CustomFormValues> {
  control: Control<Values, unknown, Values>;
  customFields: CustomFieldsForm;
}

/** The inputs of a module's custom fields. It renders nothing where the airport has defined none. */
export function CustomFieldsInput<Values extends CustomFormValues>({
  control,
  customFields,
}: CustomFieldsInputProps<Values>): ReactElement {
  const answersController = useController({ control, name: 'custom' as FieldPath<Values> });
  const filesController = useController({ control, name: 'customFiles' as FieldPath<Values> });
  const answers = answersController.field.value as Answers;
  const pickedFiles = filesController.field.value as MediaFile[];
  const attachedFiles = useRecordFiles(...(customFields.record ? [customFields.record] : []));
  // A removed field stays in a form that opened with an answer to it.
  const [initiallyAnsweredFields] = useState(() => customFields.listAnsweredFields(answers));
  const fields = unionBy(customFields.fields, initiallyAnsweredFields, ({ key }) => key);
  const errors = customFields.findErrors(answers);
  const firstInvalidField = fields.find(({ key }) => key in errors);

  function changeAnswer({ key }: FormField, answer: Answer | null, newFiles: MediaFile[] = []): void {
    const { [key]: previousAnswer, ...otherAnswers } = answers;
    const newAnswers = answer === null ? otherAnswers : { ...answers, [key]: answer };
    const mediaIds = fields.flatMap((field) => listAnswerMediaIds(field, newAnswers[field.key]));
    // `onChange` would read answers that have the key "target" as an event.
    answersController.field.onChange({ target: { value: newAnswers } });
    filesController.field.onChange([...pickedFiles, ...newFiles].filter(({ id }) => mediaIds.includes(id)));
  }

  return (
    <AnswerFilesContext value={[...attachedFiles, ...pickedFiles]}>
      {fields.map((field) => (
        <AnswerField
          key={field.key}
          field={field}
          answer={answers[field.key] ?? null}
          onChange={(answer, newFiles) => changeAnswer(field, answer, newFiles)}
          errorMessage={answersController.fieldState.invalid ? errors[field.key] : undefined}
          focusRef={field === firstInvalidField ? answersController.field.ref : undefined}
        />
      ))}
    </AnswerFilesContext>
  );
}
