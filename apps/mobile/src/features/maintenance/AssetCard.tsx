import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Card } from '../../ui/Card.tsx';
import { AssetRow } from '../assets/AssetRow.tsx';
import { useAssetLookup } from '../assets/catalog.ts';

export function AssetCard({ assetId }: { assetId: string }): ReactElement | null {
  const asset = useAssetLookup()(assetId);
  return asset ? (
    <Card>
      <AssetRow asset={asset} onPress={() => router.push(`/assets/${assetId}`)} />
    </Card>
  ) : null;
}
