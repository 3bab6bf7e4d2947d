import { CUSTOM_FIELD_MODULE_LABELS, type CustomFieldSet } from '@airfield/domain/customFields/schemas';
import { ALL_RECORDS, type Collection } from '../../sync/collection.ts';

export const customFieldSetCollection: Collection<CustomFieldSet> = {
  entity: 'custom_field_set',
  permission: 'airport:read',
  activeSet: ALL_RECORDS,
  getTitle: (fieldSet) => CUSTOM_FIELD_MODULE_LABELS[fieldSet.module],
  hasForm: true,
  fields: { fields: { label: 'Fields' } },
};
