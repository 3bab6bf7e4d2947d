import Search from 'lucide-react-native/icons/search';
import { useState, type ReactElement } from 'react';
import { EmptyState, NoMatches } from '../../ui/EmptyState.tsx';
import { RecordList } from '../../ui/RecordList.tsx';
import { Screen, Toolbar } from '../../ui/Screen.tsx';
import { SearchField } from '../../ui/SearchField.tsx';
import { TextButton } from '../../ui/TextButton.tsx';
import { useDebouncedSearch } from './useDebouncedSearch.ts';
import { useSearchResults } from './useSearchResults.tsx';

function SearchResults({ search, onClear }: { search: string; onClear: () => void }): ReactElement {
  const [expandedTitle, setExpandedTitle] = useState<string | null>(null);
  const results = useSearchResults(search, expandedTitle);
  const isTruncated = (title: string): boolean =>
    Boolean(results.data?.some((result) => result.sectionTitle === title && result.isTruncated));
  return (
    <RecordList
      state={results}
      renderRow={(result) => result.row}
      getSectionTitle={(result) => result.sectionTitle}
      renderSectionAction={(title) =>
        isTruncated(title) && (
          <TextButton
            label="Show more"
            accessibilityLabel={`Show more ${title.toLowerCase()}`}
            onPress={() => setExpandedTitle(title)}
          />
        )
      }
      empty={<NoMatches filterLabels={[`“${search}”`]} onClear={onClear} />}
    />
  );
}

export function SearchScreen(): ReactElement {
  const [text, setText] = useState('');
  const search = useDebouncedSearch(text);
  return (
    <Screen title="Search">
      <Toolbar>
        <SearchField label="Search everything" value={text} onChange={setText} autoFocus />
      </Toolbar>
      {search ? (
        <SearchResults search={search} onClear={() => setText('')} />
      ) : (
        <EmptyState
          icon={Search}
          title="Find anything"
          message="Work orders, discrepancies, hazards, NOTAMs, assets, parts, tasks and contacts."
        />
      )}
    </Screen>
  );
}
