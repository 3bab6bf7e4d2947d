import { SURFACE_LAYER_NAMES } from '@airfield/domain/assets/locationName';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useNow } from '../../sync/useNow.ts';
import { useRecord } from '../../sync/useRecord.ts';
import { FallbackScreen } from '../../ui/LoadFallback.tsx';
import { useAssetCatalog, useLayerAssets } from '../assets/catalog.ts';
import { discrepancyCollection } from '../discrepancies/queries.ts';
import { PermissionGuard } from '../records/PermissionGuard.tsx';
import { NotamForm } from './NotamForm.tsx';

const TITLE = 'Record a NOTAM';

type RouteParameters = {
  /** Links the NOTAM to this discrepancy, and selects its surface. */
  discrepancyId?: string;
  /** Selects this surface. */
  surfaceName?: string;
};

export function NewNotamScreen(): ReactElement {
  const now = useNow();
  const { discrepancyId = null, surfaceName = null } = useLocalSearchParams<RouteParameters>();
  const discrepancy = useRecord(discrepancyCollection, discrepancyId);
  const catalog = useAssetCatalog();
  const surfaces = useLayerAssets(SURFACE_LAYER_NAMES);
  if (discrepancy.status === 'loading' || catalog.status === 'loading')
    return <FallbackScreen title={TITLE} state={{ status: 'loading' }} />;

  const selectedName = discrepancy.data?.locationName ?? surfaceName;
  const assetIds = surfaces.filter(({ name }) => name === selectedName).map(({ id }) => id);
  return (
    <PermissionGuard title={TITLE} permission="notam:write">
      <NotamForm
        draftKey={`notam:new:${discrepancyId ?? surfaceName}`}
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
