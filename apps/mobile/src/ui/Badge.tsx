import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconComponent } from './Icon.tsx';
import { Row } from './layout.tsx';
import { Text } from './Text.tsx';
import { RADIUS, SPACING, useColors, type Tone } from './theme.ts';

export interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconComponent;
}

export function Badge({ label, tone = 'neutral', icon }: BadgeProps): ReactElement {
  const colors = useColors();
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor: colors[`${tone}Tint`] }]}>
      {icon && <Icon icon={icon} size={13} color={tone} />}
      <Text variant="badge" color={tone} numberOfLines={1}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.pill,
  },
});
