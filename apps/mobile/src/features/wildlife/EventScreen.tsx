import { getEventTitle, getPdfFileName } from '@airfield/domain/wildlife/format';
import { type WildlifeEvent } from '@airfield/domain/wildlife/schemas';
import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactElement } from 'react';
import { useAirport } from '../../sync/airportContext.ts';
import { BottomBar } from '../../ui/BottomBar.tsx';
import { Button } from '../../ui/Button.tsx';
import { OverflowMenu } from '../../ui/OverflowMenu.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { ScrollContent } from '../../ui/ScrollContent.tsx';
import { SegmentedControl } from '../../ui/SegmentedControl.tsx';
import { showToast } from '../../ui/toast.ts';
import { CommentSection } from '../comments/CommentSection.tsx';
import { useShareServerFile } from '../media/useShareServerFile.ts';
import { RouteRecord } from '../records/RouteRecord.tsx';
import { useDeleteMenuItem } from '../records/useDeleteMenuItem.tsx';
import { useQueuedMutation } from '../sync/queries.ts';
import { EventDetails } from './EventDetails.tsx';
import { EventHeading } from './EventHeading.tsx';
import { openNewEvent } from './navigation.ts';
import { wildlifeEventCollection } from './queries.ts';

function SharePdfButton({ event }: { event: WildlifeEvent }): ReactElement {
  const { timezone } = useAirport();
  const { shareServerFile, isDownloading } = useShareServerFile();
  const hasUnsentChange = useQueuedMutation(event.id) !== undefined;

  function sharePdf(): void {
    if (hasUnsentChange)
      return showToast({
        tone: 'warning',
        title: 'Not sent yet',
        body: 'Share the PDF once your changes have synced.',
      });
    shareServerFile({
      path: `/wildlife-events/${event.id}/pdf`,
      fileName: getPdfFileName(event, timezone),
      mime: 'application/pdf',
    });
  }

  return <Button label="Share PDF" icon={Share} isBusy={isDownloading} onPress={sharePdf} />;
}

function EventView({
  event,
  onRefresh,
}: {
  event: WildlifeEvent;
  onRefresh: () => Promise<unknown>;
}): ReactElement {
  const [tab, setTab] = useState<'details' | 'comments'>('details');
  const deleteItem = useDeleteMenuItem(wildlifeEventCollection, event);
  const { id, type, comments } = event;
  const title = getEventTitle(event);

  return (
    <Screen title={`Wildlife ${type}`} actions={<OverflowMenu title={title} items={[deleteItem]} />}>
      <ScrollContent onRefresh={onRefresh}>
        <EventHeading event={event} />
        <SegmentedControl
          label="Show"
          options={[
            { value: 'details', label: 'Details' },
            { value: 'comments', label: comments.length > 0 ? `Comments ${comments.length}` : 'Comments' },
          ]}
          value={tab}
          onChange={setTab}
        />
        {tab === 'details' ? (
          <EventDetails event={event} />
        ) : (
          <CommentSection entity="wildlife_event" recordId={id} recordTitle={title} comments={comments} />
        )}
      </ScrollContent>
      <BottomBar>
        <Button
          label="Edit"
          icon={Pencil}
          variant="muted"
          onPress={() => router.push(`/wildlife-events/${id}/edit`)}
        />
        {type === 'strike' ? (
          <SharePdfButton event={event} />
        ) : (
          <Button
            label="Seen again"
            icon={Plus}
            onPress={() => openNewEvent('sighting', { species: event.species })}
          />
        )}
      </BottomBar>
    </Screen>
  );
}

export function EventScreen(): ReactElement {
  return (
    <RouteRecord collection={wildlifeEventCollection}>
      {(event, refetch) => <EventView event={event} onRefresh={refetch} />}
    </RouteRecord>
  );
}
