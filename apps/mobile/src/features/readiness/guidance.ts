import type { ReadinessCode } from '@airfield/domain/readiness/schemas';
import Bird from 'lucide-react-native/icons/bird';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Wrench from 'lucide-react-native/icons/wrench';
import type { IconComponent } from '../../ui/Icon.tsx';

export interface ReadinessArea {
  title: string;
  icon: IconComponent;
  /** What the area's checks look for. */
  description: string;
}

export const READINESS_AREAS = {
  inspections: {
    title: 'Inspections',
    icon: ClipboardCheck,
    description: 'Days missed since your first Part 139 schedule, and late reviews',
  },
  notams: {
    title: 'NOTAMs',
    icon: Megaphone,
    description: 'Missing, ending too soon, or left active after the repair',
  },
  lighting: { title: 'Lighting', icon: Lightbulb, description: 'Runway systems below their limit' },
  repairs: { title: 'Repairs', icon: Wrench, description: 'Part 139 work that is past due' },
  wildlife: { title: 'Wildlife', icon: Bird, description: 'Strikes that call for an assessment' },
} satisfies Record<string, ReadinessArea>;

interface Guidance {
  area: ReadinessArea;
  /** The label of the button that opens the item's record. An item that only a note can answer has none. */
  fixLabel?: string;
  /** Says what an acknowledgement should state. */
  notePlaceholder?: string;
}

const { inspections, notams, lighting, repairs, wildlife } = READINESS_AREAS;

export const GUIDANCE_BY_CODE: Record<ReadinessCode, Guidance> = {
  missing_notam: { area: notams, fixLabel: 'Record it' },
  lighting_below_limit: { area: lighting, fixLabel: 'Order repair' },
  notam_expiring_before_repair: { area: notams, fixLabel: 'Review it' },
  notam_active_after_repair: { area: notams, fixLabel: 'Cancel it' },
  wildlife_trigger: { area: wildlife, notePlaceholder: 'When the assessment was done, or will be' },
  missing_inspection_day: { area: inspections, notePlaceholder: 'Why it was missed' },
  repair_overdue: { area: repairs, fixLabel: 'Open repair' },
  unreviewed_inspection: { area: inspections, fixLabel: 'Review it' },
  zero_discrepancy_period: { area: inspections, notePlaceholder: 'How you checked that findings are logged' },
};
