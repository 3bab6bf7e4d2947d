import { router } from 'expo-router';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import MapIcon from 'lucide-react-native/icons/map';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useActiveQuery } from '../../sync/useActiveRecords.ts';
import { Badge } from '../../ui/Badge.tsx';
import { Card } from '../../ui/Card.tsx';
import type { IconComponent } from '../../ui/Icon.tsx';
import { IconTile } from '../../ui/IconTile.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { Section } from '../../ui/Section.tsx';
import { useAssetCatalog } from '../assets/catalog.ts';
import { memberCollection } from '../members/queries.ts';
import { useSchedules } from '../schedules/queries.ts';

interface SetupStep {
  title: string;
  icon: IconComponent;
  path: string;
  isDone: boolean;
}

/** Returns no steps until all three are known. */
function useSetupSteps(): SetupStep[] {
  const { data: layers } = useAssetCatalog();
  const { data: schedules } = useSchedules();
  const { data: members } = useActiveQuery(memberCollection);
  if (!layers || !schedules || !members) return [];

  return [
    {
      title: 'Import your airfield map',
      icon: MapIcon,
      path: '/imports?kind=assets',
      isDone: layers.length > 0,
    },
    {
      title: 'Schedule the daily inspection',
      icon: ClipboardCheck,
      path: '/schedules/new',
      isDone: schedules.length > 0,
    },
    { title: 'Invite your team', icon: Users, path: '/members/new', isDone: members.length > 1 },
  ];
}

/** Renders nothing once every step is done. */
export function SetupSection(): ReactElement | null {
  const steps = useSetupSteps();
  if (steps.every((step) => step.isDone)) return null;

  return (
    <Section title="Set up this airport">
      <Card>
        {steps.map(({ title, icon, path, isDone }) => (
          <ListRow
            key={path}
            title={title}
            leading={<IconTile icon={icon} tone={isDone ? 'success' : 'primary'} />}
            trailing={isDone ? <Badge label="Done" tone="success" /> : undefined}
            onPress={() => router.push(path)}
          />
        ))}
      </Card>
    </Section>
  );
}
