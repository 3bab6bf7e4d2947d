import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useRecord } from '../../sync/useRecord.ts';
import { FallbackScreen } from '../../ui/LoadFallback.tsx';
import { useAssetCatalog, useAssetLookup } from '../assets/catalog.ts';
import { inspectionCollection } from '../inspections/queries.ts';
import { PermissionGuard } from '../records/PermissionGuard.tsx';
import { DiscrepancyForm } from './DiscrepancyForm.tsx';

export function NewDiscrepancyScreen(): ReactElement {
  const {
    inspectionId = null,
    fieldKey = null,
    assetId,
  } = useLocalSearchParams<{ inspectionId?: string; fieldKey?: string; assetId?: string }>();
  const { data: inspection } = useRecord(inspectionCollection, inspectionId);
  const catalog = useAssetCatalog();
  const asset = useAssetLookup()(assetId ?? inspection?.assetId);
  if (assetId && catalog.status === 'loading')
    return <FallbackScreen title="New discrepancy" state={catalog} />;

  return (
    <PermissionGuard title="New discrepancy" permission="inspection:run">
      <DiscrepancyForm inspectionId={inspectionId} fieldKey={fieldKey} asset={asset} />
    </PermissionGuard>
  );
}
