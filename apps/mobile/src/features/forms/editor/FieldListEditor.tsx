import { formFieldSchema, type FormField } from '@airfield/domain/forms/schemas';
import Plus from 'lucide-react-native/icons/plus';
import { useCallback, useState, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Button, ButtonRow } from '../../../ui/Button.tsx';
import { FieldFrame } from '../../../ui/form/FieldFrame.tsx';
import { useField, type FieldProps } from '../../../ui/form/useField.ts';
import { Column } from '../../../ui/layout.tsx';
import { DraggableFieldList, type FieldMove } from './DraggableFieldList.tsx';
import { FieldSheet } from './FieldSheet.tsx';
import { PreviewButton } from './PreviewButton.tsx';

/** Removes the field at `fromIndex`, if there is one, and inserts `field` at `toIndex`. */
function moveField(
  fields: FormField[],
  { fromIndex, toIndex }: FieldMove,
  field = fields[fromIndex],
): FormField[] {
  const newFields = fields.filter((_field, index) => index !== fromIndex);
  if (field) newFields.splice(toIndex, 0, field);
  return newFields;
}

/** Returns the index after the last field of the section whose heading is at `headingIndex`. */
function getSectionEndIndex(fields: FormField[], headingIndex: number): number {
  const nextHeadingIndex = fields.findIndex(({ type }, index) => index > headingIndex && type === 'section');
  return nextHeadingIndex === -1 ? fields.length : nextHeadingIndex;
}

function describeFirstInvalidField(fields: FormField[]): string | undefined {
  for (const [index, field] of fields.entries()) {
    const issue = formFieldSchema.safeParse(field).error?.issues[0];
    if (issue) return `${field.label || `Field ${index + 1}`}: ${issue.message}`;
  }
  return undefined;
}

/** Edits a form's ordered list of field definitions. */
export function FieldListEditor<Values extends FieldValues>(props: FieldProps<Values>): ReactElement {
  const { value: fields, setValue, isInvalid, frameProps } = useField<Values, FormField[]>(props);
  // A `fromIndex` past the last field adds one.
  const [edit, setEdit] = useState<FieldMove | null>(null);
  const editField = useCallback((index: number) => setEdit({ fromIndex: index, toIndex: index }), []);
  const addToSection = useCallback(
    (headingIndex: number) =>
      setEdit({ fromIndex: fields.length, toIndex: getSectionEndIndex(fields, headingIndex) }),
    [fields],
  );

  function finishEditing(newFields: FormField[]): void {
    setEdit(null);
    setValue(newFields);
  }

  return (
    <Column gap="md">
      {/* The hint and the error go above the list, which can be several screens long. */}
      <FieldFrame
        {...frameProps}
        errorMessage={isInvalid ? (describeFirstInvalidField(fields) ?? frameProps.errorMessage) : undefined}
      />
      {fields.length > 0 && (
        <DraggableFieldList
          fields={fields}
          onPress={editField}
          onAddToSection={addToSection}
          onMove={(move) => setValue(moveField(fields, move))}
        />
      )}
      <ButtonRow>
        {fields.length > 0 && <PreviewButton fields={fields} />}
        <Button label="Add field" icon={Plus} variant="tinted" onPress={() => editField(fields.length)} />
      </ButtonRow>
      {edit && (
        <FieldSheet
          initialField={fields[edit.fromIndex]}
          initialIndex={edit.toIndex}
          maxIndex={Math.max(edit.fromIndex, fields.length - 1)}
          onSave={(field, toIndex) =>
            finishEditing(moveField(fields, { fromIndex: edit.fromIndex, toIndex }, field))
          }
          onRemove={() => finishEditing(fields.filter((_field, index) => index !== edit.fromIndex))}
          onClose={() => setEdit(null)}
        />
      )}
    </Column>
  );
}
