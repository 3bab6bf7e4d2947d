import { getCompletionRatio } from '@airfield/domain/forms/answers';
import type { Inspection } from '@airfield/domain/inspections/schemas';
import { formatCount, joinDetails } from '@airfield/domain/text/format';
import { formatDayAndTime } from '@airfield/domain/time/format';
import { router } from 'expo-router';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import { memo, type ReactElement } from 'react';
import { useAirportClock } from '../../sync/airportContext.ts';
import { Badge } from '../../ui/Badge.tsx';
import { IconTile } from '../../ui/IconTile.tsx';
import { Row } from '../../ui/layout.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { ProgressBar } from '../../ui/ProgressBar.tsx';
import { useMemberNames } from '../members/queries.ts';
import { SyncBadge } from '../sync/SyncBadge.tsx';
import { INSPECTION_STATUS_TONES, InspectionStatusBadge } from './InspectionStatusBadge.tsx';

export const InspectionRow = memo(function InspectionRow({
  inspection,
}: {
  inspection: Inspection;
}): ReactElement {
  const clock = useAirportClock();
  const getMemberName = useMemberNames();
  const discrepancyCount = inspection.discrepancyIds.length;
  return (
    <ListRow
      title={inspection.name}
      subtitle={joinDetails(
        getMemberName(inspection.inspectorId),
        formatDayAndTime(inspection.submittedAt ?? inspection.dueAt, clock),
      )}
      leading={<IconTile icon={ClipboardCheck} tone={INSPECTION_STATUS_TONES[inspection.status]} size={48} />}
      onPress={() => router.push(`/inspections/${inspection.id}`)}
    >
      {inspection.status === 'in_progress' ? (
        <ProgressBar label="Answered" ratio={getCompletionRatio(inspection.fields, inspection.answers)} />
      ) : (
        <Row wrap>
          <InspectionStatusBadge status={inspection.status} />
          {discrepancyCount > 0 && <Badge label={formatCount(discrepancyCount, 'finding')} tone="warning" />}
          <SyncBadge recordId={inspection.id} />
        </Row>
      )}
    </ListRow>
  );
});
