import { INSPECTION_STATUS_LABELS, type InspectionStatus } from '@airfield/domain/inspections/schemas';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import { useState, type ReactElement } from 'react';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { RecordList } from '../../ui/RecordList.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { TabStrip } from '../../ui/TabStrip.tsx';
import { InspectionRow } from './InspectionRow.tsx';
import { useInspections } from './queries.ts';

const TAB_STATUSES: InspectionStatus[] = ['submitted', 'in_progress', 'reviewed'];

export function InspectionListScreen(): ReactElement {
  const [status, setStatus] = useState<InspectionStatus>('submitted');
  return (
    <Screen title="Inspections" variant="tab">
      <TabStrip
        options={TAB_STATUSES.map((value) => ({ value, label: INSPECTION_STATUS_LABELS[value] }))}
        value={status}
        onChange={setStatus}
      />
      <RecordList
        key={status}
        state={useInspections(status)}
        renderRow={(inspection) => <InspectionRow inspection={inspection} />}
        empty={
          <EmptyState
            icon={ClipboardCheck}
            title="No inspections here"
            message="Inspections from the field appear here as they are started and submitted."
          />
        }
      />
    </Screen>
  );
}
