import { router } from 'expo-router';
import Building from 'lucide-react-native/icons/building';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import FileUp from 'lucide-react-native/icons/file-up';
import Signature from 'lucide-react-native/icons/signature';
import Tags from 'lucide-react-native/icons/tags';
import TextCursorInput from 'lucide-react-native/icons/text-cursor-input';
import TowerControl from 'lucide-react-native/icons/tower-control';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { Card } from '../../ui/Card.tsx';
import { IconTile } from '../../ui/IconTile.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { ScrollContent } from '../../ui/ScrollContent.tsx';
import { Section } from '../../ui/Section.tsx';
import { PermissionGuard } from '../records/PermissionGuard.tsx';

const LINKS_BY_SECTION = {
  Airport: [
    {
      title: 'Airport details',
      subtitle: 'Time zone, units, currency',
      path: '/settings/edit',
      icon: TowerControl,
    },
    { title: 'Members', subtitle: 'Invitations and roles', path: '/members', icon: Users },
    {
      title: 'Import',
      subtitle: 'Maps and spreadsheets',
      path: '/imports',
      icon: FileUp,
    },
  ],
  'Inspections and reports': [
    {
      title: 'Templates',
      subtitle: 'Checklists for your staff',
      path: '/templates',
      icon: ClipboardList,
    },
    { title: 'Schedules', subtitle: 'When inspections are due', path: '/schedules', icon: CalendarClock },
    {
      title: 'Custom fields',
      subtitle: 'Wildlife, hazards and FOD',
      path: '/custom-field-sets',
      icon: TextCursorInput,
    },
  ],
  'Work orders': [
    { title: 'Categories', subtitle: 'With their sub-categories', path: '/categories', icon: Tags },
    {
      title: 'Review steps',
      subtitle: 'Who signs, in which order',
      path: '/review-policies',
      icon: Signature,
    },
    {
      title: 'Terminal maps',
      subtitle: 'Floor plans to pin work on',
      path: '/terminal-maps',
      icon: Building,
    },
  ],
};

export function SettingsScreen(): ReactElement {
  return (
    <PermissionGuard title="Settings" permission="settings:write">
      <Screen title="Settings">
        <ScrollContent>
          {Object.entries(LINKS_BY_SECTION).map(([sectionTitle, links]) => (
            <Section key={sectionTitle} title={sectionTitle}>
              <Card>
                {links.map(({ title, subtitle, path, icon }) => (
                  <ListRow
                    key={path}
                    title={title}
                    subtitle={subtitle}
                    leading={<IconTile icon={icon} />}
                    onPress={() => router.push(path)}
                  />
                ))}
              </Card>
            </Section>
          ))}
        </ScrollContent>
      </Screen>
    </PermissionGuard>
  );
}
