import {
  getDiscrepancyRetentionEndDate,
  isResolved,
  isUnresolved,
} from '@airfield/domain/discrepancies/rules';
import type { Discrepancy } from '@airfield/domain/discrepancies/schemas';
import { formatDayAndTime } from '@airfield/domain/time/format';
import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactElement } from 'react';
import { useAirportClock, usePermission } from '../../sync/airportContext.ts';
import { Avatar } from '../../ui/Avatar.tsx';
import { Badge } from '../../ui/Badge.tsx';
import { BottomBar } from '../../ui/BottomBar.tsx';
import { Card } from '../../ui/Card.tsx';
import { IconTile } from '../../ui/IconTile.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { LocationBadge } from '../../ui/LocationBadge.tsx';
import { OverflowMenu } from '../../ui/OverflowMenu.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { ScrollContent } from '../../ui/ScrollContent.tsx';
import { Section } from '../../ui/Section.tsx';
import { Text } from '../../ui/Text.tsx';
import { AssetRow } from '../assets/AssetRow.tsx';
import { useAssetLookup } from '../assets/catalog.ts';
import { TimelineSection } from '../audit/TimelineSection.tsx';
import { CommentSection } from '../comments/CommentSection.tsx';
import { InspectionLinkRow } from '../inspections/InspectionLinkRow.tsx';
import { MediaSection } from '../media/MediaSection.tsx';
import { useMemberNames } from '../members/queries.ts';
import { DiscrepancyNotams } from '../notams/DiscrepancyNotams.tsx';
import { RecordHeading } from '../records/RecordHeading.tsx';
import { RouteRecord } from '../records/RouteRecord.tsx';
import { useDeleteMenuItem } from '../records/useDeleteMenuItem.tsx';
import { WorkOrderLinkRow } from '../workOrders/WorkOrderLinkRow.tsx';
import { DiscrepancyStatusBadge, SeverityBadge } from './DiscrepancyBadges.tsx';
import { DiscrepancyMap } from './DiscrepancyMap.tsx';
import { CorrectionSheet } from './DiscrepancySheets.tsx';
import { discrepancyCollection } from './queries.ts';
import { ResolutionNote } from './ResolutionNote.tsx';
import { TriageButtons } from './TriageButtons.tsx';

function CorrectionPrompt({ discrepancy }: { discrepancy: Discrepancy }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Card>
        <ListRow
          title="Fixed on the spot?"
          subtitle="Record it without a work order"
          leading={<IconTile icon={CircleCheck} tone="success" />}
          onPress={() => setIsOpen(true)}
        />
      </Card>
      {isOpen && <CorrectionSheet discrepancy={discrepancy} onClose={() => setIsOpen(false)} />}
    </>
  );
}

function DiscrepancyDetail({
  discrepancy,
  onRefresh,
}: {
  discrepancy: Discrepancy;
  onRefresh: () => Promise<unknown>;
}): ReactElement {
  const clock = useAirportClock();
  const canManage = usePermission('inspection:manage');
  const reporterName = useMemberNames()(discrepancy.createdBy) ?? 'Field staff';
  const retentionEndDate = getDiscrepancyRetentionEndDate(discrepancy, clock.timezone);
  const deleteItem = useDeleteMenuItem(discrepancyCollection, discrepancy, retentionEndDate);
  const asset = useAssetLookup()(discrepancy.assetId);
  const title = discrepancyCollection.getTitle(discrepancy);
  const [firstLine = '', ...otherLines] = discrepancy.description.split('\n');
  const canDecide = canManage && isUnresolved(discrepancy);

  return (
    <Screen
      title="Discrepancy"
      actions={
        <OverflowMenu
          title={title}
          items={[
            canDecide && {
              label: 'Edit discrepancy',
              icon: Pencil,
              onPress: () => router.push(`/discrepancies/${discrepancy.id}/edit`),
            },
            canManage && discrepancy.status !== 'converted' && deleteItem,
          ]}
        />
      }
    >
      <ScrollContent onRefresh={onRefresh}>
        <RecordHeading recordId={discrepancy.id} title={firstLine}>
          <LocationBadge locationName={discrepancy.locationName} />
          <SeverityBadge severity={discrepancy.severity} />
          <DiscrepancyStatusBadge status={discrepancy.status} />
          {discrepancy.part139 && <Badge label="Part 139" />}
        </RecordHeading>
        <DiscrepancyMap discrepancy={discrepancy} />
        <DiscrepancyNotams discrepancy={discrepancy} />
        {otherLines.length > 0 && (
          <Card isPadded>
            <Text selectable>{otherLines.join('\n').trim()}</Text>
          </Card>
        )}
        {!isUnresolved(discrepancy) && (
          <Card>
            {isResolved(discrepancy) && <ResolutionNote discrepancy={discrepancy} />}
            {discrepancy.workOrderId ? <WorkOrderLinkRow workOrderId={discrepancy.workOrderId} /> : null}
          </Card>
        )}
        <MediaSection entity="discrepancy" record={discrepancy} recordTitle={title} />
        <Section title="Details">
          <Card>
            <ListRow
              title={reporterName}
              subtitle={`Reported ${formatDayAndTime(discrepancy.reportedAt, clock)}`}
              leading={<Avatar name={reporterName} />}
            />
            {asset && <AssetRow asset={asset} onPress={() => router.push(`/assets/${asset.id}`)} />}
            {canManage && discrepancy.inspectionId ? (
              <InspectionLinkRow inspectionId={discrepancy.inspectionId} detail={discrepancy.fieldLabel} />
            ) : null}
          </Card>
        </Section>
        {canDecide && <CorrectionPrompt discrepancy={discrepancy} />}
        <CommentSection
          entity="discrepancy"
          recordId={discrepancy.id}
          recordTitle={title}
          comments={discrepancy.comments}
        />
        <TimelineSection entity="discrepancy" recordId={discrepancy.id} retentionEndDate={retentionEndDate} />
      </ScrollContent>
      {canDecide && (
        <BottomBar>
          <TriageButtons discrepancy={discrepancy} convertVariant="filled" />
        </BottomBar>
      )}
    </Screen>
  );
}

export function DiscrepancyScreen(): ReactElement {
  return (
    <RouteRecord collection={discrepancyCollection}>
      {(discrepancy, refetch) => <DiscrepancyDetail discrepancy={discrepancy} onRefresh={refetch} />}
    </RouteRecord>
  );
}
