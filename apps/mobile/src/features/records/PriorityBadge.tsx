import { PRIORITY_LABELS, type Priority } from '@airfield/domain/records/priority';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';
import { Badge } from '../../ui/Badge.tsx';
import type { Tone } from '../../ui/theme.ts';

const PRIORITY_TONES: Record<Priority, Tone> = {
  low: 'neutral',
  medium: 'primary',
  high: 'warning',
  urgent: 'danger',
};

export function PriorityBadge({ priority }: { priority: Priority }): ReactElement {
  return <Badge label={PRIORITY_LABELS[priority]} tone={PRIORITY_TONES[priority]} icon={Flag} />;
}
