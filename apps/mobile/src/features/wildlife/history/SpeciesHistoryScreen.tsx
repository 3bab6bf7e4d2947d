import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { FallbackScreen } from '../../../ui/LoadFallback.tsx';
import { PermissionGuard } from '../../records/PermissionGuard.tsx';
import { SpeciesHistory } from './SpeciesHistory.tsx';

export function SpeciesHistoryScreen(): ReactElement {
  const { name } = useLocalSearchParams<{ name?: string }>();
  if (!name) return <FallbackScreen title="Species history" state={{ status: 'not_found' }} />;
  return (
    <PermissionGuard title="Species history" permission="safety:write">
      <SpeciesHistory name={name} />
    </PermissionGuard>
  );
}
