import { capitalizeText, joinDetails } from '@airfield/domain/text/format';
import { formatDay, formatTime } from '@airfield/domain/time/format';
import { getEventLocationName, getSpeciesLabel } from '@airfield/domain/wildlife/format';
import { listAssessmentTriggers } from '@airfield/domain/wildlife/rules';
import { CONTROL_RESULT_LABELS, type WildlifeEvent } from '@airfield/domain/wildlife/schemas';
import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { useAirportClock } from '../../sync/airportContext.ts';
import { Badge } from '../../ui/Badge.tsx';
import { Row } from '../../ui/layout.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { LocationBadge } from '../../ui/LocationBadge.tsx';
import { Text } from '../../ui/Text.tsx';
import { SpeciesImage } from '../species/SpeciesImage.tsx';
import { SyncBadge } from '../sync/SyncBadge.tsx';
import { describeEvent } from './describeEvent.ts';

const RESULT_TONES = {
  dispersed: 'success',
  removed: 'success',
  moved: 'neutral',
  no_effect: 'warning',
} as const;

export const EventRow = memo(function EventRow({
  event,
  showsDay,
}: {
  event: WildlifeEvent;
  showsDay?: boolean;
}): ReactElement {
  const clock = useAirportClock();
  const { id, species, occurredAt, controlResult } = event;
  const isStrike = event.type === 'strike';
  const locationName = getEventLocationName(event);
  const timeText = event.isTimeKnown ? formatTime(occurredAt, clock.timezone) : '';

  return (
    <ListRow
      title={getSpeciesLabel(species)}
      subtitle={joinDetails(showsDay && capitalizeText(formatDay(occurredAt, clock)), describeEvent(event))}
      leading={<SpeciesImage name={species} />}
      trailing={<SyncBadge recordId={id} fallback={<Text variant="caption">{timeText}</Text>} />}
      onPress={() => router.push(`/wildlife-events/${id}`)}
    >
      {isStrike || locationName || controlResult ? (
        <Row wrap>
          <LocationBadge locationName={locationName} />
          {isStrike && <Badge label="Strike" tone="danger" />}
          {listAssessmentTriggers(event).length > 0 && <Badge label="§139.337(b)" tone="warning" />}
          {controlResult && (
            <Badge label={CONTROL_RESULT_LABELS[controlResult]} tone={RESULT_TONES[controlResult]} />
          )}
        </Row>
      ) : null}
    </ListRow>
  );
});
