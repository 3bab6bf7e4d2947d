import type { Category } from '@airfield/domain/categories/schemas';
import type { RecordTable } from '../../database/columns.ts';

/** The stored form of a record that names its category. */
export type WithCategoryId<Fields> = Omit<Fields, 'category'> & { categoryId: string };

export interface CategoryTables {
  categories: RecordTable<Category, 'subCategories'>;
}
