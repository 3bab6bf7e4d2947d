import type { ReactElement } from 'react';
import { PermissionGuard } from '../records/PermissionGuard.tsx';
import { LeaseForm } from './LeaseForm.tsx';

export function NewLeaseScreen(): ReactElement {
  return (
    <PermissionGuard title="New lease" permission="directory:write">
      <LeaseForm />
    </PermissionGuard>
  );
}
