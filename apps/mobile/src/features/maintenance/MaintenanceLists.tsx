import { matchesCategory } from '@airfield/domain/maintenance/classification';
import { pmScheduleQuerySchema } from '@airfield/domain/maintenance/schemas';
import { sortBy } from 'es-toolkit/array';
import { router, useLocalSearchParams } from 'expo-router';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Gauge from 'lucide-react-native/icons/gauge';
import { useState, type ReactElement } from 'react';
import { usePermission } from '../../sync/airportContext.ts';
import { useActiveRecords } from '../../sync/useActiveRecords.ts';
import { ChipBar } from '../../ui/Chip.tsx';
import { EmptyState, NoMatches } from '../../ui/EmptyState.tsx';
import { mapLoadState } from '../../ui/loadState.ts';
import { toOptions } from '../../ui/OptionSheet.tsx';
import { RecordList } from '../../ui/RecordList.tsx';
import { SelectChip } from '../../ui/SelectChip.tsx';
import { CategoryChips, type CategoryFilterProps } from './CategoryChips.tsx';
import { MeterRow } from './MeterRow.tsx';
import { PmScheduleRow } from './PmScheduleRow.tsx';
import { meterCollection, usePmSchedules } from './queries.ts';
import { ReadingSheet } from './ReadingSheet.tsx';

const STATUS_LABELS = { overdue: 'Overdue', paused: 'Paused' };

export function PmScheduleList({ filter, onFilterChange }: CategoryFilterProps): ReactElement {
  const canWrite = usePermission('pm:write');
  const parameters = useLocalSearchParams();
  const [status, setStatus] = useState(pmScheduleQuerySchema.safeParse(parameters).data?.status);
  const schedules = usePmSchedules({ ...filter, status });

  function clearFilters(): void {
    setStatus(undefined);
    onFilterChange({});
  }

  function renderEmptyState(): ReactElement {
    if (status === 'overdue' && !filter.category)
      return (
        <EmptyState
          icon={CalendarCheck}
          tone="success"
          title="Nothing is overdue"
          message="No schedule is past its due date."
          action={{ label: 'See all schedules', onPress: clearFilters }}
        />
      );
    if (status || filter.category)
      return (
        <NoMatches
          filterLabels={[status && STATUS_LABELS[status], filter.category, filter.subCategory]}
          onClear={clearFilters}
        />
      );
    return (
      <EmptyState
        icon={CalendarClock}
        title="No schedules yet"
        message="A schedule raises a work order by date or by usage, so routine work is not forgotten."
        action={canWrite && { label: 'Add a schedule', onPress: () => router.push('/pm-schedules/new') }}
      />
    );
  }
  return (
    <>
      <ChipBar>
        <SelectChip
          title="Status"
          options={[{ value: null, label: 'Any status' }, ...toOptions(STATUS_LABELS)]}
          value={status ?? null}
          onChange={(value) => setStatus(value ?? undefined)}
        />
        <CategoryChips filter={filter} onFilterChange={onFilterChange} />
      </ChipBar>
      <RecordList
        state={schedules}
        renderRow={(schedule) => <PmScheduleRow schedule={schedule} />}
        empty={renderEmptyState()}
      />
    </>
  );
}

export function MeterList({ filter, onFilterChange }: CategoryFilterProps): ReactElement {
  const canWrite = usePermission('meter:write');
  const meters = mapLoadState(useActiveRecords(meterCollection), (allMeters) =>
    sortBy(
      allMeters.filter((meter) => matchesCategory(meter, filter)),
      ['name'],
    ),
  );
  const [readMeterId, setReadMeterId] = useState<string | null>(null);
  const readMeter = meters.data?.find(({ id }) => id === readMeterId);
  const emptyState = filter.category ? (
    <NoMatches filterLabels={[filter.category, filter.subCategory]} onClear={() => onFilterChange({})} />
  ) : (
    <EmptyState
      icon={Gauge}
      title="No meters yet"
      message="Track engine hours or miles, and service equipment by how much it is used."
      action={canWrite && { label: 'Add a meter', onPress: () => router.push('/meters/new') }}
    />
  );
  return (
    <>
      <ChipBar>
        <CategoryChips filter={filter} onFilterChange={onFilterChange} />
      </ChipBar>
      <RecordList
        state={meters}
        hasSeparateCards
        renderRow={(meter) => <MeterRow meter={meter} onAddReading={setReadMeterId} />}
        empty={emptyState}
      />
      {readMeter && <ReadingSheet meter={readMeter} onClose={() => setReadMeterId(null)} />}
    </>
  );
}
