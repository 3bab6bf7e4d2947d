import type { Alert } from '@airfield/domain/alerts/schemas';
import Bell from 'lucide-react-native/icons/bell';
import Bird from 'lucide-react-native/icons/bird';
import Bolt from 'lucide-react-native/icons/bolt';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import FileText from 'lucide-react-native/icons/file-text';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Package from 'lucide-react-native/icons/package';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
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
  missing_notam: { icon: Megaphone, tone: 'warning' },
  notam_expiring_before_repair: { icon: Megaphone, tone: 'warning' },
  notam_active_after_repair: { icon: Megaphone, tone: 'warning' },
  wildlife_trigger: { icon: Bird, tone: 'warning' },
  discrepancy: { icon: TriangleAlert, tone: 'warning' },
  inspection: { icon: ClipboardCheck, tone: 'primary' },
  part: { icon: Package, tone: 'warning' },
  pm_schedule: { icon: CalendarClock, tone: 'warning' },
  wildlife_event: { icon: Bird, tone: 'warning' },
  hazard: { icon: ShieldAlert, tone: 'warning' },
  fod_report: { icon: Bolt, tone: 'warning' },
  lease: { icon: FileText, tone: 'primary' },
  lighting_system: { icon: Lightbulb, tone: 'warning' },
  notam: { icon: Megaphone, tone: 'warning' },
  readiness_item: { icon: ShieldAlert, tone: 'warning' },
  task: { icon: ListChecks, tone: 'primary' },
  work_order: { icon: Wrench, tone: 'warning' },
};

export function getAlertAppearance(alert: Alert): AlertAppearance {
  const { icon, tone } = APPEARANCES[alert.kind] ??
    APPEARANCES[alert.entity] ?? { icon: Bell, tone: 'primary' };
  if (alert.read) return { icon, tone: 'neutral' };
  return { icon, tone: alert.isUrgent ? 'danger' : tone };
}
