import { LEASE_STATUS_LABELS, type LeaseStatus } from '@airfield/domain/directory/schemas';
import Contact from 'lucide-react-native/icons/contact';
import FileText from 'lucide-react-native/icons/file-text';
import LandPlot from 'lucide-react-native/icons/land-plot';
import { useState, type ReactElement } from 'react';
import { Chip, ChipBar } from '../../ui/Chip.tsx';
import { EmptyState, NoMatches } from '../../ui/EmptyState.tsx';
import { Column } from '../../ui/layout.tsx';
import { toOptions } from '../../ui/OptionSheet.tsx';
import { RecordList } from '../../ui/RecordList.tsx';
import { ImportLink } from '../imports/ImportLink.tsx';
import { useDebouncedSearch } from '../search/useDebouncedSearch.ts';
import { ContactRow } from './ContactRow.tsx';
import { LeaseRow } from './LeaseRow.tsx';
import { PropertyRow } from './PropertyRow.tsx';
import { useContacts, useLeases, useProperties } from './queries.ts';

interface DirectoryListProps {
  search: string;
  onClearSearch: () => void;
  onAdd: () => void;
}

export function ContactList({ search, onClearSearch, onAdd }: DirectoryListProps): ReactElement {
  const emptyState = search ? (
    <NoMatches filterLabels={[`“${search}”`]} onClear={onClearSearch} />
  ) : (
    <Column>
      <EmptyState
        icon={Contact}
        title="No contacts yet"
        message="Keep the tower, airlines and tenants one tap from a call."
        action={{ label: 'Add a contact', onPress: onAdd }}
      />
      <ImportLink kind="contacts" />
    </Column>
  );
  return (
    <RecordList
      state={useContacts(search)}
      renderRow={(contact) => <ContactRow contact={contact} />}
      getSectionTitle={({ org }) => org || 'Other contacts'}
      empty={emptyState}
    />
  );
}

export function PropertyList({ search, onClearSearch, onAdd }: DirectoryListProps): ReactElement {
  const emptyState = search ? (
    <NoMatches filterLabels={[`“${search}”`]} onClear={onClearSearch} />
  ) : (
    <EmptyState
      icon={LandPlot}
      title="No properties yet"
      message="Outline hangars and plots on the map, and see who leases each."
      action={{ label: 'Add a property', onPress: onAdd }}
    />
  );
  return (
    <RecordList
      state={useProperties(useDebouncedSearch(search))}
      renderRow={(property) => <PropertyRow property={property} />}
      empty={emptyState}
    />
  );
}

export function LeaseList({ search, onClearSearch, onAdd }: DirectoryListProps): ReactElement {
  const [status, setStatus] = useState<LeaseStatus>('active');
  const emptyState = search ? (
    <NoMatches filterLabels={[`“${search}”`, LEASE_STATUS_LABELS[status]]} onClear={onClearSearch} />
  ) : (
    <Column>
      <EmptyState
        icon={FileText}
        title={`No ${LEASE_STATUS_LABELS[status].toLowerCase()} leases`}
        message="Managers are alerted 90 and 30 days before a lease ends."
        action={{ label: 'Add a lease', onPress: onAdd }}
      />
      <ImportLink kind="leases" />
    </Column>
  );
  return (
    <>
      <ChipBar>
        {toOptions(LEASE_STATUS_LABELS).map(({ value, label }) => (
          <Chip
            key={value}
            role="radio"
            label={label}
            isSelected={value === status}
            onPress={() => setStatus(value)}
          />
        ))}
      </ChipBar>
      <RecordList
        key={status}
        state={useLeases(status, useDebouncedSearch(search))}
        renderRow={(lease) => <LeaseRow lease={lease} />}
        empty={emptyState}
      />
    </>
  );
}
