import type { Timeline, TimelineEvent } from '@airfield/domain/audit/schemas';
import type { Entity } from '@airfield/domain/records/entities';
import { joinDetails } from '@airfield/domain/text/format';
import { formatDate, formatDayAndTime } from '@airfield/domain/time/format';
import Archive from 'lucide-react-native/icons/archive';
import Check from 'lucide-react-native/icons/check';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Package from 'lucide-react-native/icons/package';
import Paperclip from 'lucide-react-native/icons/paperclip';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Receipt from 'lucide-react-native/icons/receipt';
import Send from 'lucide-react-native/icons/send';
import SignatureIcon from 'lucide-react-native/icons/signature';
import Undo2 from 'lucide-react-native/icons/undo-2';
import UserPlus from 'lucide-react-native/icons/user-plus';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { useAirportClock } from '../../sync/airportContext.ts';
import { getRecordPath } from '../../sync/collection.ts';
import { useAirportView } from '../../sync/useAirportView.ts';
import { useOptimisticChanges } from '../../sync/useOptimisticChanges.ts';
import { Banner } from '../../ui/Banner.tsx';
import { Card } from '../../ui/Card.tsx';
import type { IconComponent } from '../../ui/Icon.tsx';
import { IconTile } from '../../ui/IconTile.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { LoadFallback } from '../../ui/LoadFallback.tsx';
import type { UnavailableState } from '../../ui/loadState.ts';
import { Section } from '../../ui/Section.tsx';
import { Text } from '../../ui/Text.tsx';
import { TextButton } from '../../ui/TextButton.tsx';
import { SPACING, useColors, type Tone } from '../../ui/theme.ts';

const COLLAPSED_EVENT_COUNT = 5;
const MARKER_SIZE = 32;

const EVENT_APPEARANCES: Record<TimelineEvent['kind'], { icon: IconComponent; tone: Tone }> = {
  created: { icon: Plus, tone: 'primary' },
  edited: { icon: Pencil, tone: 'neutral' },
  approved: { icon: Check, tone: 'success' },
  rejected: { icon: X, tone: 'danger' },
  assigned: { icon: UserPlus, tone: 'primary' },
  submitted: { icon: Send, tone: 'review' },
  sent_back: { icon: Undo2, tone: 'warning' },
  signed: { icon: SignatureIcon, tone: 'review' },
  closed: { icon: CircleCheck, tone: 'success' },
  part: { icon: Package, tone: 'neutral' },
  invoice: { icon: Receipt, tone: 'neutral' },
  file: { icon: Paperclip, tone: 'neutral' },
  comment: { icon: MessageSquare, tone: 'neutral' },
};

function EventRow({ event, isLast }: { event: TimelineEvent; isLast: boolean }): ReactElement {
  const clock = useAirportClock();
  const colors = useColors();
  return (
    <Row accessible gap="md" align="stretch">
      <Column align="center">
        <IconTile {...EVENT_APPEARANCES[event.kind]} size={MARKER_SIZE} isRound />
        {!isLast && <Column fill style={{ width: 2, backgroundColor: colors.border }} />}
      </Column>
      <Column fill gap="xxs" style={{ paddingBottom: isLast ? 0 : SPACING.lg }}>
        <Text variant="bodyStrong">{event.title}</Text>
        {event.detail ? <Text>{event.detail}</Text> : null}
        <Text variant="caption">
          {joinDetails(event.actorName ?? 'Automatic', formatDayAndTime(event.occurredAt, clock))}
        </Text>
      </Column>
    </Row>
  );
}

function TimelineFallback({ state }: { state: UnavailableState }): ReactElement {
  return state.status === 'offline' ? (
    <Banner icon={CloudOff} message="The timeline loads once you are connected." />
  ) : (
    <LoadFallback state={state} />
  );
}

interface TimelineSectionProps {
  entity: Entity;
  recordId: string;
  /** Null for a record that need not be retained. */
  retentionEndDate: string | null;
}

/** Who did what, newest first. It is hidden until the server has received the record. */
export function TimelineSection({
  entity,
  recordId,
  retentionEndDate,
}: TimelineSectionProps): ReactElement | null {
  const isUnsent = useOptimisticChanges(entity).some(
    (change) => change.type === 'create' && change.recordId === recordId,
  );
  const timeline = useAirportView<Timeline>({
    path: `${getRecordPath(entity, recordId)}/timeline`,
    entities: [entity],
    isEnabled: !isUnsent,
  });
  const [isExpanded, setIsExpanded] = useState(false);
  if (isUnsent) return null;

  const events = timeline.data?.items ?? [];
  const shownEvents = events.slice(isExpanded ? 0 : -COLLAPSED_EVENT_COUNT).reverse();
  const expandButton = <TextButton label={`Show all ${events.length}`} onPress={() => setIsExpanded(true)} />;
  return (
    <Section title="Timeline" action={shownEvents.length < events.length && expandButton}>
      {timeline.status === 'ready' ? (
        <Card isPadded>
          <Column>
            {shownEvents.map((event) => (
              <EventRow key={event.id} event={event} isLast={event === shownEvents.at(-1)} />
            ))}
          </Column>
        </Card>
      ) : (
        <TimelineFallback state={timeline} />
      )}
      {retentionEndDate ? (
        <Banner
          icon={Archive}
          tone="primary"
          message={`Must be kept until ${formatDate(retentionEndDate, 'utc')}`}
        />
      ) : null}
    </Section>
  );
}
