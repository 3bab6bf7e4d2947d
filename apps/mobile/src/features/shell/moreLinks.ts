import type { Permission } from '@airfield/domain/members/permissions';
import Bell from 'lucide-react-native/icons/bell';
import Bird from 'lucide-react-native/icons/bird';
import Bolt from 'lucide-react-native/icons/bolt';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Contact from 'lucide-react-native/icons/contact';
import FileDown from 'lucide-react-native/icons/file-down';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Megaphone from 'lucide-react-native/icons/megaphone';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Settings from 'lucide-react-native/icons/settings';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import TowerControl from 'lucide-react-native/icons/tower-control';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Warehouse from 'lucide-react-native/icons/warehouse';
import type { IconComponent } from '../../ui/Icon.tsx';
import type { Tone } from '../../ui/theme.ts';

export interface MoreLink {
  title: string;
  path: string;
  icon: IconComponent;
  tone: Tone;
  permission: Permission;
}

export const MORE_SECTIONS: { title: string; links: MoreLink[] }[] = [
  {
    title: 'Operations',
    links: [
      { title: 'Tasks', path: '/tasks', icon: ListChecks, tone: 'primary', permission: 'task:update' },
      {
        title: 'Discrepancies',
        path: '/discrepancies',
        icon: TriangleAlert,
        tone: 'danger',
        permission: 'inspection:manage',
      },
      {
        title: 'Wildlife',
        path: '/wildlife-events',
        icon: Bird,
        tone: 'success',
        permission: 'safety:write',
      },
      { title: 'Hazards', path: '/hazards', icon: ShieldAlert, tone: 'warning', permission: 'safety:write' },
      { title: 'FOD', path: '/fod-reports', icon: Bolt, tone: 'review', permission: 'safety:write' },
    ],
  },
  {
    title: 'Maintenance',
    links: [
      { title: 'Warehouse', path: '/parts', icon: Warehouse, tone: 'warning', permission: 'warehouse:write' },
      {
        title: 'Preventive maintenance',
        path: '/pm-schedules',
        icon: CalendarClock,
        tone: 'primary',
        permission: 'pm:read',
      },
      {
        title: 'Lighting',
        path: '/lighting-systems',
        icon: Lightbulb,
        tone: 'warning',
        permission: 'airport:read',
      },
    ],
  },
  {
    title: 'Part 139',
    links: [
      {
        title: 'Readiness',
        path: '/readiness',
        icon: ShieldCheck,
        tone: 'success',
        permission: 'records:manage',
      },
      { title: 'NOTAM log', path: '/notams', icon: Megaphone, tone: 'review', permission: 'airport:read' },
      {
        title: 'Records export',
        path: '/records-exports',
        icon: FileDown,
        tone: 'primary',
        permission: 'records:manage',
      },
    ],
  },
  {
    title: 'Airport',
    links: [
      {
        title: 'Directory',
        path: '/directory',
        icon: Contact,
        tone: 'neutral',
        permission: 'directory:write',
      },
      { title: 'Settings', path: '/settings', icon: Settings, tone: 'neutral', permission: 'settings:write' },
      { title: 'Inbox', path: '/alerts', icon: Bell, tone: 'neutral', permission: 'airport:read' },
      { title: 'Sync', path: '/sync', icon: RefreshCw, tone: 'neutral', permission: 'airport:read' },
      {
        title: 'Switch airport',
        path: '/airports',
        icon: TowerControl,
        tone: 'neutral',
        permission: 'airport:read',
      },
    ],
  },
];
