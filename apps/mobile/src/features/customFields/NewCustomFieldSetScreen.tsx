import { customFieldModuleSchema } from '@airfield/domain/customFields/schemas';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { PermissionGuard } from '../records/PermissionGuard.tsx';
import { CustomFieldSetForm } from './CustomFieldSetForm.tsx';

export function NewCustomFieldSetScreen(): ReactElement {
  const module = customFieldModuleSchema.catch('wildlife').parse(useLocalSearchParams().module);
  return (
    <PermissionGuard title="Custom fields" permission="settings:write">
      <CustomFieldSetForm module={module} />
    </PermissionGuard>
  );
}
