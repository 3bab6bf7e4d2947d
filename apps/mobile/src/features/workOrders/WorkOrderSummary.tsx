import { formatDay } from '@airfield/domain/time/format';
import type { WorkOrder } from '@airfield/domain/workOrders/schemas';
import { router } from 'expo-router';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import type { ReactElement } from 'react';
import { useAirportClock } from '../../sync/airportContext.ts';
import { useRecord } from '../../sync/useRecord.ts';
import { Card } from '../../ui/Card.tsx';
import { Icon } from '../../ui/Icon.tsx';
import { Column } from '../../ui/layout.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { Text } from '../../ui/Text.tsx';
import { discrepancyCollection } from '../discrepancies/queries.ts';
import { Byline } from '../members/Byline.tsx';
import { useMemberNames } from '../members/queries.ts';

function SourceDiscrepancyRow({ discrepancyId }: { discrepancyId: string }): ReactElement {
  const clock = useAirportClock();
  const getMemberName = useMemberNames();
  const { data: discrepancy } = useRecord(discrepancyCollection, discrepancyId);
  const title = discrepancy
    ? `Found by ${getMemberName(discrepancy.createdBy) ?? 'field staff'}, ${formatDay(discrepancy.reportedAt, clock)}`
    : 'Raised from a finding';
  return (
    <ListRow
      title={title}
      titleVariant="body"
      leading={<Icon icon={ClipboardCheck} color="textSecondary" />}
      onPress={() => router.push(`/discrepancies/${discrepancyId}`)}
    />
  );
}

/** What was asked for, what was done, and where it came from. */
export function WorkOrderSummary({ workOrder }: { workOrder: WorkOrder }): ReactElement | null {
  const { description, completionNote, discrepancyId } = workOrder;
  if (!description && !completionNote && !discrepancyId) return null;

  return (
    <Card>
      {description ? (
        <Column padding="lg">
          <Text selectable>{description}</Text>
        </Column>
      ) : null}
      {completionNote ? (
        <Column gap="sm" padding="lg">
          <Text selectable>{completionNote}</Text>
          <Byline userId={workOrder.submittedBy} instant={workOrder.submittedAt} />
        </Column>
      ) : null}
      {discrepancyId ? <SourceDiscrepancyRow discrepancyId={discrepancyId} /> : null}
    </Card>
  );
}
