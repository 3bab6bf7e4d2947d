import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { Button, type ButtonProps } from './Button.tsx';
import type { IconComponent } from './Icon.tsx';
import { IconTile } from './IconTile.tsx';
import { Column, Row } from './layout.tsx';
import { Text } from './Text.tsx';
import { SPACING, type Tone } from './theme.ts';

const MAX_TEXT_WIDTH = 300;
const MIN_BUTTON_WIDTH = 200;

interface EmptyStateProps {
  icon: IconComponent;
  tone?: Tone;
  title: string;
  message: string;
  action?: ButtonProps | false;
}

export function EmptyState({
  icon,
  tone = 'neutral',
  title,
  message,
  action,
}: EmptyStateProps): ReactElement {
  return (
    <Column align="center" gap="lg" padding="sm" style={{ paddingVertical: SPACING.xl }}>
      <IconTile icon={icon} tone={tone} size={72} isRound />
      <Column gap="sm" style={{ maxWidth: MAX_TEXT_WIDTH }}>
        <Text variant="title" role="heading" align="center">
          {title}
        </Text>
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      </Column>
      {action && (
        <Row style={{ minWidth: MIN_BUTTON_WIDTH }}>
          <Button variant="tinted" {...action} />
        </Row>
      )}
    </Column>
  );
}

interface NoMatchesProps {
  /** The active filters, in the user's words. Empty values are left out. */
  filterLabels: (string | null | undefined | false)[];
  onClear: () => void;
}

export function NoMatches({ filterLabels, onClear }: NoMatchesProps): ReactElement {
  return (
    <EmptyState
      icon={SearchX}
      title="No matches"
      message={`Nothing here matches ${filterLabels.filter(Boolean).join(', ')}.`}
      action={{ label: 'Clear filters', onPress: onClear }}
    />
  );
}
