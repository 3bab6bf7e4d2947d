import type { ReactElement } from 'react';
import { Column, Row } from '../../ui/layout.tsx';
import { ProgressBar } from '../../ui/ProgressBar.tsx';
import { Text } from '../../ui/Text.tsx';
import type { Tone } from '../../ui/theme.ts';

interface CompletionProps {
  title: string;
  titleVariant?: 'rowTitle' | 'caption';
  /** From 0 to 1. */
  ratio: number;
  tone?: Tone;
}

/** A title with a percentage, over a progress bar. Only a complete ratio reads 100%. */
export function Completion({
  title,
  titleVariant = 'rowTitle',
  ratio,
  tone = 'primary',
}: CompletionProps): ReactElement {
  const percent = ratio < 1 ? Math.min(99, Math.round(ratio * 100)) : 100;
  return (
    <Column gap="sm">
      <Row justify="space-between" align="flex-start">
        <Text variant={titleVariant} numberOfLines={3}>
          {title}
        </Text>
        <Text variant="bodyStrong" color={tone} style={{ flexShrink: 0 }}>{`${percent}%`}</Text>
      </Row>
      <ProgressBar label={title} ratio={percent / 100} tone={tone} />
    </Column>
  );
}
