import type { ReactElement, ReactNode } from 'react';
import { Column, Row } from './layout.tsx';
import { Text } from './Text.tsx';
import { SPACING } from './theme.ts';

interface SectionHeaderProps {
  title: string;
  /** Shown at the end of the heading, such as a TextButton. */
  action?: ReactNode;
}

export function SectionHeader({ title, action }: SectionHeaderProps): ReactElement {
  return (
    <Row justify="space-between" style={{ paddingVertical: SPACING.sm, paddingHorizontal: SPACING.xxs }}>
      <Text variant="heading" role="heading">
        {title}
      </Text>
      {action}
    </Row>
  );
}

export function Section({
  children,
  ...headerProps
}: SectionHeaderProps & { children: ReactNode }): ReactElement {
  return (
    <Column>
      <SectionHeader {...headerProps} />
      <Column gap="md">{children}</Column>
    </Column>
  );
}
