import { SURFACE_LAYER_NAMES } from '@airfield/domain/assets/locationName';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useNow } from '../../sync/useNow.ts';
import { useRecord } from '../../sync/useRecord.ts';
import { FallbackScreen } from '../../ui/LoadFallback.tsx';
import { useAssetCatalog } from '../assets/catalog.ts';
import { discrepancyCollection } from '../discrepancies/queries.ts';
import { PermissionGuard } from '../records/PermissionGuard.tsx';
import { NotamForm } from './NotamForm.tsx';

const TITLE = 'Record a NOTAM';

/** The route parameter `discrepancyId` links the NOTAM to that finding and selects its surface. */
export function NewNotamScreen(): ReactElement {
  const now = useNow();
  const { discrepancyId = null } = useLocalSearchParams<{ discrepancyId?: string }>();
  const discrepancy = useRecord(discrepancyCollection, discrepancyId);
  const catalog = useAssetCatalog();
  if (discrepancy.status === 'loading' || catalog.status === 'loading')
    return <FallbackScreen title={TITLE} state={{ status: 'loading' }} />;

  const assetIds = (catalog.data ?? [])
    .filter((layer) => SURFACE_LAYER_NAMES.includes(layer.name))
    .flatMap((layer) => layer.assets)
    .filter((surface) => surface.name === discrepancy.data?.locationName)
    .map((surface) => surface.id);
  return (
    <PermissionGuard title={TITLE} permission="notam:write">
      <NotamForm
        initialFields={{
          number: '',
          text: '',
          assetIds,
          closesSurfaces: false,
          startsAt: now,
          endsAt: null,
          discrepancyId,
        }}
      />
    </PermissionGuard>
  );
}
