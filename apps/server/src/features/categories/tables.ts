import type { Category } from '@airfield/domain/categories/schemas';
import type { RecordTable } from '../../database/columns.ts';

export interface CategoryTables {
  categories: RecordTable<Category, 'subCategories'>;
}
