import type { Permission } from '@airfield/domain/members/permissions';
import Bell from 'lucide-react-native/icons/bell';
import ListChecks from 'lucide-react-native/icons/list-checks';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import TowerControl from 'lucide-react-native/icons/tower-control';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { IconComponent } from '../../ui/Icon.tsx';
import type { Tone } from '../../ui/theme.ts';

interface MoreLink {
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
    ],
  },
  {
    title: 'Account',
    links: [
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
