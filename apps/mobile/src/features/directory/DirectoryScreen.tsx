import { router } from 'expo-router';
import Contact from 'lucide-react-native/icons/contact';
import FileText from 'lucide-react-native/icons/file-text';
import LandPlot from 'lucide-react-native/icons/land-plot';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { getCollectionPath } from '../../sync/collection.ts';
import { EmptyState, NoMatches } from '../../ui/EmptyState.tsx';
import { IconButton } from '../../ui/IconButton.tsx';
import { toOptions } from '../../ui/OptionSheet.tsx';
import { Screen, Toolbar } from '../../ui/Screen.tsx';
import { SearchField } from '../../ui/SearchField.tsx';
import { SegmentedControl } from '../../ui/SegmentedControl.tsx';
import { PermissionGuard } from '../records/PermissionGuard.tsx';
import { ContactList, LeaseList, PropertyList } from './DirectoryLists.tsx';

const TAB_LABELS = { contact: 'Contacts', property: 'Properties', lease: 'Leases' };

const TABS = {
  contact: {
    List: ContactList,
    icon: Contact,
    message: 'Keep the tower, airlines, tenants and contractors one tap from a call.',
  },
  property: {
    List: PropertyList,
    icon: LandPlot,
    message: 'Outline hangars and plots on the map, and see who leases each.',
  },
  lease: {
    List: LeaseList,
    icon: FileText,
    message: 'Managers are alerted 90 and 30 days before a lease ends.',
  },
};

export function DirectoryScreen(): ReactElement {
  const [entity, setEntity] = useState<keyof typeof TABS>('contact');
  const [search, setSearch] = useState('');
  const { List, icon, message } = TABS[entity];
  const pluralNoun = TAB_LABELS[entity].toLowerCase();
  const openForm = (): void => router.push(`${getCollectionPath(entity)}/new`);
  const emptyState = search ? (
    <NoMatches filterLabels={[`“${search}”`]} onClear={() => setSearch('')} />
  ) : (
    <EmptyState
      icon={icon}
      title={`No ${pluralNoun} here`}
      message={message}
      action={{ label: `Add a ${entity}`, onPress: openForm }}
    />
  );

  return (
    <PermissionGuard title="Directory" permission="directory:write">
      <Screen
        title="Directory"
        actions={<IconButton icon={Plus} label={`New ${entity}`} onPress={openForm} />}
      >
        <Toolbar>
          <SegmentedControl
            label="Show"
            options={toOptions(TAB_LABELS)}
            value={entity}
            onChange={setEntity}
          />
          <SearchField label={`Search ${pluralNoun}`} value={search} onChange={setSearch} />
        </Toolbar>
        <List search={search} empty={emptyState} />
      </Screen>
    </PermissionGuard>
  );
}
