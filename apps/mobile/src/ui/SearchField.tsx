import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { Icon } from './Icon.tsx';
import { TextInput } from './TextInput.tsx';
import { SPACING } from './theme.ts';
import { Touchable } from './Touchable.tsx';

interface SearchFieldProps {
  label: string;
  value: string;
  onChange: (value: string) => void;
  autoFocus?: boolean;
}

export function SearchField({ label, value, onChange, autoFocus }: SearchFieldProps): ReactElement {
  const clearButton = (
    <Touchable aria-label="Clear search" hitSlop={SPACING.lg} onPress={() => onChange('')}>
      <Icon icon={X} size={18} color="textSecondary" />
    </Touchable>
  );
  return (
    <TextInput
      aria-label={label}
      placeholder={label}
      value={value}
      onChangeText={onChange}
      autoFocus={autoFocus}
      autoCapitalize="none"
      autoCorrect={false}
      maxLength={200}
      returnKeyType="search"
      leading={<Icon icon={Search} color="textSecondary" />}
      trailing={value ? clearButton : null}
    />
  );
}
