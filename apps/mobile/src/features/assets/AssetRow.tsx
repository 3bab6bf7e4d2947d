import { ASSET_STATUS_LABELS, type AssetStatus, type AssetSummary } from '@airfield/domain/assets/schemas';
import { describeSize } from '@airfield/domain/geometry/measurements';
import { joinDetails } from '@airfield/domain/text/format';
import type { ReactElement, ReactNode } from 'react';
import { useAirport } from '../../sync/airportContext.ts';
import { Badge } from '../../ui/Badge.tsx';
import { IconTile } from '../../ui/IconTile.tsx';
import { Row } from '../../ui/layout.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { LocationBadge } from '../../ui/LocationBadge.tsx';
import { Text } from '../../ui/Text.tsx';
import { useLocator } from '../map/useLocator.ts';
import { SyncBadge } from '../sync/SyncBadge.tsx';
import { ASSET_STATUS_TONES, getLayerAppearance } from './assetAppearance.ts';

export function AssetStatusBadge({ status }: { status: AssetStatus }): ReactElement {
  return <Badge label={ASSET_STATUS_LABELS[status]} tone={ASSET_STATUS_TONES[status]} />;
}

export function AssetLocationBadge({ asset }: { asset: AssetSummary }): ReactElement {
  return <LocationBadge locationName={useLocator().getAssetLocationName(asset)} />;
}

interface AssetRowProps {
  asset: AssetSummary;
  trailing?: ReactNode;
  onPress?: () => void;
}

export function AssetRow({ asset, trailing, onPress }: AssetRowProps): ReactElement {
  // The parts of a taxiway share one name, so only their sizes tell them apart.
  const size = describeSize(asset.geometry, useAirport().units);
  return (
    <ListRow
      title={asset.name}
      leading={<IconTile {...getLayerAppearance(asset.layer)} />}
      trailing={trailing}
      onPress={onPress}
    >
      <Row wrap>
        <AssetLocationBadge asset={asset} />
        {asset.status === 'in_service' ? (
          <Text variant="caption">{joinDetails(asset.layer, size)}</Text>
        ) : (
          <AssetStatusBadge status={asset.status} />
        )}
        <SyncBadge recordId={asset.id} />
      </Row>
    </ListRow>
  );
}
