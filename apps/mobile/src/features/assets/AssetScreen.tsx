import { ASSET_STATUS_LABELS } from '@airfield/domain/assets/schemas';
import { describeSize } from '@airfield/domain/geometry/measurements';
import { isArea } from '@airfield/domain/geometry/positions';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useAirport, usePermission } from '../../sync/airportContext.ts';
import { BottomBar } from '../../ui/BottomBar.tsx';
import { Card } from '../../ui/Card.tsx';
import { DetailRow } from '../../ui/DetailRow.tsx';
import { FallbackScreen } from '../../ui/LoadFallback.tsx';
import { toOptions } from '../../ui/OptionSheet.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { ScrollContent } from '../../ui/ScrollContent.tsx';
import { SegmentedControl } from '../../ui/SegmentedControl.tsx';
import { RecordMap } from '../map/RecordMap.tsx';
import { MediaSection } from '../media/MediaSection.tsx';
import { NotamCard } from '../notams/NotamCard.tsx';
import { useAssetNotams, useClosureHighlights } from '../notams/queries.ts';
import { RecordHeading } from '../records/RecordHeading.tsx';
import { AssetActions } from './AssetActions.tsx';
import { buildAssetMarker } from './assetAppearance.ts';
import { AssetButtons } from './AssetButtons.tsx';
import { AssetFacts } from './AssetFacts.tsx';
import { AssetHistorySection } from './AssetHistorySection.tsx';
import { AssetMenu } from './AssetMenu.tsx';
import { LightRowStatus } from './LightRowStatus.tsx';
import { useAssetMutations } from './mutations.ts';
import { listFormattedAttributes } from './shownAttributes.ts';
import { useAsset } from './useAsset.ts';

export function AssetScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const state = useAsset(id);
  const notams = useAssetNotams(id);
  const closureHighlights = useClosureHighlights();
  const { units } = useAirport();
  const canWrite = usePermission('asset:write');
  const canInspect = usePermission('inspection:run');
  const { setAssetStatus } = useAssetMutations();
  if (state.status !== 'ready') return <FallbackScreen title="Asset" state={state} />;

  const asset = state.data;
  const size = describeSize(asset.geometry, units);
  const { icon, tone } = buildAssetMarker(asset);
  const closure = closureHighlights.find(({ assetId }) => assetId === id);
  return (
    <Screen title="Asset" actions={canWrite && <AssetMenu asset={asset} />}>
      <ScrollContent onRefresh={state.refetch}>
        <RecordHeading recordId={asset.id} title={asset.name}>
          <AssetFacts asset={asset} />
        </RecordHeading>
        <RecordMap
          geometry={asset.geometry}
          title={asset.name}
          icon={icon}
          tone={closure?.tone ?? tone}
          layerNames={[asset.layer]}
          highlights={closureHighlights}
        />
        <NotamCard notams={notams} />
        {canWrite && (
          <SegmentedControl
            label="Status"
            options={toOptions(ASSET_STATUS_LABELS)}
            value={asset.status}
            onChange={(status) => setAssetStatus(asset, status)}
          />
        )}
        <LightRowStatus asset={asset} />
        <Card>
          <DetailRow label="Layer" value={asset.layer} />
          {size ? <DetailRow label={isArea(asset.geometry) ? 'Size' : 'Mapped length'} value={size} /> : null}
          {listFormattedAttributes(asset.attributes, units).map(({ key, label, text }) => (
            <DetailRow key={key} label={label} value={text} />
          ))}
        </Card>
        {canInspect && <AssetActions assetId={asset.id} />}
        <MediaSection entity="asset" record={asset} recordTitle={asset.name} />
        <AssetHistorySection assetId={asset.id} />
      </ScrollContent>
      <BottomBar>
        <AssetButtons asset={asset} />
      </BottomBar>
    </Screen>
  );
}
