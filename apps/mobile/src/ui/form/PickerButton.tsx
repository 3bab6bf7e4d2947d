import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { Icon, type IconComponent } from '../Icon.tsx';
import { Text } from '../Text.tsx';
import { useInputBoxStyle } from '../TextInput.tsx';
import { SPACING } from '../theme.ts';
import { Touchable } from '../Touchable.tsx';

interface PickerButtonProps {
  label: string;
  /** The chosen value in the user's words. */
  text: string | null | undefined;
  placeholder: string;
  icon?: IconComponent;
  isInvalid?: boolean;
  onPress: () => void;
}

/** Looks like a text input and opens a picker. */
export function PickerButton({
  label,
  text,
  placeholder,
  icon = ChevronDown,
  isInvalid,
  onPress,
}: PickerButtonProps): ReactElement {
  const openPicker = (): void => {
    Keyboard.dismiss();
    onPress();
  };
  return (
    <Touchable
      aria-label={`${label}: ${text || placeholder}`}
      onPress={openPicker}
      style={useInputBoxStyle(isInvalid)}
    >
      <Text
        variant="input"
        color={text ? 'text' : 'textSecondary'}
        numberOfLines={2}
        style={{ flex: 1, marginVertical: SPACING.sm }}
      >
        {text || placeholder}
      </Text>
      <Icon icon={icon} color="textSecondary" />
    </Touchable>
  );
}
