import type { RunwayCondition } from '@airfield/domain/runwayStatus/rules';
import Bolt from 'lucide-react-native/icons/bolt';
import Info from 'lucide-react-native/icons/info';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Megaphone from 'lucide-react-native/icons/megaphone';
import X from 'lucide-react-native/icons/x';
import type { IconComponent } from '../../ui/Icon.tsx';
import type { Tone } from '../../ui/theme.ts';

interface ConditionAppearance {
  icon: IconComponent;
  tone: Tone;
  title: string;
  message: string;
}

export const CONDITION_APPEARANCES: Record<RunwayCondition, ConditionAppearance> = {
  closed: { icon: X, tone: 'danger', title: 'Closed', message: 'A NOTAM in your log closes this runway.' },
  debris: {
    icon: Bolt,
    tone: 'danger',
    title: 'Debris',
    message: 'Debris on this runway has not been removed.',
  },
  possible_debris: {
    icon: Bolt,
    tone: 'danger',
    title: 'Possible debris',
    message: 'Debris is on a runway, and the report does not say which.',
  },
  lights_below_limit: {
    icon: Lightbulb,
    tone: 'danger',
    title: 'Lights out',
    message: 'A lighting system is below its limit.',
  },
  lights_warning: {
    icon: Lightbulb,
    tone: 'warning',
    title: 'Lighting warning',
    message: 'A lighting system is at its limit, or has lights out side by side.',
  },
  notam: {
    icon: Megaphone,
    tone: 'primary',
    title: 'NOTAM',
    message: 'A NOTAM for this runway is in effect or upcoming.',
  },
  no_reports: {
    icon: Info,
    tone: 'neutral',
    title: 'No reports',
    message: 'No NOTAM or debris is logged, and no lighting system has reached its limit.',
  },
};
