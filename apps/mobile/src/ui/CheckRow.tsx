import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon.tsx';
import { SPACING, TOUCH_TARGET_SIZE } from './theme.ts';
import { Touchable } from './Touchable.tsx';

interface CheckRowProps {
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
  isDisabled?: boolean;
  children: ReactNode;
}

/** Puts a checkbox before a ListRow. They are siblings, so screen readers reach both. */
export function CheckRow({ label, isChecked, onChange, isDisabled, children }: CheckRowProps): ReactElement {
  return (
    <View style={styles.row}>
      {children}
      <Touchable
        role="checkbox"
        aria-label={label}
        aria-checked={isChecked}
        disabled={isDisabled}
        onPress={() => onChange(!isChecked)}
        style={styles.checkbox}
      >
        <Icon
          icon={isChecked ? CircleCheck : Circle}
          size={24}
          color={isChecked ? 'success' : 'textSecondary'}
        />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingLeft: TOUCH_TARGET_SIZE - SPACING.md },
  checkbox: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    width: TOUCH_TARGET_SIZE,
    justifyContent: 'center',
    paddingLeft: SPACING.lg,
  },
});
