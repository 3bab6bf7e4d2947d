import type { CategoryQuery } from '@airfield/domain/maintenance/classification';
import type { ReactElement } from 'react';
import { useActiveRecords } from '../../sync/useActiveRecords.ts';
import { SelectChip } from '../../ui/SelectChip.tsx';
import { categoryCollection } from '../categories/queries.ts';
import { useCategoryOptions } from './useCategoryOptions.ts';

export interface CategoryFilterProps {
  filter: CategoryQuery;
  onFilterChange: (filter: CategoryQuery) => void;
}

/** Choosing a sub-category also chooses its category. */
export function CategoryChips({ filter, onFilterChange }: CategoryFilterProps): ReactElement {
  const { categoryOptions } = useCategoryOptions(filter.category);
  const { data: categories = [] } = useActiveRecords(categoryCollection);
  const pairs = categories
    .filter(({ name }) => !filter.category || name === filter.category)
    .flatMap(({ name, subCategories }) =>
      subCategories.map((subCategory) => ({ category: name, subCategory })),
    );
  const pairOptions = pairs.map(({ category, subCategory }, index) => ({
    value: index,
    label: subCategory,
    description: category,
  }));
  return (
    <>
      <SelectChip
        title="Category"
        options={[{ value: null, label: 'All categories' }, ...categoryOptions]}
        value={filter.category ?? null}
        onChange={(category) => onFilterChange(category ? { category } : {})}
      />
      <SelectChip
        title="Sub-category"
        options={[{ value: null, label: 'All sub-categories' }, ...pairOptions]}
        value={pairOptions.find(({ label }) => label === filter.subCategory)?.value ?? null}
        onChange={(index) => onFilterChange(pairs[index ?? -1] ?? { category: filter.category })}
      />
    </>
  );
}
