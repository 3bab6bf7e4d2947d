import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ReactElement } from 'react';
import { Card } from './Card.tsx';
import { Icon } from './Icon.tsx';
import { ListRow } from './ListRow.tsx';
import type { Option } from './OptionSheet.tsx';
import { Touchable } from './Touchable.tsx';

const ICONS = {
  radio: { checked: CircleCheck, unchecked: Circle },
  checkbox: { checked: SquareCheck, unchecked: Square },
};

interface ChoiceListProps<Value> {
  role: 'radio' | 'checkbox';
  options: Option<Value>[];
  checkedValues: Value[];
  onPress: (value: Value) => void;
}

/** A few options that each need a description, as the rows of a card. */
export function ChoiceList<Value>({
  role,
  options,
  checkedValues,
  onPress,
}: ChoiceListProps<Value>): ReactElement {
  return (
    <Card>
      {options.map(({ value, label, description }) => {
        const isChecked = checkedValues.includes(value);
        return (
          <Touchable key={String(value)} role={role} aria-checked={isChecked} onPress={() => onPress(value)}>
            <ListRow
              title={label}
              subtitle={description}
              leading={
                <Icon
                  icon={ICONS[role][isChecked ? 'checked' : 'unchecked']}
                  size={24}
                  color={isChecked ? 'primary' : 'textSecondary'}
                />
              }
            />
          </Touchable>
        );
      })}
    </Card>
  );
}
