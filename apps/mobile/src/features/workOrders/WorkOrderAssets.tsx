import { compact, sortBy } from 'es-toolkit/array';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Card } from '../../ui/Card.tsx';
import { Section } from '../../ui/Section.tsx';
import { TextButton } from '../../ui/TextButton.tsx';
import { AssetRow } from '../assets/AssetRow.tsx';
import { useAssetLookup } from '../assets/catalog.ts';

const COLLAPSED_ASSET_COUNT = 5;

export function WorkOrderAssets({ assetIds }: { assetIds: string[] }): ReactElement | null {
  const assets = compact(assetIds.map(useAssetLookup()));
  const [isExpanded, setIsExpanded] = useState(false);
  const shownAssets = sortBy(assets, ['name']).slice(0, isExpanded ? undefined : COLLAPSED_ASSET_COUNT);
  if (assets.length === 0) return null;

  const expandButton = <TextButton label={`Show all ${assets.length}`} onPress={() => setIsExpanded(true)} />;
  return (
    <Section title="Assets" action={shownAssets.length < assets.length && expandButton}>
      <Card>
        {shownAssets.map((asset) => (
          <AssetRow key={asset.id} asset={asset} onPress={() => router.push(`/assets/${asset.id}`)} />
        ))}
      </Card>
    </Section>
  );
}
