import type { Asset, AssetLayer } from '@airfield/domain/assets/schemas';
import type { Page } from '@airfield/domain/records/pagination';
import { formatCount } from '@airfield/domain/text/format';
import Layers from 'lucide-react-native/icons/layers';
import { useState, type ReactElement } from 'react';
import type { Collection } from '../../sync/collection.ts';
import { useAirportView } from '../../sync/useAirportView.ts';
import { useRecordHistory } from '../../sync/useRecordHistory.ts';
import { ChipBar } from '../../ui/Chip.tsx';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { RecordList } from '../../ui/RecordList.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { SelectChip } from '../../ui/SelectChip.tsx';

const assetCollection: Collection<Asset> = {
  entity: 'asset',
  permission: 'airport:read',
  activeSet: null,
  getTitle: (asset) => asset.name,
};

export function MapScreen(): ReactElement {
  const [layer, setLayer] = useState<string | null>(null);
  const layers =
    useAirportView<Page<AssetLayer>>({ path: '/asset-layers', entities: ['asset'] }).data?.items ?? [];
  const assets = useRecordHistory(assetCollection, { query: { layer }, matches: () => true });
  const layerOptions = layers.map(({ name, assetCount }) => ({
    value: name,
    label: name,
    description: formatCount(assetCount, 'asset'),
  }));
  return (
    <Screen title="Map" variant="tab">
      <ChipBar>
        <SelectChip
          title="Layer"
          options={[{ value: null, label: 'All layers' }, ...layerOptions]}
          value={layer}
          onChange={setLayer}
        />
      </ChipBar>
      <RecordList
        state={assets}
        getSectionTitle={(asset) => asset.layer}
        renderRow={(asset) => <ListRow title={asset.name} />}
        empty={
          <EmptyState
            icon={Layers}
            title="No assets yet"
            message="Runways, lights and signs appear here once the airfield map is imported."
          />
        }
      />
    </Screen>
  );
}
