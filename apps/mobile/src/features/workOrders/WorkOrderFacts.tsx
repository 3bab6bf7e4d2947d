import { SCOPE_LABELS } from '@airfield/domain/members/schemas';
import { joinDetails } from '@airfield/domain/text/format';
import { formatDateTime, formatDayAndTime } from '@airfield/domain/time/format';
import { isWorkOrderUnfinished } from '@airfield/domain/workOrders/rules';
import type { WorkOrder } from '@airfield/domain/workOrders/schemas';
import type { ReactElement } from 'react';
import { useAirportClock } from '../../sync/airportContext.ts';
import { Card } from '../../ui/Card.tsx';
import { DetailRow } from '../../ui/DetailRow.tsx';
import { preventWrapping } from '../../ui/preventWrapping.ts';
import { Section } from '../../ui/Section.tsx';
import { useMemberNames } from '../members/queries.ts';

export function WorkOrderFacts({ workOrder }: { workOrder: WorkOrder }): ReactElement {
  const clock = useAirportClock();
  const getMemberName = useMemberNames();
  const { dueAt, approvedAt } = workOrder;
  const assigneeName = getMemberName(workOrder.assigneeId);
  // WorkOrderSummary shows the assignee and the due time of unfinished work.
  const isFinished = !isWorkOrderUnfinished(workOrder);

  function formatByline(userId: string | null, instant: string): string {
    return joinDetails(getMemberName(userId), preventWrapping(formatDayAndTime(instant, clock)));
  }
  return (
    <Section title="Details">
      <Card>
        {isFinished && assigneeName ? <DetailRow label="Assignee" value={assigneeName} /> : null}
        {isFinished && dueAt ? <DetailRow label="Due" value={formatDateTime(dueAt, clock.timezone)} /> : null}
        <DetailRow label="Category" value={joinDetails(workOrder.category, SCOPE_LABELS[workOrder.scope])} />
        <DetailRow label="Raised" value={formatByline(workOrder.createdBy, workOrder.createdAt)} />
        {approvedAt ? (
          <DetailRow label="Approved" value={formatByline(workOrder.approvedBy, approvedAt)} />
        ) : null}
      </Card>
    </Section>
  );
}
