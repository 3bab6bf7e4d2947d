import { DEFAULT_STRIKE_FIELDS, STRIKE_FIELD_LABELS } from '@airfield/domain/wildlife/strikeSchemas';
import { isEqual } from 'es-toolkit/predicate';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { use, useRef, useState, type ReactElement } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { useAirport } from '../../../sync/airportContext.ts';
import { ChipField, MultiChipField } from '../../../ui/form/ChipFields.tsx';
import { ScrollToFieldContext, type ViewInstance } from '../../../ui/form/FormContent.tsx';
import { NumberField } from '../../../ui/form/NumberField.tsx';
import { SwitchField } from '../../../ui/form/SwitchField.tsx';
import { TextField } from '../../../ui/form/TextField.tsx';
import { Icon } from '../../../ui/Icon.tsx';
import { IconTile } from '../../../ui/IconTile.tsx';
import { Column } from '../../../ui/layout.tsx';
import { ListRow } from '../../../ui/ListRow.tsx';
import { Touchable } from '../../../ui/Touchable.tsx';
import type { StrikeInput, StrikeSectionDefinition } from './strikeSections.ts';
import type { ControlProps } from './useEventForm.ts';

function StrikeField({ control, input }: ControlProps & { input: StrikeInput }): ReactElement {
  const { currency } = useAirport();
  const props = { control, name: input.name, label: STRIKE_FIELD_LABELS[input.name] };
  switch (input.type) {
    case 'text':
      return (
        <TextField
          {...props}
          placeholder={input.placeholder}
          autoCapitalize={input.autoCapitalize}
          autoCorrect={false}
        />
      );
    case 'number':
      return (
        <NumberField {...props} kind={input.kind} unit={input.kind === 'money' ? currency : input.unit} />
      );
    case 'choice':
      return <ChipField {...props} options={input.options} />;
    case 'choices':
      return <MultiChipField {...props} options={input.options} exclusiveValue="none" />;
    case 'switch':
      return <SwitchField {...props} hint={input.hint} />;
  }
}

/** A collapsible group of strike fields. While one of them is invalid, it stays expanded. */
export function StrikeSection({
  control,
  section,
}: ControlProps & { section: StrikeSectionDefinition }): ReactElement {
  const names = section.inputs.map((input) => input.name);
  const values = useWatch({ control, name: names });
  const { errors } = useFormState({ control, name: names });
  const scrollToField = use(ScrollToFieldContext);
  const viewRef = useRef<ViewInstance>(null);
  const [isOpened, setIsOpened] = useState(false);

  const isExpanded = isOpened || names.some((name) => errors[name]);
  const answerCount = names.filter(
    (name, index) => !isEqual(values[index], DEFAULT_STRIKE_FIELDS[name]),
  ).length;

  // The form cannot scroll to an invalid field that is not mounted yet.
  function revealInvalidField(): void {
    setIsOpened(true);
    if (viewRef.current) scrollToField(viewRef.current);
  }

  return (
    <View ref={viewRef} collapsable={false}>
      <Touchable aria-expanded={isExpanded} onPress={() => setIsOpened(!isExpanded)}>
        <ListRow
          title={section.title}
          subtitle={answerCount > 0 ? `${answerCount} answered` : 'Optional'}
          leading={<IconTile icon={section.icon} tone={answerCount > 0 ? 'primary' : 'neutral'} />}
          trailing={<Icon icon={isExpanded ? ChevronUp : ChevronDown} size={18} color="textSecondary" />}
        />
      </Touchable>
      {isExpanded && (
        <Column
          gap="lg"
          padding="lg"
          onLayout={isOpened ? undefined : revealInvalidField}
          style={{ paddingTop: 0 }}
        >
          {section.inputs.map((input) => (
            <StrikeField key={input.name} control={control} input={input} />
          ))}
        </Column>
      )}
    </View>
  );
}
