import { getPropertyArea } from '@airfield/domain/directory/rules';
import type { PropertyFields } from '@airfield/domain/directory/schemas';
import { useRecordMutations } from '../../sync/useRecordMutations.ts';
import { propertyCollection } from './queries.ts';

export function useCreateProperty(): (id: string, fields: PropertyFields) => boolean {
  const { createRecord } = useRecordMutations(propertyCollection);
  return (id, fields) =>
    createRecord({ id, ...fields }, { areaM2: getPropertyArea(fields.geometry), leases: [], media: [] });
}
