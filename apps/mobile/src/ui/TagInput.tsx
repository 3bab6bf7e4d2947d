import { uniq, without } from 'es-toolkit/array';
import type { ReactElement, ReactNode } from 'react';
import { Column, Row } from './layout.tsx';
import { RemovableTag } from './RemovableTag.tsx';
import { TextButton } from './TextButton.tsx';
import { TextInput, type TextInputProps } from './TextInput.tsx';
import { SPACING } from './theme.ts';

interface TagInputProps extends Pick<
  TextInputProps,
  'placeholder' | 'maxLength' | 'autoCapitalize' | 'autoCorrect'
> {
  /** Names one value, such as "Serial number". */
  label: string;
  values: string[];
  onChange: (values: string[]) => void;
  /** The text that is typed and not added yet. The form holds it, so that saving does not lose it. */
  text: string;
  onTextChange: (text: string) => void;
  /** A control beside the input. */
  action?: ReactNode;
}

/** Returns `values` with the trimmed `text`, unless it is empty or listed already. */
export function addTag(values: string[], text: string): string[] {
  return text.trim() === '' ? values : uniq([...values, text.trim()]);
}

/** Builds a list of short texts, one at a time. */
export function TagInput({
  label,
  values,
  onChange,
  text,
  onTextChange,
  action,
  ...inputProps
}: TagInputProps): ReactElement {
  function addText(): void {
    onChange(addTag(values, text));
    onTextChange('');
  }

  return (
    <>
      <Row gap="xs">
        <Column fill>
          <TextInput
            {...inputProps}
            aria-label={label}
            value={text}
            onChangeText={onTextChange}
            onSubmitEditing={addText}
            submitBehavior="submit"
            trailing={
              <TextButton label="Add" accessibilityLabel={`Add ${label.toLowerCase()}`} onPress={addText} />
            }
          />
        </Column>
        {action}
      </Row>
      {values.length > 0 && (
        <Row wrap style={{ rowGap: SPACING.md }}>
          {values.map((value) => (
            <RemovableTag key={value} label={value} onRemove={() => onChange(without(values, value))} />
          ))}
        </Row>
      )}
    </>
  );
}
