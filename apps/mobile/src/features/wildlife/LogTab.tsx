import Bird from 'lucide-react-native/icons/bird';
import type { ReactElement } from 'react';
import { ChipBar } from '../../ui/Chip.tsx';
import { EmptyState, NoMatches } from '../../ui/EmptyState.tsx';
import { EventList } from './EventList.tsx';
import { useEventFilters } from './filters.tsx';

export function LogTab(): ReactElement {
  const { filters, filterChips, activeLabels, clearFilters } = useEventFilters(null);
  const emptyState =
    activeLabels.length > 0 ? (
      <NoMatches filterLabels={activeLabels} onClear={clearFilters} />
    ) : (
      <EmptyState
        icon={Bird}
        title="No wildlife logged yet"
        message="Log each sighting and strike below. They build your trends, your map and your handovers."
      />
    );

  return (
    <>
      <ChipBar>{filterChips}</ChipBar>
      <EventList filters={filters} empty={emptyState} />
    </>
  );
}
