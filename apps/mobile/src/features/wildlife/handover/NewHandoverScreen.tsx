import type { ReactElement } from 'react';
import { PermissionGuard } from '../../records/PermissionGuard.tsx';
import { HandoverForm } from './HandoverForm.tsx';

export function NewHandoverScreen(): ReactElement {
  return (
    <PermissionGuard title="Write handover" permission="safety:report">
      <HandoverForm />
    </PermissionGuard>
  );
}
