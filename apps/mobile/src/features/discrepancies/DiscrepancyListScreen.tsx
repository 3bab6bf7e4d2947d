import {
  ACTIVE_DISCREPANCY_STATUSES,
  DISCREPANCY_STATUS_LABELS,
  type DiscrepancyStatus,
} from '@airfield/domain/discrepancies/schemas';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactElement } from 'react';
import { usePermission } from '../../sync/airportContext.ts';
import { useActiveRecords } from '../../sync/useActiveRecords.ts';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { IconButton } from '../../ui/IconButton.tsx';
import { RecordList } from '../../ui/RecordList.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { TabStrip } from '../../ui/TabStrip.tsx';
import { DiscrepancyRow } from './DiscrepancyRow.tsx';
import { discrepancyCollection, useDiscrepancies } from './queries.ts';

const TAB_STATUSES: DiscrepancyStatus[] = ['new', 'triaged', 'converted', 'corrected', 'dismissed'];

const EMPTY_MESSAGES: Record<DiscrepancyStatus, string> = {
  new: 'Findings from the field appear here as soon as they are reported.',
  triaged: 'Findings that you have seen but not yet resolved wait here.',
  converted: 'Findings stay here while their work order is under way.',
  corrected: 'Findings move here once they are fixed, with who, when and how.',
  dismissed: 'Findings that needed no action are kept here with their reason.',
};

const REPORT_ACTION = {
  label: 'Report a discrepancy',
  onPress: (): void => router.push('/discrepancies/new'),
};

export function DiscrepancyListScreen(): ReactElement {
  const [status, setStatus] = useState<DiscrepancyStatus>('new');
  const canReport = usePermission('inspection:run');
  const discrepancies = useDiscrepancies(status);
  const { data: activeDiscrepancies } = useActiveRecords(discrepancyCollection);

  const tabs = TAB_STATUSES.map((value) => ({
    value,
    label: DISCREPANCY_STATUS_LABELS[value],
    count: ACTIVE_DISCREPANCY_STATUSES.includes(value)
      ? activeDiscrepancies?.filter((discrepancy) => discrepancy.status === value).length
      : undefined,
  }));

  return (
    <Screen title="Discrepancies" actions={canReport && <IconButton icon={Plus} {...REPORT_ACTION} />}>
      <TabStrip options={tabs} value={status} onChange={setStatus} />
      <RecordList
        key={status}
        state={discrepancies}
        renderRow={(discrepancy) => <DiscrepancyRow discrepancy={discrepancy} />}
        empty={
          <EmptyState
            icon={TriangleAlert}
            title={`No ${DISCREPANCY_STATUS_LABELS[status].toLowerCase()} discrepancies`}
            message={EMPTY_MESSAGES[status]}
            action={status === 'new' && REPORT_ACTION}
          />
        }
      />
    </Screen>
  );
}
