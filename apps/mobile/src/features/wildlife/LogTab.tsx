import { router } from 'expo-router';
import Bird from 'lucide-react-native/icons/bird';
import type { ReactElement } from 'react';
import { usePermission } from '../../sync/airportContext.ts';
import { ChipBar } from '../../ui/Chip.tsx';
import { EmptyState, NoMatches } from '../../ui/EmptyState.tsx';
import { EventList } from './EventList.tsx';
import { useEventFilters } from './filters.tsx';
import { HandoverBanner } from './handover/HandoverBanner.tsx';

const IMPORT_ACTION = { label: 'Import FAA strikes', onPress: () => router.push('/imports?kind=strikes') };

export function LogTab(): ReactElement {
  const canImport = usePermission('settings:write');
  const { filters, filterChips, activeLabels, clearFilters } = useEventFilters();
  const emptyState =
    activeLabels.length > 0 ? (
      <NoMatches filterLabels={activeLabels} onClear={clearFilters} />
    ) : (
      <EmptyState
        icon={Bird}
        title="No wildlife logged yet"
        message="Log each sighting and strike below. They build your trends, your map and your handovers."
        action={canImport && IMPORT_ACTION}
      />
    );

  return (
    <>
      <ChipBar>{filterChips}</ChipBar>
      <HandoverBanner />
      <EventList filters={filters} empty={emptyState} />
    </>
  );
}
