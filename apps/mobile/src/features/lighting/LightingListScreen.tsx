import { describeMargin, describeWorkingCount, type EvaluatedSystem } from '@airfield/domain/lighting/limits';
import { formatSystemName, SYSTEM_TYPES } from '@airfield/domain/lighting/systemTypes';
import { sortBy } from 'es-toolkit/array';
import { router } from 'expo-router';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import { memo, type ReactElement } from 'react';
import { BarRow } from '../../ui/BarRow.tsx';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { RecordList } from '../../ui/RecordList.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { LEVEL_BADGES } from './levelAppearance.ts';
import { useLightingSystems } from './queries.ts';
import { UngroupedLights } from './UngroupedLights.tsx';

const LAYER_ORDER = [...SYSTEM_TYPES.keys()];

const SystemRow = memo(function SystemRow({ system }: { system: EvaluatedSystem }): ReactElement {
  const { label, tone } = LEVEL_BADGES[system.level];
  // Rounded down, so that a system below its limit never shows the limit's percentage.
  const workingPercent = Math.floor((100 * system.workingCount) / Math.max(1, system.lightCount));
  return (
    <BarRow
      title={formatSystemName(system)}
      valueText={`${workingPercent}%`}
      ratio={workingPercent / 100}
      tone={tone}
      caption={`${label} · ${describeWorkingCount(system)}\n${describeMargin(system)}`}
      onPress={() => router.push(`/lighting-systems/${system.id}`)}
    />
  );
});

export function LightingListScreen(): ReactElement {
  const state = useLightingSystems();
  const systems = sortBy(state.data ?? [], [
    'runwayName',
    ({ layer }) => LAYER_ORDER.indexOf(layer),
    'runwayEndIndex',
  ]);
  return (
    <Screen title="Lighting limits">
      {state.status === 'ready' && <UngroupedLights systems={systems} />}
      <RecordList
        state={state.status === 'ready' ? { ...state, data: systems } : state}
        renderRow={(system) => <SystemRow system={system} />}
        getSectionTitle={(system) => system.runwayName}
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
