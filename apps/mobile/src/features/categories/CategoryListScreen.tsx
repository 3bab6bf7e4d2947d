import type { Category } from '@airfield/domain/categories/schemas';
import { sortBy } from 'es-toolkit/array';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Tag from 'lucide-react-native/icons/tag';
import type { ReactElement } from 'react';
import { useActiveRecords } from '../../sync/useActiveRecords.ts';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { IconButton } from '../../ui/IconButton.tsx';
import { IconTile } from '../../ui/IconTile.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { mapLoadState } from '../../ui/loadState.ts';
import { RecordList } from '../../ui/RecordList.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { PermissionGuard } from '../records/PermissionGuard.tsx';
import { getCategoryIcon } from './getCategoryIcon.ts';
import { categoryCollection } from './queries.ts';

function openNewCategory(): void {
  router.push('/categories/new');
}

function renderCategoryRow({ id, name, subCategories }: Category): ReactElement {
  return (
    <ListRow
      title={name}
      subtitle={subCategories.join(', ') || 'No sub-categories'}
      leading={<IconTile icon={getCategoryIcon(name)} />}
      onPress={() => router.push(`/categories/${id}/edit`)}
    />
  );
}

export function CategoryListScreen(): ReactElement {
  const categories = useActiveRecords(categoryCollection);
  return (
    <PermissionGuard title="Categories" permission="settings:write">
      <Screen
        title="Categories"
        actions={<IconButton icon={Plus} label="New category" onPress={openNewCategory} />}
      >
        <RecordList
          state={mapLoadState(categories, (records) => sortBy(records, ['name']))}
          renderRow={renderCategoryRow}
          empty={
            <EmptyState
              icon={Tag}
              title="No categories"
              message="Each work order and maintenance schedule needs one."
              action={{ label: 'Add a category', onPress: openNewCategory }}
            />
          }
        />
      </Screen>
    </PermissionGuard>
  );
}
