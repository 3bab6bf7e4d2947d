import { getNotamBody } from '@airfield/domain/notams/parseNotamText';
import { getNotamStatus, NOTAM_STATUS_LABELS, type NotamStatus } from '@airfield/domain/notams/rules';
import type { Notam } from '@airfield/domain/notams/schemas';
import { isClosureInEffect } from '@airfield/domain/runwayStatus/rules';
import { joinDetails } from '@airfield/domain/text/format';
import { formatDayAndTime, type AirportClock } from '@airfield/domain/time/format';
import { router } from 'expo-router';
import Megaphone from 'lucide-react-native/icons/megaphone';
import X from 'lucide-react-native/icons/x';
import { memo, type ReactElement } from 'react';
import { useAirportClock } from '../../sync/airportContext.ts';
import { Badge } from '../../ui/Badge.tsx';
import { IconTile } from '../../ui/IconTile.tsx';
import { Row } from '../../ui/layout.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { LocationBadge } from '../../ui/LocationBadge.tsx';
import type { Tone } from '../../ui/theme.ts';
import { SyncBadge } from '../sync/SyncBadge.tsx';

const STATUS_TONES: Record<NotamStatus, Tone> = {
  active: 'warning',
  scheduled: 'primary',
  expired: 'neutral',
  cancelled: 'neutral',
};

export function getNotamTone(notam: Notam, now: string): Tone {
  return isClosureInEffect(notam, now) ? 'danger' : STATUS_TONES[getNotamStatus(notam, now)];
}

function describePeriod(notam: Notam, clock: AirportClock): string {
  const status = getNotamStatus(notam, clock.now);
  const endInstant = notam.cancelledAt ?? notam.endsAt;
  if (status === 'scheduled') return `Starts ${formatDayAndTime(notam.startsAt, clock)}`;
  if (!endInstant) return 'Until cancelled';
  return `${status === 'active' ? 'Until' : 'Ended'} ${formatDayAndTime(endInstant, clock)}`;
}

export function NotamBadges({ notam }: { notam: Notam }): ReactElement {
  const { now } = useAirportClock();
  const status = getNotamStatus(notam, now);
  return (
    <>
      {notam.surfaceNames.map((name) => (
        <LocationBadge key={name} locationName={name} />
      ))}
      {isClosureInEffect(notam, now) ? (
        <Badge label="Closed now" icon={X} tone="danger" />
      ) : (
        <>
          {notam.closesSurfaces && <Badge label="Closure" icon={X} />}
          <Badge label={NOTAM_STATUS_LABELS[status]} tone={STATUS_TONES[status]} />
        </>
      )}
    </>
  );
}

export const NotamRow = memo(function NotamRow({ notam }: { notam: Notam }): ReactElement {
  const clock = useAirportClock();
  return (
    <ListRow
      title={getNotamBody(notam.text)}
      subtitle={joinDetails(notam.number, describePeriod(notam, clock))}
      leading={<IconTile icon={Megaphone} tone={getNotamTone(notam, clock.now)} size={48} />}
      onPress={() => router.push(`/notams/${notam.id}`)}
    >
      <Row wrap>
        <NotamBadges notam={notam} />
        <SyncBadge recordId={notam.id} />
      </Row>
    </ListRow>
  );
});
