import type { AssetSummary } from '@airfield/domain/assets/schemas';
import { listUngroupedLights } from '@airfield/domain/lighting/groupLights';
import type { LightingSystem } from '@airfield/domain/lighting/schemas';
import { formatSystemName } from '@airfield/domain/lighting/systemTypes';
import { formatCount } from '@airfield/domain/text/format';
import { sortBy } from 'es-toolkit/array';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import { useState, type ReactElement } from 'react';
import { usePermission } from '../../sync/airportContext.ts';
import { useRecordMutations } from '../../sync/useRecordMutations.ts';
import { Banner } from '../../ui/Banner.tsx';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { mapLoadState } from '../../ui/loadState.ts';
import { ModalScreen } from '../../ui/ModalScreen.tsx';
import { OptionSheet } from '../../ui/OptionSheet.tsx';
import { RecordList } from '../../ui/RecordList.tsx';
import { Toolbar } from '../../ui/Screen.tsx';
import { AssetRow } from '../assets/AssetRow.tsx';
import { useAssetCatalog } from '../assets/catalog.ts';
import { lightingSystemCollection } from './queries.ts';

/** Tells a manager of the lights that geometry could not place, and adds each to the system that they choose. */
export function UngroupedLights({ systems }: { systems: LightingSystem[] }): ReactElement | null {
  const { updateRecord } = useRecordMutations(lightingSystemCollection);
  const [isOpen, setIsOpen] = useState(false);
  const [selectedLight, setSelectedLight] = useState<AssetSummary | null>(null);
  const lights = mapLoadState(useAssetCatalog(), (layers) =>
    listUngroupedLights(
      layers.flatMap((layer) => layer.assets),
      systems,
    ),
  );
  const lightCount = lights.data?.length ?? 0;
  if (!usePermission('settings:write')) return null;

  function addLight(systemId: string, lightId: string): void {
    const system = systems.find(({ id }) => id === systemId);
    if (system) updateRecord(system, { addedLightIds: [...system.addedLightIds, lightId] });
  }

  return (
    <>
      {lightCount > 0 && (
        <Toolbar>
          <Banner
            icon={Lightbulb}
            tone="warning"
            title={`${formatCount(lightCount, 'light is', 'lights are')} in no system`}
            message="Choose a system, so that outages count toward its limit."
            onPress={() => setIsOpen(true)}
          />
        </Toolbar>
      )}
      {isOpen && (
        <ModalScreen title="Lights in no system" onClose={() => setIsOpen(false)}>
          <RecordList
            state={lights}
            renderRow={(light) => <AssetRow asset={light} onPress={() => setSelectedLight(light)} />}
            empty={
              <EmptyState
                icon={Lightbulb}
                tone="success"
                title="All lights are grouped"
                message="Every runway light counts toward a limit."
              />
            }
          />
          {selectedLight && (
            <OptionSheet
              title={`Add ${selectedLight.name} to`}
              options={sortBy(systems, [({ layer }) => layer !== selectedLight.layer]).map((system) => ({
                value: system.id,
                label: formatSystemName(system),
                description: system.runwayName,
              }))}
              onSelect={(systemId) => addLight(systemId, selectedLight.id)}
              onClose={() => setSelectedLight(null)}
            />
          )}
        </ModalScreen>
      )}
    </>
  );
}
