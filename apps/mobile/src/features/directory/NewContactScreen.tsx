import type { ReactElement } from 'react';
import { PermissionGuard } from '../records/PermissionGuard.tsx';
import { ContactForm } from './ContactForm.tsx';

export function NewContactScreen(): ReactElement {
  return (
    <PermissionGuard title="New contact" permission="directory:write">
      <ContactForm />
    </PermissionGuard>
  );
}
