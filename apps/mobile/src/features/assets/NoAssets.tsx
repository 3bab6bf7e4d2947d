import { router } from 'expo-router';
import Layers from 'lucide-react-native/icons/layers';
import type { ReactElement } from 'react';
import { usePermission } from '../../sync/airportContext.ts';
import { EmptyState } from '../../ui/EmptyState.tsx';

const IMPORT_ACTION = { label: 'Import your map', onPress: () => router.push('/imports?kind=assets') };
const ADD_ACTION = { label: 'Add asset', onPress: () => router.push('/assets/new') };

/** Set `hasAction` only outside a modal, since a route would open under one. */
export function NoAssets({ hasAction = false }: { hasAction?: boolean }): ReactElement {
  const canWrite = usePermission('asset:write');
  const action = usePermission('settings:write') ? IMPORT_ACTION : ADD_ACTION;
  return (
    <EmptyState
      icon={Layers}
      title="No assets yet"
      message="Runways, lights and signs appear here once they are imported or added."
      action={hasAction && canWrite && action}
    />
  );
}
