import type { ReactElement } from 'react';
import { Column, Row } from './layout.tsx';
import { ProgressBar } from './ProgressBar.tsx';
import { Text } from './Text.tsx';
import { SPACING, type Tone } from './theme.ts';
import { Touchable } from './Touchable.tsx';

interface BarRowProps {
  title: string;
  valueText: string;
  /** From 0 to 1. */
  ratio: number;
  tone?: Tone;
  caption?: string;
  onPress?: () => void;
}

/** One entry of a ranking, as a row of a Card. */
export function BarRow({ title, valueText, ratio, tone, caption, onPress }: BarRowProps): ReactElement {
  const content = (
    <Column gap="sm" padding="md" style={{ paddingHorizontal: SPACING.lg }}>
      <Row justify="space-between">
        <Text variant="rowTitle">{title}</Text>
        <Text variant="bodyStrong" style={{ flexShrink: 0 }}>
          {valueText}
        </Text>
      </Row>
      <ProgressBar label={title} ratio={ratio} tone={tone} />
      {caption ? <Text variant="caption">{caption}</Text> : null}
    </Column>
  );
  return onPress ? <Touchable onPress={onPress}>{content}</Touchable> : content;
}
