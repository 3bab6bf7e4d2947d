import { useActiveRecords } from '../../sync/useActiveRecords.ts';
import type { Option } from '../../ui/OptionSheet.tsx';
import { categoryCollection, useCategoryNames } from '../categories/queries.ts';

function toOption(name: string): Option<string> {
  return { value: name, label: name };
}

export function useCategoryOptions(categoryName: string | undefined): {
  categoryOptions: Option<string>[];
  subCategoryOptions: Option<string>[];
} {
  const category = useActiveRecords(categoryCollection).data?.find(({ name }) => name === categoryName);
  return {
    categoryOptions: useCategoryNames().map(toOption),
    subCategoryOptions: category?.subCategories.map(toOption) ?? [],
  };
}
