import type { Category } from '@airfield/domain/categories/schemas';
import { ALL_RECORDS, type Collection } from '../../sync/collection.ts';
import { useActiveRecords } from '../../sync/useActiveRecords.ts';

export const categoryCollection: Collection<Category> = {
  entity: 'category',
  permission: 'airport:read',
  activeSet: ALL_RECORDS,
  getTitle: (category) => category.name,
  hasForm: true,
  fields: { name: { label: 'Name' }, subCategories: { label: 'Sub-categories' } },
};

export function useCategoryNames(): string[] {
  const { data: categories = [] } = useActiveRecords(categoryCollection);
  return categories.map((category) => category.name).sort();
}
