import { ASSET_STATUS_LABELS } from '@airfield/domain/assets/schemas';
import { describeSize } from '@airfield/domain/geometry/measurements';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useAirport, usePermission } from '../../sync/airportContext.ts';
import { BottomBar } from '../../ui/BottomBar.tsx';
import { ButtonRow } from '../../ui/Button.tsx';
import { Card } from '../../ui/Card.tsx';
import { DetailRow } from '../../ui/DetailRow.tsx';
import { FallbackScreen } from '../../ui/LoadFallback.tsx';
import { toOptions } from '../../ui/OptionSheet.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { ScrollContent } from '../../ui/ScrollContent.tsx';
import { SegmentedControl } from '../../ui/SegmentedControl.tsx';
import { RecordMap } from '../map/RecordMap.tsx';
import { MediaSection } from '../media/MediaSection.tsx';
import { RecordHeading } from '../records/RecordHeading.tsx';
import { ASSET_STATUS_TONES, getLayerAppearance } from './assetAppearance.ts';
import { MainAssetButton, NewWorkOrderButton, PrintLabelButton } from './AssetButtons.tsx';
import { AssetFacts } from './AssetFacts.tsx';
import { AssetHistorySection } from './AssetHistorySection.tsx';
import { AssetMenu } from './AssetMenu.tsx';
import { LightRowStatus } from './LightRowStatus.tsx';
import { useAssetMutations } from './mutations.ts';
import { listShownAttributes } from './shownAttributes.ts';
import { useAsset } from './useAsset.ts';

export function AssetScreen(): ReactElement {
  const state = useAsset(useLocalSearchParams<{ id: string }>().id);
  const { units } = useAirport();
  const canWrite = usePermission('asset:write');
  const canInspect = usePermission('inspection:run');
  const { setAssetStatus } = useAssetMutations();
  if (state.status !== 'ready') return <FallbackScreen title="Asset" state={state} />;

  const asset = state.data;
  const size = describeSize(asset.geometry, units);
  return (
    <Screen title="Asset" actions={canWrite && <AssetMenu asset={asset} />}>
      <ScrollContent onRefresh={state.refetch}>
        <RecordMap
          geometry={asset.geometry}
          title={asset.name}
          icon={getLayerAppearance(asset.layer).icon}
          tone={ASSET_STATUS_TONES[asset.status]}
          layerNames={[asset.layer]}
        />
        <RecordHeading recordId={asset.id} title={asset.name}>
          <AssetFacts asset={asset} />
        </RecordHeading>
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
          {size ? <DetailRow label="Size" value={size} /> : null}
          {listShownAttributes(asset.attributes).map(({ key, label, text }) => (
            <DetailRow key={key} label={label} value={text} />
          ))}
        </Card>
        {canInspect && (
          <ButtonRow>
            <NewWorkOrderButton asset={asset} variant="tinted" />
          </ButtonRow>
        )}
        <MediaSection entity="asset" record={asset} recordTitle={asset.name} />
        <AssetHistorySection assetId={asset.id} />
      </ScrollContent>
      <BottomBar>
        <PrintLabelButton asset={asset} />
        <MainAssetButton asset={asset} />
      </BottomBar>
    </Screen>
  );
}
