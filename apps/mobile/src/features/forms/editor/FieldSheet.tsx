import {
  FIELD_TYPE_LABELS,
  formFieldSchema,
  hasOptions,
  type FormField,
} from '@airfield/domain/forms/schemas';
import { MAX_TITLE_LENGTH } from '@airfield/domain/records/schemas';
import { useState, type ReactElement } from 'react';
import { useServices } from '../../../platform/services.ts';
import { Button } from '../../../ui/Button.tsx';
import { Card } from '../../../ui/Card.tsx';
import { FieldFrame } from '../../../ui/form/FieldFrame.tsx';
import { IconTile } from '../../../ui/IconTile.tsx';
import { Row } from '../../../ui/layout.tsx';
import { ListRow } from '../../../ui/ListRow.tsx';
import { toOptions } from '../../../ui/OptionSheet.tsx';
import { Sheet } from '../../../ui/Sheet.tsx';
import { Stepper } from '../../../ui/Stepper.tsx';
import { SwitchRow } from '../../../ui/SwitchRow.tsx';
import { addTag, TagInput } from '../../../ui/TagInput.tsx';
import { Text } from '../../../ui/Text.tsx';
import { TextInput } from '../../../ui/TextInput.tsx';
import { FIELD_TYPES } from './fieldTypes.ts';

interface FieldSheetProps {
  /** Without a field, the sheet first asks for the type of a new one. */
  initialField: FormField | undefined;
  initialIndex: number;
  maxIndex: number;
  onSave: (field: FormField, index: number) => void;
  onRemove: () => void;
  onClose: () => void;
}

export function FieldSheet({
  initialField,
  initialIndex,
  maxIndex,
  onSave,
  onRemove,
  onClose,
}: FieldSheetProps): ReactElement {
  const { createId } = useServices();
  const [field, setField] = useState(initialField);
  const [index, setIndex] = useState(initialIndex);
  const [optionText, setOptionText] = useState('');
  const [showsErrors, setShowsErrors] = useState(false);

  if (!field) {
    return (
      <Sheet title="Add a field" onClose={onClose}>
        <Card>
          {toOptions(FIELD_TYPE_LABELS).map(({ value: type, label }) => (
            <ListRow
              key={type}
              title={label}
              subtitle={FIELD_TYPES[type].description}
              leading={<IconTile icon={FIELD_TYPES[type].icon} />}
              onPress={() => setField({ key: createId(), type, label: '', required: type === 'condition' })}
            />
          ))}
        </Card>
      </Sheet>
    );
  }

  const editedField = hasOptions(field.type)
    ? { ...field, options: addTag(field.options ?? [], optionText) }
    : field;
  const issues = formFieldSchema.safeParse(editedField).error?.issues ?? [];
  const findError = (name: keyof FormField): string | undefined =>
    showsErrors ? issues.find(({ path }) => path[0] === name)?.message : undefined;
  const saveField = (): void => onSave(editedField, index);
  const hasInput = editedField.label.trim() !== '' || Boolean(editedField.options?.length);

  const footer = (
    <>
      {initialField && <Button label="Remove" variant="danger" onPress={onRemove} />}
      <Button label="Done" onPress={issues.length === 0 ? saveField : () => setShowsErrors(true)} />
    </>
  );

  return (
    <Sheet title={FIELD_TYPE_LABELS[field.type]} onClose={hasInput ? saveField : onClose} footer={footer}>
      <FieldFrame label="Label" errorMessage={findError('label')}>
        <TextInput
          aria-label="Label"
          placeholder={field.type === 'section' ? 'Such as Pavement' : 'What to check or ask'}
          value={field.label}
          onChangeText={(label) => setField({ ...field, label })}
          isInvalid={findError('label') !== undefined}
          maxLength={MAX_TITLE_LENGTH}
          autoFocus={!initialField}
        />
      </FieldFrame>
      {hasOptions(field.type) && (
        <FieldFrame label="Options" errorMessage={findError('options')}>
          <TagInput
            label="Option"
            placeholder="Type an option"
            values={field.options ?? []}
            onChange={(options) => setField({ ...field, options })}
            text={optionText}
            onTextChange={setOptionText}
            maxLength={MAX_TITLE_LENGTH}
          />
        </FieldFrame>
      )}
      {field.type !== 'section' && (
        <SwitchRow
          label="Required"
          value={field.required ?? false}
          onChange={(required) => setField({ ...field, required })}
        />
      )}
      {maxIndex > 0 && (
        <Row justify="space-between">
          <Text variant="label">Position</Text>
          <Stepper
            label="position"
            value={index + 1}
            min={1}
            max={maxIndex + 1}
            onChange={(position) => setIndex(position - 1)}
          />
        </Row>
      )}
    </Sheet>
  );
}
