import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { Icon } from '../../ui/Icon.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { Text } from '../../ui/Text.tsx';
import { RADIUS, useColors } from '../../ui/theme.ts';
import { Touchable } from '../../ui/Touchable.tsx';

interface ConflictChoiceProps {
  source: string;
  valueText: string;
  isSelected: boolean;
  onSelect: () => void;
}

export function ConflictChoice({
  source,
  valueText,
  isSelected,
  onSelect,
}: ConflictChoiceProps): ReactElement {
  const colors = useColors();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onSelect}
      style={{
        borderWidth: 1.5,
        borderRadius: RADIUS.card,
        borderColor: isSelected ? colors.primary : colors.border,
      }}
    >
      <Row gap="md" padding="md">
        <Icon
          icon={isSelected ? CircleCheck : Circle}
          size={24}
          color={isSelected ? 'primary' : 'textSecondary'}
        />
        <Column fill>
          <Text variant="caption">{source}</Text>
          <Text variant="rowTitle">{valueText}</Text>
        </Column>
      </Row>
    </Touchable>
  );
}
