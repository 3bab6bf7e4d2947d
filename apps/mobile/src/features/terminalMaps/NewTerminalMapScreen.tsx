import type { ReactElement } from 'react';
import { PermissionGuard } from '../records/PermissionGuard.tsx';
import { TerminalMapForm } from './TerminalMapForm.tsx';

export function NewTerminalMapScreen(): ReactElement {
  return (
    <PermissionGuard title="New terminal map" permission="settings:write">
      <TerminalMapForm />
    </PermissionGuard>
  );
}
