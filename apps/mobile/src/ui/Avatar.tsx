import type { ReactElement } from 'react';
import { Column } from './layout.tsx';
import { Text } from './Text.tsx';
import { RADIUS, useColors } from './theme.ts';

function getInitials(name: string): string {
  return name
    .split(/\s+/)
    .slice(0, 2)
    .map(([initial]) => initial)
    .join('')
    .toUpperCase();
}

export function Avatar({ name, size = 40 }: { name: string; size?: number }): ReactElement {
  const colors = useColors();
  return (
    <Column
      aria-hidden
      align="center"
      justify="center"
      style={{ width: size, height: size, borderRadius: RADIUS.pill, backgroundColor: colors.primaryTint }}
    >
      <Text
        variant="sign"
        color="primary"
        allowFontScaling={false}
        style={{ fontSize: size * 0.4, lineHeight: size * 0.6 }}
      >
        {getInitials(name)}
      </Text>
    </Column>
  );
}
