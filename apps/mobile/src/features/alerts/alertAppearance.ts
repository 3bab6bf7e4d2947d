import type { Alert } from '@airfield/domain/alerts/schemas';
import Bell from 'lucide-react-native/icons/bell';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Signature from 'lucide-react-native/icons/signature';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Wrench from 'lucide-react-native/icons/wrench';
import type { IconComponent } from '../../ui/Icon.tsx';
import type { Tone } from '../../ui/theme.ts';

interface AlertAppearance {
  icon: IconComponent;
  tone: Tone;
}

/** By the alert's kind, or else by its entity. */
const APPEARANCES: Record<string, AlertAppearance> = {
  work_order_ready_to_sign: { icon: Signature, tone: 'review' },
  discrepancy: { icon: TriangleAlert, tone: 'warning' },
  inspection: { icon: ClipboardCheck, tone: 'primary' },
  task: { icon: ListChecks, tone: 'primary' },
  work_order: { icon: Wrench, tone: 'warning' },
};

export function getAlertAppearance(alert: Alert): AlertAppearance {
  const { icon, tone } = APPEARANCES[alert.kind] ??
    APPEARANCES[alert.entity] ?? { icon: Bell, tone: 'primary' };
  if (alert.read) return { icon, tone: 'neutral' };
  return { icon, tone: alert.isUrgent ? 'danger' : tone };
}
