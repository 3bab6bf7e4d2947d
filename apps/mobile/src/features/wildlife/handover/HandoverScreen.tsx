import { canAcknowledgeNote, canEditNote } from '@airfield/domain/wildlife/handoverRules';
import type { HandoverNote } from '@airfield/domain/wildlife/handoverSchemas';
import { router } from 'expo-router';
import Bird from 'lucide-react-native/icons/bird';
import Check from 'lucide-react-native/icons/check';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useAirport, useMembership } from '../../../sync/airportContext.ts';
import { useRecordMutations } from '../../../sync/useRecordMutations.ts';
import { BottomBar } from '../../../ui/BottomBar.tsx';
import { Button } from '../../../ui/Button.tsx';
import { Card } from '../../../ui/Card.tsx';
import { EmptyState } from '../../../ui/EmptyState.tsx';
import { OverflowMenu } from '../../../ui/OverflowMenu.tsx';
import { RecordList } from '../../../ui/RecordList.tsx';
import { Screen } from '../../../ui/Screen.tsx';
import { EnlargeableMap } from '../../map/EnlargeableMap.tsx';
import { RouteRecord } from '../../records/RouteRecord.tsx';
import { useDeleteMenuItem } from '../../records/useDeleteMenuItem.tsx';
import { SyncFailureNotice } from '../../sync/SyncFailureNotice.tsx';
import { EventRow } from '../EventRow.tsx';
import { buildEventOverlays } from '../map/buildEventOverlays.ts';
import { useWildlifeEvents } from '../queries.ts';
import { HandoverSummary } from './HandoverSummary.tsx';
import { handoverNoteCollection } from './queries.ts';

function HandoverView({ note }: { note: HandoverNote }): ReactElement {
  const { userId } = useMembership();
  const { performAction } = useRecordMutations(handoverNoteCollection);
  const events = useWildlifeEvents({ from: note.shiftStart, to: note.shiftEnd });
  const overlays = buildEventOverlays(events.data ?? [], useAirport().timezone);
  const deleteItem = useDeleteMenuItem(handoverNoteCollection, note);
  const editItem = canEditNote(note, userId) && {
    label: 'Edit handover note',
    icon: Pencil,
    onPress: () => router.push(`/handover-notes/${note.id}/edit`),
  };

  function acknowledgeNote(): void {
    performAction(note, 'acknowledge', {
      label: 'Acknowledge handover',
      confirmation: 'Handover acknowledged',
      isAttestation: true,
      optimisticFields: { acknowledgedBy: userId, acknowledgedAt: new Date().toISOString() },
    });
  }

  return (
    <Screen
      title="Patrol handover"
      actions={<OverflowMenu title="Patrol handover" items={[editItem, deleteItem]} />}
    >
      <RecordList
        state={events}
        header={
          <>
            <SyncFailureNotice recordId={note.id} />
            <Card>
              <HandoverSummary note={note} />
              {overlays.markers.length > 0 && (
                <EnlargeableMap isInCard title="Wildlife during the shift" height={200} {...overlays} />
              )}
            </Card>
          </>
        }
        getSectionTitle={() => 'Wildlife during the shift'}
        renderRow={(event) => <EventRow event={event} />}
        empty={
          <EmptyState icon={Bird} title="A quiet shift" message="No sightings or strikes were logged." />
        }
      />
      {canAcknowledgeNote(note, userId) && (
        <BottomBar>
          <Button label="Acknowledge" icon={Check} onPress={acknowledgeNote} />
        </BottomBar>
      )}
    </Screen>
  );
}

export function HandoverScreen(): ReactElement {
  return (
    <RouteRecord collection={handoverNoteCollection}>{(note) => <HandoverView note={note} />}</RouteRecord>
  );
}
