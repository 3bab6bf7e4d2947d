import type { CustomFieldModule, CustomFieldSet } from '@airfield/domain/customFields/schemas';
import type { FormField } from '@airfield/domain/forms/schemas';
import type { ApiClient } from '../apiClient.ts';

export function createCustomFieldSet(
  airport: { manager: ApiClient },
  module: CustomFieldModule,
  fields: FormField[],
): Promise<CustomFieldSet> {
  return airport.manager.post('custom-field-sets', { module, fields });
}
