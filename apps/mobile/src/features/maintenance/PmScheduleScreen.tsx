import type { PmSchedule } from '@airfield/domain/maintenance/schemas';
import { reasonSchema } from '@airfield/domain/records/schemas';
import { router } from 'expo-router';
import Pause from 'lucide-react-native/icons/pause';
import Pencil from 'lucide-react-native/icons/pencil';
import Play from 'lucide-react-native/icons/play';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Wrench from 'lucide-react-native/icons/wrench';
import { useState, type ReactElement } from 'react';
import { usePermission } from '../../sync/airportContext.ts';
import { Banner } from '../../ui/Banner.tsx';
import { BottomBar } from '../../ui/BottomBar.tsx';
import { Button } from '../../ui/Button.tsx';
import { Card } from '../../ui/Card.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { LoadFallback } from '../../ui/LoadFallback.tsx';
import { OverflowMenu } from '../../ui/OverflowMenu.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { ScrollContent } from '../../ui/ScrollContent.tsx';
import { Section } from '../../ui/Section.tsx';
import { TextButton } from '../../ui/TextButton.tsx';
import { RecordHeading } from '../records/RecordHeading.tsx';
import { RouteRecord } from '../records/RouteRecord.tsx';
import { TextPromptSheet } from '../records/TextPromptSheet.tsx';
import { useDeleteMenuItem } from '../records/useDeleteMenuItem.tsx';
import { AssetCard } from './AssetCard.tsx';
import { usePmScheduleMutations } from './mutations.ts';
import { NextServiceCard } from './NextServiceCard.tsx';
import { OccurrenceRow, openOccurrences } from './OccurrenceRow.tsx';
import { PmScheduleFacts } from './PmScheduleFacts.tsx';
import { PmScheduleBadges } from './PmScheduleRow.tsx';
import { pmScheduleCollection, usePmOccurrences } from './queries.ts';

const RECENT_OCCURRENCE_COUNT = 5;

function PmScheduleMenu({ schedule }: { schedule: PmSchedule }): ReactElement {
  const { id, isPaused } = schedule;
  const { setPaused } = usePmScheduleMutations(schedule);
  const items = [
    { label: 'Edit schedule', icon: Pencil, onPress: () => router.push(`/pm-schedules/${id}/edit`) },
    {
      label: isPaused ? 'Resume schedule' : 'Pause schedule',
      icon: isPaused ? Play : Pause,
      onPress: () => setPaused(!isPaused),
    },
    useDeleteMenuItem(pmScheduleCollection, schedule),
  ];
  return <OverflowMenu title={schedule.title} items={items} />;
}

function HistorySection({ schedule }: { schedule: PmSchedule }): ReactElement {
  const state = usePmOccurrences({ scheduleId: schedule.id, limit: RECENT_OCCURRENCE_COUNT });
  return (
    <Section
      title="History and work orders"
      action={
        state.nextPage && (
          <TextButton
            label="See all"
            onPress={() => openOccurrences(schedule.title, { scheduleId: schedule.id })}
          />
        )
      }
    >
      {state.status === 'ready' ? (
        <Card>
          {state.data.map((occurrence) => (
            <OccurrenceRow key={occurrence.id} occurrence={occurrence} isInSchedule />
          ))}
          {state.data.length === 0 && (
            <ListRow
              title="This schedule has not fallen due yet."
              titleVariant="body"
              titleColor="textSecondary"
            />
          )}
        </Card>
      ) : (
        <LoadFallback state={state} />
      )}
    </Section>
  );
}

function UnattendedActions({ schedule }: { schedule: PmSchedule }): ReactElement {
  const { raiseWorkOrder, skipOccurrence } = usePmScheduleMutations(schedule);
  const [isSkipping, setIsSkipping] = useState(false);
  return (
    <BottomBar>
      <Button label="Skip" variant="muted" onPress={() => setIsSkipping(true)} />
      <Button label="Raise again" icon={Wrench} onPress={raiseWorkOrder} />
      {isSkipping && (
        <TextPromptSheet
          title={`Skip “${schedule.title}” this time?`}
          message="It counts as not completed, and the schedule moves on to its next date."
          label="Reason"
          submitLabel="Skip this time"
          isDestructive
          schema={reasonSchema}
          draftKey={`skip:${schedule.id}`}
          onSubmit={skipOccurrence}
          onClose={() => setIsSkipping(false)}
        />
      )}
    </BottomBar>
  );
}

function PmScheduleDetail({
  schedule,
  onRefresh,
}: {
  schedule: PmSchedule;
  onRefresh: () => Promise<unknown>;
}): ReactElement {
  const canWrite = usePermission('pm:write');
  const workOrderId = schedule.dueOccurrence?.workOrderId;
  const isUnattended = workOrderId === null;
  return (
    <Screen title="Maintenance schedule" actions={canWrite && <PmScheduleMenu schedule={schedule} />}>
      <ScrollContent onRefresh={onRefresh}>
        <RecordHeading recordId={schedule.id} title={schedule.title}>
          <PmScheduleBadges schedule={schedule} />
        </RecordHeading>
        {isUnattended && (
          <Banner
            icon={TriangleAlert}
            tone="warning"
            title="Still due, with no work order"
            message={`It was rejected or deleted. ${canWrite ? 'You' : 'A manager'} can raise it again, or skip this time.`}
          />
        )}
        <NextServiceCard schedule={schedule} />
        <AssetCard assetId={schedule.assetId} />
        <PmScheduleFacts schedule={schedule} />
        <HistorySection schedule={schedule} />
      </ScrollContent>
      {isUnattended && canWrite && <UnattendedActions schedule={schedule} />}
      {workOrderId ? (
        <BottomBar>
          <Button
            label="Open work order"
            icon={Wrench}
            onPress={() => router.push(`/work-orders/${workOrderId}`)}
          />
        </BottomBar>
      ) : null}
    </Screen>
  );
}

export function PmScheduleScreen(): ReactElement {
  return (
    <RouteRecord collection={pmScheduleCollection}>
      {(schedule, refetch) => <PmScheduleDetail schedule={schedule} onRefresh={refetch} />}
    </RouteRecord>
  );
}
