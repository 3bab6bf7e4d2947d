import { buildRenewal } from '@airfield/domain/directory/rules';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useRecord } from '../../sync/useRecord.ts';
import { FallbackScreen } from '../../ui/LoadFallback.tsx';
import { PermissionGuard } from '../records/PermissionGuard.tsx';
import { LeaseForm } from './LeaseForm.tsx';
import { leaseCollection } from './queries.ts';

export function NewLeaseScreen(): ReactElement {
  const { propertyId = '', previousLeaseId = null } = useLocalSearchParams<{
    propertyId?: string;
    previousLeaseId?: string;
  }>();
  const previousLease = useRecord(leaseCollection, previousLeaseId);

  if (previousLeaseId && previousLease.status !== 'ready')
    return <FallbackScreen title="New lease" state={previousLease} />;
  return (
    <PermissionGuard title="New lease" permission="directory:write">
      <LeaseForm initialFields={previousLease.data ? buildRenewal(previousLease.data) : { propertyId }} />
    </PermissionGuard>
  );
}
