import { matchesSearch } from '@airfield/domain/text/search';
import Check from 'lucide-react-native/icons/check';
import { useState, type ReactElement, type ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { Icon } from './Icon.tsx';
import { Column } from './layout.tsx';
import { SearchField } from './SearchField.tsx';
import { Sheet } from './Sheet.tsx';
import { Text } from './Text.tsx';
import { SPACING, TOUCH_TARGET_SIZE } from './theme.ts';
import { Touchable } from './Touchable.tsx';

const MAX_OPTION_COUNT_WITHOUT_SEARCH = 12;

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
  leading?: ReactNode;
}

/** Converts a map of enum values to labels into options, in the map's order. */
export function toOptions<Value extends string>(labels: Record<Value, string>): Option<Value>[] {
  return Object.entries<string>(labels).map(([value, label]) => ({ value: value as Value, label }));
}

interface OptionSheetProps<Value> {
  title: string;
  options: Option<Value>[];
  value?: Value | null;
  isSearchable?: boolean;
  onSelect: (value: Value) => void;
  onClose: () => void;
}

export function OptionSheet<Value>({
  title,
  options,
  value,
  isSearchable = options.length > MAX_OPTION_COUNT_WITHOUT_SEARCH,
  onSelect,
  onClose,
}: OptionSheetProps<Value>): ReactElement {
  const [search, setSearch] = useState('');

  function renderOption(option: Option<Value>): ReactElement {
    const isSelected = option.value === value;
    const selectOption = (): void => {
      onClose();
      onSelect(option.value);
    };
    return (
      <Touchable
        role="radio"
        aria-label={option.label}
        aria-checked={isSelected}
        onPress={selectOption}
        style={styles.option}
      >
        {option.leading}
        <Column fill>
          <Text variant={isSelected ? 'rowTitle' : 'input'} color={isSelected ? 'primary' : 'text'}>
            {option.label}
          </Text>
          {option.description ? <Text variant="caption">{option.description}</Text> : null}
        </Column>
        {isSelected && <Icon icon={Check} color="primary" />}
      </Touchable>
    );
  }

  return (
    <Sheet title={title} onClose={onClose} isScrollable={false}>
      {isSearchable && <SearchField label="Search" value={search} onChange={setSearch} />}
      <FlatList
        data={options.filter((option) => matchesSearch(search, option.label, option.description))}
        keyExtractor={(option) => String(option.value)}
        renderItem={({ item }) => renderOption(item)}
        initialNumToRender={20}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={
          <Text color="textSecondary" align="center" style={styles.empty}>
            {search ? `Nothing matches “${search}”.` : 'There is nothing to choose from yet.'}
          </Text>
        }
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  option: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  empty: { paddingVertical: SPACING.xl },
});
