import { getNotamBody } from '@airfield/domain/notams/parseNotamText';
import { formatNotamTitle, getNotamRetentionEndDate, isNotamCurrent } from '@airfield/domain/notams/rules';
import type { Notam } from '@airfield/domain/notams/schemas';
import { isClosureInEffect } from '@airfield/domain/runwayStatus/rules';
import { formatDateTime } from '@airfield/domain/time/format';
import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactElement } from 'react';
import { useAirportClock, usePermission } from '../../sync/airportContext.ts';
import { useRecord } from '../../sync/useRecord.ts';
import { Banner } from '../../ui/Banner.tsx';
import { BottomBar } from '../../ui/BottomBar.tsx';
import { Button } from '../../ui/Button.tsx';
import { Card } from '../../ui/Card.tsx';
import { ConfirmSheet } from '../../ui/ConfirmSheet.tsx';
import { DetailRow } from '../../ui/DetailRow.tsx';
import { Column } from '../../ui/layout.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { OverflowMenu } from '../../ui/OverflowMenu.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { ScrollContent } from '../../ui/ScrollContent.tsx';
import { Section } from '../../ui/Section.tsx';
import { Text } from '../../ui/Text.tsx';
import { SurfaceMap } from '../assets/SurfaceMap.tsx';
import { TimelineSection } from '../audit/TimelineSection.tsx';
import { DiscrepancyRow } from '../discrepancies/DiscrepancyRow.tsx';
import { discrepancyCollection } from '../discrepancies/queries.ts';
import { useMemberNames } from '../members/queries.ts';
import { RecordHeading } from '../records/RecordHeading.tsx';
import { RouteRecord } from '../records/RouteRecord.tsx';
import { useDeleteMenuItem } from '../records/useDeleteMenuItem.tsx';
import { WorkOrderLinkRow } from '../workOrders/WorkOrderLinkRow.tsx';
import { formatZuluTime } from './formatZuluTime.ts';
import { useNotamMutations } from './mutations.ts';
import { getNotamTone, NotamBadges } from './NotamRow.tsx';
import { notamCollection } from './queries.ts';

function InstantRow({ label, instant }: { label: string; instant: string }): ReactElement {
  const { timezone } = useAirportClock();
  return (
    <ListRow
      title={label}
      titleVariant="body"
      titleColor="textSecondary"
      trailing={
        <Column align="flex-end">
          <Text>{formatDateTime(instant, timezone)}</Text>
          <Text variant="caption">{formatZuluTime(instant)}</Text>
        </Column>
      }
    />
  );
}

function CancellationBar({ notam }: { notam: Notam }): ReactElement {
  const { cancelNotam } = useNotamMutations();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <BottomBar>
        <Button label="Record cancellation" onPress={() => setIsConfirming(true)} />
      </BottomBar>
      {isConfirming && (
        <ConfirmSheet
          title={`Is ${formatNotamTitle(notam)} cancelled?`}
          message="This ends it in your log only. Cancel it with the FAA first."
          confirmLabel="Mark cancelled"
          onConfirm={() => cancelNotam(notam)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

function NotamDetail({
  notam,
  onRefresh,
}: {
  notam: Notam;
  onRefresh: () => Promise<unknown>;
}): ReactElement {
  const { now, timezone } = useAirportClock();
  const canWrite = usePermission('notam:write');
  const getMemberName = useMemberNames();
  const { data: discrepancy } = useRecord(discrepancyCollection, notam.discrepancyId);
  const retentionEndDate = getNotamRetentionEndDate(notam, { now, timezone });
  const deleteItem = useDeleteMenuItem(notamCollection, notam, retentionEndDate);
  const editItem = {
    label: 'Edit NOTAM',
    icon: Pencil,
    onPress: () => router.push(`/notams/${notam.id}/edit`),
  };
  const title = formatNotamTitle(notam);
  const body = getNotamBody(notam.text);
  const isCurrent = isNotamCurrent(notam, now);
  const highlights = notam.assetIds.map((assetId) => ({
    assetId,
    tone: getNotamTone(notam, now),
    isClosed: isClosureInEffect(notam, now),
  }));

  return (
    <Screen title={title} actions={canWrite && <OverflowMenu title={title} items={[editItem, deleteItem]} />}>
      <ScrollContent onRefresh={onRefresh}>
        <RecordHeading recordId={notam.id} title={body}>
          <NotamBadges notam={notam} />
        </RecordHeading>
        {isCurrent && discrepancy?.status === 'corrected' && (
          <Banner
            icon={TriangleAlert}
            tone="warning"
            message="The discrepancy is corrected, but this NOTAM has not been cancelled."
          />
        )}
        <SurfaceMap title={title} assetIds={notam.assetIds} highlights={highlights} />
        <Card>
          <InstantRow label="Starts" instant={notam.startsAt} />
          {notam.endsAt ? (
            <InstantRow label="Ends" instant={notam.endsAt} />
          ) : (
            <DetailRow label="Ends" value="When cancelled" />
          )}
          <DetailRow label="Recorded by" value={getMemberName(notam.createdBy) ?? 'A colleague'} />
          {notam.cancelledAt ? <InstantRow label="Cancelled" instant={notam.cancelledAt} /> : null}
          {notam.cancelledBy ? (
            <DetailRow label="Cancelled by" value={getMemberName(notam.cancelledBy) ?? 'A colleague'} />
          ) : null}
        </Card>
        {body !== notam.text && (
          <Section title="As filed">
            <Card isPadded>
              <Text selectable>{notam.text}</Text>
            </Card>
          </Section>
        )}
        {discrepancy && (
          <Section title="Discrepancy">
            <Card>
              <DiscrepancyRow discrepancy={discrepancy} />
              {discrepancy.workOrderId ? <WorkOrderLinkRow workOrderId={discrepancy.workOrderId} /> : null}
            </Card>
          </Section>
        )}
        <TimelineSection entity="notam" recordId={notam.id} retentionEndDate={retentionEndDate} />
      </ScrollContent>
      {canWrite && isCurrent && <CancellationBar notam={notam} />}
    </Screen>
  );
}

export function NotamScreen(): ReactElement {
  return (
    <RouteRecord collection={notamCollection}>
      {(notam, refetch) => <NotamDetail notam={notam} onRefresh={refetch} />}
    </RouteRecord>
  );
}
