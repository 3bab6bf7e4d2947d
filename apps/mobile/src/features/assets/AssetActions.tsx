import { router } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactElement } from 'react';
import { Card } from '../../ui/Card.tsx';
import { IconTile } from '../../ui/IconTile.tsx';
import { ListRow } from '../../ui/ListRow.tsx';

export function openNewWorkOrder(assetId: string): void {
  router.push(`/work-orders/new?assetIds=${assetId}`);
}

/** Starts a record about the asset. */
export function AssetActions({ assetId }: { assetId: string }): ReactElement {
  return (
    <Card>
      <ListRow
        title="Report a discrepancy"
        leading={<IconTile icon={TriangleAlert} tone="warning" size={32} />}
        onPress={() => router.push(`/discrepancies/new?assetId=${assetId}`)}
      />
      <ListRow
        title="New work order"
        leading={<IconTile icon={Wrench} size={32} />}
        onPress={() => openNewWorkOrder(assetId)}
      />
    </Card>
  );
}
