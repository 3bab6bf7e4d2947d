import {
  FOD_TYPE_LABELS,
  SURFACE_LABELS,
  type FodReport,
  type FodSurface,
  type FodType,
} from '@airfield/domain/fod/schemas';
import { orderBy } from 'es-toolkit/array';
import { router } from 'expo-router';
import Bolt from 'lucide-react-native/icons/bolt';
import { useState, type ReactElement } from 'react';
import { useActiveRecords } from '../../sync/useActiveRecords.ts';
import { useRecordHistory } from '../../sync/useRecordHistory.ts';
import { ChipBar } from '../../ui/Chip.tsx';
import { EmptyState, NoMatches } from '../../ui/EmptyState.tsx';
import { toOptions } from '../../ui/OptionSheet.tsx';
import { RecordList } from '../../ui/RecordList.tsx';
import { SelectChip } from '../../ui/SelectChip.tsx';
import { FodRow } from './FodRow.tsx';
import { fodCollection } from './queries.ts';

const NO_FILTERS: { surface: FodSurface | null; type: FodType | null } = { surface: null, type: null };

/** Debris that is still out comes from the phone, ahead of the removed debris from the server. */
export function FodReportList(): ReactElement {
  const [filters, setFilters] = useState(NO_FILTERS);
  const { surface, type } = filters;
  const matches = (report: FodReport): boolean =>
    (!surface || report.surface === surface) && (!type || report.type === type);
  const { data: activeReports = [] } = useActiveRecords(fodCollection);
  const history = useRecordHistory(fodCollection, { query: { ...filters, removed: true }, matches });
  const reports = [
    ...orderBy(
      activeReports.filter((report) => !report.removed && matches(report)),
      ['foundAt'],
      ['desc'],
    ),
    ...(history.data?.filter((report) => report.removed) ?? []),
  ];

  const emptyState =
    surface || type ? (
      <NoMatches
        filterLabels={[surface && SURFACE_LABELS[surface], type && FOD_TYPE_LABELS[type]]}
        onClear={() => setFilters(NO_FILTERS)}
      />
    ) : (
      <EmptyState
        icon={Bolt}
        title="No debris reported"
        message="Log foreign object debris to see where it collects and where it comes from."
        action={{ label: 'Report debris', onPress: () => router.push('/fod-reports/new') }}
      />
    );
  return (
    <>
      <ChipBar>
        <SelectChip
          title="Surface"
          options={[{ value: null, label: 'Any surface' }, ...toOptions(SURFACE_LABELS)]}
          value={surface}
          onChange={(value) => setFilters({ ...filters, surface: value })}
        />
        <SelectChip
          title="Type"
          options={[{ value: null, label: 'Any type' }, ...toOptions(FOD_TYPE_LABELS)]}
          value={type}
          onChange={(value) => setFilters({ ...filters, type: value })}
        />
      </ChipBar>
      <RecordList
        state={
          reports.length > 0 || history.status === 'ready'
            ? { ...history, status: 'ready', data: reports }
            : history
        }
        renderRow={(report) => <FodRow report={report} />}
        getSectionTitle={(report) => (report.removed ? 'Removed' : 'To remove')}
        empty={emptyState}
      />
    </>
  );
}
