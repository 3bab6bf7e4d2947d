import { LIGHTING_LEVELS, type EvaluatedSystem, type LightingLevel } from '@airfield/domain/lighting/limits';
import { sortBy } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import { router } from 'expo-router';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import type { ReactElement } from 'react';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { Row } from '../../ui/layout.tsx';
import { mapLoadState } from '../../ui/loadState.ts';
import { RecordList } from '../../ui/RecordList.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { StatTile } from '../../ui/StatTile.tsx';
import { LightingSystemRow } from './LightingSystemRow.tsx';
import { useLightingSystems } from './queries.ts';
import { UngroupedLights } from './UngroupedLights.tsx';

function LightingTiles({ systems }: { systems: EvaluatedSystem[] }): ReactElement {
  const countSystems = (levels: LightingLevel[]): number =>
    systems.filter(({ level }) => levels.includes(level)).length;
  return (
    <Row align="stretch">
      <StatTile label="Below limit" value={countSystems(['below_limit'])} accent="danger" />
      <StatTile label="Warnings" value={countSystems(['at_limit', 'adjacent_outage'])} accent="warning" />
      <StatTile label="Lights out" value={sumBy(systems, (system) => system.failedLightIds.length)} />
    </Row>
  );
}

export function LightingListScreen(): ReactElement {
  const state = useLightingSystems();
  const { data: systems = [] } = state;

  return (
    <Screen title="Lighting limits">
      {state.status === 'ready' && <UngroupedLights systems={systems} />}
      <RecordList
        state={mapLoadState(state, () => sortBy(systems, [({ level }) => -LIGHTING_LEVELS.indexOf(level)]))}
        header={systems.length > 0 && <LightingTiles systems={systems} />}
        renderRow={(system) => <LightingSystemRow system={system} />}
        getSectionTitle={({ level, runwayName }) =>
          level === 'within_limit' ? runwayName : 'Needs attention'
        }
        empty={
          <EmptyState
            icon={Lightbulb}
            title="No runway lighting yet"
            message="Once your runways and their lights are on the map, they are grouped here by themselves."
            action={{ label: 'Open assets', onPress: () => router.push('/assets') }}
          />
        }
      />
    </Screen>
  );
}
