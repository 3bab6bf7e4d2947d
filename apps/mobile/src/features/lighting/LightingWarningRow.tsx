import { describeLevel, describeWorkingCount, type EvaluatedSystem } from '@airfield/domain/lighting/limits';
import { router } from 'expo-router';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import type { ReactElement } from 'react';
import { IconTile } from '../../ui/IconTile.tsx';
import { Row } from '../../ui/layout.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { LocationBadge } from '../../ui/LocationBadge.tsx';
import { Text } from '../../ui/Text.tsx';
import { LEVEL_BADGES } from './levelAppearance.ts';
import { useSpareLamps } from './queries.ts';

export function LightingWarningRow({ system }: { system: EvaluatedSystem }): ReactElement {
  const spareLamps = useSpareLamps(system);
  return (
    <ListRow
      title={describeLevel(system)}
      leading={<IconTile size={48} icon={Lightbulb} tone={LEVEL_BADGES[system.level].tone} />}
      onPress={() => router.push(`/lighting-systems/${system.id}`)}
    >
      <Row wrap>
        <LocationBadge locationName={system.runwayName} />
        <Text variant="caption">{spareLamps?.caption ?? describeWorkingCount(system)}</Text>
      </Row>
    </ListRow>
  );
}
