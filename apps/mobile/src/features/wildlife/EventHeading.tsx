import { joinDetails } from '@airfield/domain/text/format';
import { formatOccurrence, getEventLocationName, getSpeciesLabel } from '@airfield/domain/wildlife/format';
import { EVENT_TYPE_LABELS, type WildlifeEvent } from '@airfield/domain/wildlife/schemas';
import type { ReactElement } from 'react';
import { useAirport } from '../../sync/airportContext.ts';
import { Badge } from '../../ui/Badge.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { LocationBadge } from '../../ui/LocationBadge.tsx';
import { Text } from '../../ui/Text.tsx';
import { useMemberNames } from '../members/queries.ts';
import { RecordHeading } from '../records/RecordHeading.tsx';
import { SpeciesImage } from '../species/SpeciesImage.tsx';
import { describeEvent } from './describeEvent.ts';
import { EVENT_APPEARANCES } from './eventAppearance.ts';

export function EventHeading({ event }: { event: WildlifeEvent }): ReactElement {
  const { timezone } = useAirport();
  const reporterName = useMemberNames()(event.createdBy);
  const description = describeEvent(event);

  return (
    <Row gap="md" align="flex-start">
      <Column fill gap="sm">
        <RecordHeading recordId={event.id} title={getSpeciesLabel(event.species)}>
          <LocationBadge locationName={getEventLocationName(event)} />
          <Badge label={EVENT_TYPE_LABELS[event.type]} {...EVENT_APPEARANCES[event.type]} />
        </RecordHeading>
        <Column>
          {description ? <Text variant="control">{description}</Text> : null}
          <Text variant="caption">{joinDetails(formatOccurrence(event, timezone), reporterName)}</Text>
        </Column>
      </Column>
      <SpeciesImage name={event.species} width="26%" />
    </Row>
  );
}
