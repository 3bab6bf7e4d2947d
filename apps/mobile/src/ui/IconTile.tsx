import type { ReactElement } from 'react';
import { Icon, type IconComponent } from './Icon.tsx';
import { Column } from './layout.tsx';
import { RADIUS, useColors, type Tone } from './theme.ts';

interface IconTileProps {
  icon: IconComponent;
  tone?: Tone;
  size?: number;
  isRound?: boolean;
}

export function IconTile({ icon, tone = 'primary', size = 40, isRound }: IconTileProps): ReactElement {
  const colors = useColors();
  return (
    <Column
      align="center"
      justify="center"
      style={{
        width: size,
        height: size,
        borderRadius: isRound ? RADIUS.pill : RADIUS.control,
        backgroundColor: colors[`${tone}Tint`],
      }}
    >
      <Icon icon={icon} size={size / 2} color={tone} />
    </Column>
  );
}
