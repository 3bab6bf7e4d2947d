import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { PermissionGuard } from '../records/PermissionGuard.tsx';
import { AssetForm } from './AssetForm.tsx';

export function NewAssetScreen(): ReactElement {
  const { layer } = useLocalSearchParams<{ layer?: string }>();
  return (
    <PermissionGuard title="New asset" permission="asset:write">
      <AssetForm initialLayerName={layer} />
    </PermissionGuard>
  );
}
