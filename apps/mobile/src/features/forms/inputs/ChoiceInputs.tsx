import { CONDITION_LABELS, conditionSchema, type Answer } from '@airfield/domain/forms/schemas';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { PickerButton } from '../../../ui/form/PickerButton.tsx';
import { Row } from '../../../ui/layout.tsx';
import { OptionSheet } from '../../../ui/OptionSheet.tsx';
import { Text } from '../../../ui/Text.tsx';
import { RADIUS, TOUCH_TARGET_SIZE, useColors, type Tone } from '../../../ui/theme.ts';
import { Touchable } from '../../../ui/Touchable.tsx';
import { CONDITION_TONES } from '../conditions.ts';
import type { InputProps } from './inputProps.ts';

interface Choice {
  value: Answer;
  label: string;
  shortLabel?: string;
  tone: Tone;
}

const CONDITION_CHOICES = conditionSchema.options.map((value): Choice => ({
  value,
  label: CONDITION_LABELS[value],
  shortLabel: value === 'not_applicable' ? 'N/A' : undefined,
  tone: CONDITION_TONES[value],
}));

const YES_NO_CHOICES: Choice[] = [
  { value: true, label: 'Yes', tone: 'primary' },
  { value: false, label: 'No', tone: 'primary' },
];

function ChoiceButtons({
  field,
  answer,
  isInvalid,
  onChange,
  choices,
}: InputProps & { choices: Choice[] }): ReactElement {
  const colors = useColors();
  const unselectedStyle = {
    backgroundColor: colors.surface,
    borderColor: isInvalid ? colors.danger : colors.border,
  };
  return (
    <Row role="radiogroup" gap="xs" wrap>
      {choices.map(({ value, label, shortLabel, tone }) => {
        const isSelected = value === answer;
        return (
          <Touchable
            key={label}
            role="radio"
            aria-label={`${field.label}: ${label}`}
            aria-checked={isSelected}
            onPress={() => onChange(value)}
            style={[
              styles.choice,
              isSelected
                ? { backgroundColor: colors[`${tone}Tint`], borderColor: colors[tone] }
                : unselectedStyle,
            ]}
          >
            <Text variant="control" color={isSelected ? tone : 'text'}>
              {shortLabel ?? label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

export function ConditionInput(props: InputProps): ReactElement {
  return <ChoiceButtons {...props} choices={CONDITION_CHOICES} />;
}

export function YesNoInput(props: InputProps): ReactElement {
  return <ChoiceButtons {...props} choices={YES_NO_CHOICES} />;
}

export function DropdownInput({ field, answer, isInvalid, onChange }: InputProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const isSearchable = field.type === 'searchable_dropdown';
  return (
    <>
      <PickerButton
        label={field.label}
        text={answer as string | null}
        placeholder={isSearchable ? 'Search and choose' : 'Choose an option'}
        icon={isSearchable ? Search : undefined}
        isInvalid={isInvalid}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={field.label}
          options={(field.options ?? []).map((option) => ({ value: option, label: option }))}
          value={answer}
          isSearchable={isSearchable || undefined}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  choice: {
    flexGrow: 1,
    minWidth: TOUCH_TARGET_SIZE,
    minHeight: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderRadius: RADIUS.control,
  },
});
