import type { AssetFields } from '@airfield/domain/assets/schemas';
import { nameSchema } from '@airfield/domain/records/schemas';
import { omit } from 'es-toolkit/object';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Button, ButtonRow } from '../../ui/Button.tsx';
import { FieldFrame } from '../../ui/form/FieldFrame.tsx';
import { useField, type FieldProps } from '../../ui/form/useField.ts';
import { IconButton } from '../../ui/IconButton.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { Text } from '../../ui/Text.tsx';
import { TextInput } from '../../ui/TextInput.tsx';
import { TextPromptSheet } from '../records/TextPromptSheet.tsx';
import { isShownAttribute, listShownAttributes } from './shownAttributes.ts';

const attributeNameSchema = nameSchema.refine(isShownAttribute, 'This name is reserved. Choose another.');

export function AttributesField<Values extends FieldValues>(props: FieldProps<Values>): ReactElement {
  const { value, setValue, frameProps } = useField<Values, AssetFields['attributes']>(props);
  const [isAdding, setIsAdding] = useState(false);

  function addAttribute(key: string): boolean {
    if (!Object.hasOwn(value, key)) setValue({ ...value, [key]: '' });
    return true;
  }

  return (
    <FieldFrame {...frameProps}>
      {listShownAttributes(value).map(({ key, label, text, isInMeters }) => (
        <Row key={key} align="flex-end">
          <Column fill gap="xs">
            <Text variant="caption">{label}</Text>
            <TextInput
              aria-label={label}
              value={text}
              trailing={isInMeters && <Text color="textSecondary">m</Text>}
              onChangeText={(newText) => setValue({ ...value, [key]: newText })}
            />
          </Column>
          <IconButton
            icon={X}
            color="textSecondary"
            label={`Remove ${label}`}
            onPress={() => setValue(omit(value, [key]))}
          />
        </Row>
      ))}
      <ButtonRow>
        <Button label="Add a detail" icon={Plus} variant="muted" onPress={() => setIsAdding(true)} />
      </ButtonRow>
      {isAdding && (
        <TextPromptSheet
          title="Add a detail"
          message="Such as Manufacturer, Circuit or Serial number."
          label="Name of the detail"
          submitLabel="Add"
          schema={attributeNameSchema}
          draftKey="asset:attributeName"
          onSubmit={addAttribute}
          onClose={() => setIsAdding(false)}
        />
      )}
    </FieldFrame>
  );
}
