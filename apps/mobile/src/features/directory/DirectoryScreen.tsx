import { router, useLocalSearchParams } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { getCollectionPath } from '../../sync/collection.ts';
import { IconButton } from '../../ui/IconButton.tsx';
import { toOptions } from '../../ui/OptionSheet.tsx';
import { Screen, Toolbar } from '../../ui/Screen.tsx';
import { SearchField } from '../../ui/SearchField.tsx';
import { SegmentedControl } from '../../ui/SegmentedControl.tsx';
import { PermissionGuard } from '../records/PermissionGuard.tsx';
import { ContactList, LeaseList, PropertyList } from './DirectoryLists.tsx';

const TAB_LABELS = { contact: 'Contacts', property: 'Properties', lease: 'Leases' };
const TAB_OPTIONS = toOptions(TAB_LABELS);
const TAB_CONTENTS = { contact: ContactList, property: PropertyList, lease: LeaseList };

export function DirectoryScreen(): ReactElement {
  const parameters = useLocalSearchParams<{ tab?: string }>();
  const [entity, setEntity] = useState(
    TAB_OPTIONS.find(({ value }) => value === parameters.tab)?.value ?? 'contact',
  );
  const [search, setSearch] = useState('');
  const TabContent = TAB_CONTENTS[entity];
  const openForm = (): void => router.push(`${getCollectionPath(entity)}/new`);

  return (
    <PermissionGuard title="Directory" permission="directory:write">
      <Screen
        title="Directory"
        actions={<IconButton icon={Plus} label={`New ${entity}`} onPress={openForm} />}
      >
        <Toolbar>
          <SegmentedControl label="Show" options={TAB_OPTIONS} value={entity} onChange={setEntity} />
          <SearchField
            label={`Search ${TAB_LABELS[entity].toLowerCase()}`}
            value={search}
            onChange={setSearch}
          />
        </Toolbar>
        <TabContent search={search} onClearSearch={() => setSearch('')} onAdd={openForm} />
      </Screen>
    </PermissionGuard>
  );
}
