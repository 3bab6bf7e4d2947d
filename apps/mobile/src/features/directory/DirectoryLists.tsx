import { LEASE_STATUS_LABELS, type LeaseStatus } from '@airfield/domain/directory/schemas';
import { useState, type ReactElement } from 'react';
import { Chip, ChipBar } from '../../ui/Chip.tsx';
import { toOptions } from '../../ui/OptionSheet.tsx';
import { RecordList } from '../../ui/RecordList.tsx';
import { useDebouncedSearch } from '../search/useDebouncedSearch.ts';
import { ContactRow } from './ContactRow.tsx';
import { LeaseRow } from './LeaseRow.tsx';
import { PropertyRow } from './PropertyRow.tsx';
import { useContacts, useLeases, useProperties } from './queries.ts';

interface DirectoryListProps {
  search: string;
  empty: ReactElement;
}

export function ContactList({ search, empty }: DirectoryListProps): ReactElement {
  const contacts = useContacts(search);
  return (
    <RecordList
      state={contacts}
      renderRow={(contact) => <ContactRow contact={contact} />}
      getSectionTitle={({ org }) => org || 'Other contacts'}
      empty={empty}
    />
  );
}

export function PropertyList({ search, empty }: DirectoryListProps): ReactElement {
  return (
    <RecordList
      state={useProperties(useDebouncedSearch(search))}
      renderRow={(property) => <PropertyRow property={property} />}
      empty={empty}
    />
  );
}

export function LeaseList({ search, empty }: DirectoryListProps): ReactElement {
  const [status, setStatus] = useState<LeaseStatus>('active');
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
        empty={empty}
      />
    </>
  );
}
