import type { Asset } from '@airfield/domain/assets/schemas';
import { router } from 'expo-router';
import Move from 'lucide-react-native/icons/move';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactElement } from 'react';
import { IconButton } from '../../ui/IconButton.tsx';
import { OverflowMenu } from '../../ui/OverflowMenu.tsx';
import { ShapeEditor } from '../map/ShapeEditor.tsx';
import { useDeleteMenuItem } from '../records/useDeleteMenuItem.tsx';
import { useAssetMutations } from './mutations.ts';
import { assetCollection } from './queries.ts';

/** Moving is a button of its own because iOS cannot present the map's modal while it dismisses the menu's. */
export function AssetMenu({ asset }: { asset: Asset }): ReactElement {
  const { editAsset } = useAssetMutations();
  const deleteItem = useDeleteMenuItem(assetCollection, asset);
  const [movedAsset, setMovedAsset] = useState<Asset | null>(null);
  return (
    <>
      <IconButton icon={Move} label="Move asset" onPress={() => setMovedAsset(asset)} />
      <OverflowMenu
        title={asset.name}
        items={[
          { label: 'Edit asset', icon: Pencil, onPress: () => router.push(`/assets/${asset.id}/edit`) },
          deleteItem,
        ]}
      />
      {movedAsset && (
        <ShapeEditor
          title="Move asset"
          types={movedAsset.geometry.type === 'Point' ? ['Point'] : ['Polygon', 'LineString']}
          initialGeometry={movedAsset.geometry}
          layerNames={[movedAsset.layer]}
          onSave={(geometry) => editAsset(movedAsset, { geometry }) && setMovedAsset(null)}
          onClose={() => setMovedAsset(null)}
        />
      )}
    </>
  );
}
