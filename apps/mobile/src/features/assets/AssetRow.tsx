import { ASSET_STATUS_LABELS, type AssetStatus, type AssetSummary } from '@airfield/domain/assets/schemas';
import type { ReactElement, ReactNode } from 'react';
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
          <Text variant="caption">{asset.layer}</Text>
        ) : (
          <AssetStatusBadge status={asset.status} />
        )}
        <SyncBadge recordId={asset.id} />
      </Row>
    </ListRow>
  );
}
