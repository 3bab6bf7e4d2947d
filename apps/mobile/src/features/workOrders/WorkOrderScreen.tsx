import {
  formatWorkOrderNumber,
  getWorkOrderRetentionEndDate,
  isWorkOrderOverdue,
  isWorkOrderUnfinished,
} from '@airfield/domain/workOrders/rules';
import CircleX from 'lucide-react-native/icons/circle-x';
import Undo from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useAirportClock } from '../../sync/airportContext.ts';
import { Badge } from '../../ui/Badge.tsx';
import { Banner } from '../../ui/Banner.tsx';
import { LocationBadge } from '../../ui/LocationBadge.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { ScrollContent } from '../../ui/ScrollContent.tsx';
import { TimelineSection } from '../audit/TimelineSection.tsx';
import { CommentSection } from '../comments/CommentSection.tsx';
import { MediaSection } from '../media/MediaSection.tsx';
import { PriorityBadge } from '../records/PriorityBadge.tsx';
import { RecordHeading } from '../records/RecordHeading.tsx';
import { RouteRecord } from '../records/RouteRecord.tsx';
import { CostSection } from './costs/CostSection.tsx';
import { workOrderCollection } from './queries.ts';
import { SignOffSection } from './SignOffSection.tsx';
import { WorkOrderActions } from './WorkOrderActions.tsx';
import { WorkOrderAssets } from './WorkOrderAssets.tsx';
import { WorkOrderFacts } from './WorkOrderFacts.tsx';
import { WorkOrderLocation } from './WorkOrderLocation.tsx';
import { WorkOrderMenu } from './WorkOrderMenu.tsx';
import { WorkOrderProgress } from './WorkOrderProgress.tsx';
import { WorkOrderStatusBadge } from './WorkOrderStatusBadge.tsx';
import { WorkOrderSummary } from './WorkOrderSummary.tsx';

export function WorkOrderScreen(): ReactElement {
  const { now, timezone } = useAirportClock();
  return (
    <RouteRecord collection={workOrderCollection}>
      {(workOrder, refetch) => (
        <Screen title={formatWorkOrderNumber(workOrder)} actions={<WorkOrderMenu workOrder={workOrder} />}>
          <ScrollContent onRefresh={refetch}>
            <RecordHeading recordId={workOrder.id} title={workOrder.title}>
              <LocationBadge locationName={workOrder.locationName} />
              <PriorityBadge priority={workOrder.priority} />
              {workOrder.status === 'rejected' && <WorkOrderStatusBadge status="rejected" />}
              {workOrder.part139 && <Badge label="Part 139" />}
              {isWorkOrderOverdue(workOrder, now) && <Badge label="Overdue" tone="danger" />}
            </RecordHeading>
            {workOrder.status !== 'rejected' && <WorkOrderProgress status={workOrder.status} />}
            {workOrder.rejectionReason ? (
              <Banner
                icon={CircleX}
                tone="danger"
                title="Reason for rejection"
                message={workOrder.rejectionReason}
              />
            ) : null}
            {workOrder.sendBackReason ? (
              <Banner icon={Undo} tone="warning" title="Sent back" message={workOrder.sendBackReason} />
            ) : null}
            <WorkOrderLocation workOrder={workOrder} />
            <WorkOrderSummary workOrder={workOrder} />
            {(workOrder.status === 'in_review' || workOrder.status === 'closed') && (
              <SignOffSection workOrder={workOrder} />
            )}
            <CostSection workOrder={workOrder} />
            <WorkOrderAssets assetIds={workOrder.assetIds} />
            <MediaSection entity="work_order" record={workOrder} recordTitle={workOrder.title} />
            <WorkOrderFacts workOrder={workOrder} />
            {isWorkOrderUnfinished(workOrder) && <SignOffSection workOrder={workOrder} />}
            <CommentSection
              entity="work_order"
              recordId={workOrder.id}
              recordTitle={workOrder.title}
              comments={workOrder.comments}
            />
            <TimelineSection
              entity="work_order"
              recordId={workOrder.id}
              retentionEndDate={getWorkOrderRetentionEndDate(workOrder, timezone)}
            />
          </ScrollContent>
          {/* The key closes an open sheet when a colleague's action changes the status. */}
          <WorkOrderActions key={workOrder.status} workOrder={workOrder} />
        </Screen>
      )}
    </RouteRecord>
  );
}
