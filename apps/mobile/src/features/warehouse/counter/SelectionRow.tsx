import type { ReactElement } from 'react';
import type { IconComponent } from '../../../ui/Icon.tsx';
import { IconTile } from '../../../ui/IconTile.tsx';
import { Column, Row } from '../../../ui/layout.tsx';
import { RowChevron } from '../../../ui/RowChevron.tsx';
import { Text } from '../../../ui/Text.tsx';
import { SPACING } from '../../../ui/theme.ts';
import { Touchable } from '../../../ui/Touchable.tsx';

interface SelectionRowProps {
  icon: IconComponent;
  caption: string;
  /** Undefined until the user has chosen. */
  title: string | undefined;
  placeholder: string;
  onPress: () => void;
}

export function SelectionRow({
  icon,
  caption,
  title,
  placeholder,
  onPress,
}: SelectionRowProps): ReactElement {
  return (
    <Touchable onPress={onPress} style={{ paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md }}>
      <Row gap="md">
        <IconTile icon={icon} />
        <Column fill gap="xxs">
          <Text variant="caption" numberOfLines={1}>
            {caption}
          </Text>
          <Text variant="rowTitle" color={title ? 'text' : 'primary'} numberOfLines={3}>
            {title ?? placeholder}
          </Text>
        </Column>
        <RowChevron />
      </Row>
    </Touchable>
  );
}
