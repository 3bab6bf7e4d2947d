import { capitalizeText } from '@airfield/domain/text/format';
import { formatDay, formatDayAndTime, formatTime, type AirportClock } from '@airfield/domain/time/format';
import type { Shift } from '@airfield/domain/wildlife/handoverRules';
import type { HandoverNote } from '@airfield/domain/wildlife/handoverSchemas';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useAirportClock } from '../../../sync/airportContext.ts';
import { Avatar } from '../../../ui/Avatar.tsx';
import { Badge } from '../../../ui/Badge.tsx';
import { Icon } from '../../../ui/Icon.tsx';
import { Column, Row } from '../../../ui/layout.tsx';
import { Text } from '../../../ui/Text.tsx';
import { useMemberNames } from '../../members/queries.ts';
import { SyncBadge } from '../../sync/SyncBadge.tsx';

/** "Today 06:00 to 14:00", or "Yesterday 22:00 to today 06:00". */
function formatShift({ shiftStart, shiftEnd }: Shift, clock: AirportClock): string {
  const [startDay, endDay] = [formatDay(shiftStart, clock), formatDay(shiftEnd, clock)];
  const endTime = formatTime(shiftEnd, clock.timezone);
  return `${capitalizeText(startDay)} ${formatTime(shiftStart, clock.timezone)} to ${endDay === startDay ? endTime : `${endDay} ${endTime}`}`;
}

export function HandoverSummary({
  note,
  maxLineCount,
}: {
  note: HandoverNote;
  maxLineCount?: number;
}): ReactElement {
  const clock = useAirportClock();
  const getMemberName = useMemberNames();
  const authorName = getMemberName(note.authorId) ?? 'A colleague';

  return (
    <Column gap="md" padding="lg">
      <Row gap="md">
        <Avatar name={authorName} />
        <Column fill gap="xxs">
          <Text variant="rowTitle">{authorName}</Text>
          <Text variant="caption">{formatShift(note, clock)}</Text>
        </Column>
      </Row>
      <Text numberOfLines={maxLineCount}>{note.body}</Text>
      <Row>
        {note.acknowledgedAt ? (
          <>
            <Icon icon={Check} size={16} color="success" />
            <Text variant="caption" color="success">
              {`Acknowledged by ${getMemberName(note.acknowledgedBy) ?? 'a colleague'}, ${formatDayAndTime(note.acknowledgedAt, clock)}`}
            </Text>
          </>
        ) : (
          <Badge label="Not acknowledged" tone="warning" />
        )}
        <SyncBadge recordId={note.id} />
      </Row>
    </Column>
  );
}
