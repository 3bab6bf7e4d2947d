import {
  INSPECTION_STATUS_LABELS,
  type Inspection,
  type InspectionStatus,
} from '@airfield/domain/inspections/schemas';
import { capitalizeText } from '@airfield/domain/text/format';
import { countDaysBetween, toAirportTime } from '@airfield/domain/time/airportTime';
import { formatDate, formatDay, type AirportClock } from '@airfield/domain/time/format';
import { unionBy } from 'es-toolkit/array';
import { router } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Flag from 'lucide-react-native/icons/flag';
import Plus from 'lucide-react-native/icons/plus';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactElement } from 'react';
import { useAirportClock } from '../../sync/airportContext.ts';
import { Card } from '../../ui/Card.tsx';
import { EmptyState, NoMatches } from '../../ui/EmptyState.tsx';
import { IconButton } from '../../ui/IconButton.tsx';
import { mapLoadState } from '../../ui/loadState.ts';
import { OverflowMenu, type MenuItem } from '../../ui/OverflowMenu.tsx';
import { RecordList } from '../../ui/RecordList.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { PermissionGuard } from '../records/PermissionGuard.tsx';
import { useDebouncedSearch } from '../search/useDebouncedSearch.ts';
import { NoTemplates } from '../templates/NoTemplates.tsx';
import { useAvailableTemplates } from '../templates/queries.ts';
import { Completion } from './Completion.tsx';
import { InspectionFilterBar } from './InspectionFilterBar.tsx';
import { InspectionRow } from './InspectionRow.tsx';
import {
  isCurrentOnly,
  sortInspections,
  useInspections,
  useInspectionsDueToday,
  type InspectionFilters,
} from './queries.ts';

const NO_FILTERS: InspectionFilters = { search: '', dueDate: null, status: null };

const SECTION_TITLES: Partial<Record<InspectionStatus, string>> = {
  in_progress: 'In progress',
  submitted: 'Awaiting review',
};

const MENU_ITEMS: MenuItem[] = [
  { label: 'Schedules', icon: CalendarClock, onPress: () => router.push('/schedules') },
  { label: 'Templates', icon: ClipboardList, onPress: () => router.push('/templates') },
  { label: 'Discrepancies', icon: TriangleAlert, onPress: () => router.push('/discrepancies') },
  { label: 'Report a discrepancy', icon: Flag, onPress: () => router.push('/discrepancies/new') },
];

/** "Today", or "Monday 11 Jan" beyond yesterday and tomorrow, with the year if it is not this one. */
function formatDayHeading(instant: string, clock: AirportClock): string {
  const day = toAirportTime(instant, clock.timezone);
  const today = toAirportTime(clock.now, clock.timezone);
  if (Math.abs(countDaysBetween(today.toISODate(), day.toISODate())) <= 1)
    return capitalizeText(formatDay(instant, clock));
  return day.toFormat(day.year === today.year ? 'cccc d LLL' : 'cccc d LLL yyyy');
}

function DayCompletion({ inspections }: { inspections: Inspection[] }): ReactElement {
  const submittedCount = inspections.filter(({ submittedAt }) => submittedAt !== null).length;
  return (
    <Card isPadded>
      <Completion
        title={`Today: ${submittedCount} of ${inspections.length} submitted`}
        ratio={submittedCount / inspections.length}
        tone="success"
      />
    </Card>
  );
}

/** Leads to the first thing that the airport lacks: a template, or else a schedule. */
function NoInspections(): ReactElement {
  const { data: templates } = useAvailableTemplates();
  if (templates?.length === 0) return <NoTemplates />;
  return (
    <EmptyState
      icon={ClipboardCheck}
      title="No inspections due"
      message="Schedule an inspection, and watch here as it is answered in the field."
      action={{ label: 'Add a schedule', onPress: () => router.push('/schedules/new') }}
    />
  );
}

function InspectionList(): ReactElement {
  const clock = useAirportClock();
  const [typedFilters, setFilters] = useState(NO_FILTERS);
  const filters = { ...typedFilters, search: useDebouncedSearch(typedFilters.search) };
  const inspectionsDueToday = useInspectionsDueToday();
  const filterLabels = [
    filters.search && `“${filters.search}”`,
    filters.status && INSPECTION_STATUS_LABELS[filters.status],
    filters.dueDate && formatDate(filters.dueDate, 'utc'),
  ];
  const isFiltered = filterLabels.some(Boolean);
  const inspections = mapLoadState(useInspections(filters), (matches) =>
    isFiltered ? matches : sortInspections(unionBy(matches, inspectionsDueToday, ({ id }) => id)),
  );

  function getSectionTitle({ status, dueAt }: Inspection): string {
    return (isCurrentOnly(filters) && SECTION_TITLES[status]) || formatDayHeading(dueAt, clock);
  }

  const actions = (
    <>
      <OverflowMenu title="Inspections" items={MENU_ITEMS} />
      <IconButton
        icon={Plus}
        label="New inspection"
        isFilled
        onPress={() => router.push('/inspections/new')}
      />
    </>
  );
  const emptyState = isFiltered ? (
    <NoMatches filterLabels={filterLabels} onClear={() => setFilters(NO_FILTERS)} />
  ) : (
    <NoInspections />
  );

  return (
    <Screen title="Inspections" variant="tab" actions={actions}>
      <InspectionFilterBar filters={typedFilters} onChange={setFilters} />
      <RecordList
        state={inspections}
        header={
          !isFiltered && inspectionsDueToday.length > 0 && <DayCompletion inspections={inspectionsDueToday} />
        }
        renderRow={(inspection) => <InspectionRow inspection={inspection} />}
        getSectionTitle={getSectionTitle}
        empty={emptyState}
      />
    </Screen>
  );
}

export function InspectionListScreen(): ReactElement {
  return (
    <PermissionGuard title="Inspections" permission="inspection:manage">
      <InspectionList />
    </PermissionGuard>
  );
}
