import type { ReactElement } from 'react';
import { PermissionGuard } from '../records/PermissionGuard.tsx';
import { MeterForm } from './MeterForm.tsx';

export function NewMeterScreen(): ReactElement {
  return (
    <PermissionGuard title="New meter" permission="meter:write">
      <MeterForm />
    </PermissionGuard>
  );
}
