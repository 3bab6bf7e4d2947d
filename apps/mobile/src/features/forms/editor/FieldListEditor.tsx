import { formFieldSchema, type FormField } from '@airfield/domain/forms/schemas';
import Plus from 'lucide-react-native/icons/plus';
import { useCallback, useState, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { Button, ButtonRow } from '../../../ui/Button.tsx';
import { Card } from '../../../ui/Card.tsx';
import { FieldFrame } from '../../../ui/form/FieldFrame.tsx';
import { useField, type FieldProps } from '../../../ui/form/useField.ts';
import { DraggableFieldRow, type FieldMove } from './DraggableFieldRow.tsx';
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

function getRowOffset(index: number, { fromIndex, toIndex }: FieldMove): number {
  if (index > fromIndex && index <= toIndex) return -1;
  return index < fromIndex && index >= toIndex ? 1 : 0;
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
  const [activeMove, setActiveMove] = useState<FieldMove | null>(null);
  // An index past the last field adds one.
  const [editedIndex, setEditedIndex] = useState<number | null>(null);
  const dropField = useCallback((move: FieldMove) => setValue(moveField(fields, move)), [fields, setValue]);

  function finishEditing(newFields: FormField[]): void {
    setEditedIndex(null);
    setValue(newFields);
  }

  return (
    <>
      <FieldFrame
        {...frameProps}
        errorMessage={isInvalid ? (describeFirstInvalidField(fields) ?? frameProps.errorMessage) : undefined}
      >
        <ButtonRow>
          <PreviewButton fields={fields} />
          <Button
            label="Add field"
            icon={Plus}
            variant="tinted"
            onPress={() => setEditedIndex(fields.length)}
          />
        </ButtonRow>
      </FieldFrame>
      {fields.length > 0 && (
        <Card>
          <View>
            {fields.map((field, index) => (
              <DraggableFieldRow
                key={field.key}
                field={field}
                index={index}
                rowCount={fields.length}
                rowOffset={activeMove ? getRowOffset(index, activeMove) : 0}
                onPress={setEditedIndex}
                onDrag={setActiveMove}
                onDrop={dropField}
              />
            ))}
          </View>
        </Card>
      )}
      {editedIndex !== null && (
        <FieldSheet
          initialField={fields[editedIndex]}
          initialIndex={editedIndex}
          maxIndex={Math.max(editedIndex, fields.length - 1)}
          onSave={(field, toIndex) =>
            finishEditing(moveField(fields, { fromIndex: editedIndex, toIndex }, field))
          }
          onRemove={() => finishEditing(fields.filter((_field, index) => index !== editedIndex))}
          onClose={() => setEditedIndex(null)}
        />
      )}
    </>
  );
}
