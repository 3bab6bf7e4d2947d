import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { FallbackScreen } from '../../ui/LoadFallback.tsx';
import { PermissionGuard } from '../records/PermissionGuard.tsx';
import { AssetForm } from './AssetForm.tsx';
import { useAsset } from './useAsset.ts';

export function EditAssetScreen(): ReactElement {
  const state = useAsset(useLocalSearchParams<{ id: string }>().id);
  if (state.status !== 'ready') return <FallbackScreen title="Edit asset" state={state} />;
  return (
    <PermissionGuard title="Edit asset" permission="asset:write">
      <AssetForm key={state.data.id} asset={state.data} />
    </PermissionGuard>
  );
}
