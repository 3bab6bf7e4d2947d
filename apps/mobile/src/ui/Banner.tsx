import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { Icon, type IconComponent } from './Icon.tsx';
import { Column, Row } from './layout.tsx';
import { Text } from './Text.tsx';
import { RADIUS, useColors, type Tone } from './theme.ts';
import { Touchable } from './Touchable.tsx';

export interface BannerProps {
  icon: IconComponent;
  title?: string;
  message: string;
  tone?: Tone;
  /** A control at the end of a banner that is not itself pressable. */
  action?: ReactNode;
  onPress?: () => void;
}

export function Banner({
  icon,
  title,
  message,
  tone = 'neutral',
  action,
  onPress,
}: BannerProps): ReactElement {
  const colors = useColors();
  const color = tone === 'neutral' ? 'text' : tone;
  const content = (
    <Row
      aria-live="polite"
      gap="md"
      padding="md"
      style={{ borderRadius: RADIUS.control, backgroundColor: colors[`${tone}Tint`] }}
    >
      <Icon icon={icon} color={color} />
      <Column fill gap="xxs">
        {title ? (
          <Text variant="label" color={color}>
            {title}
          </Text>
        ) : null}
        <Text variant="control" color={color}>
          {message}
        </Text>
      </Column>
      {onPress ? <Icon icon={ChevronRight} size={18} color={color} /> : action}
    </Row>
  );
  return onPress ? <Touchable onPress={onPress}>{content}</Touchable> : content;
}
