import type { Facts } from '@airfield/domain/text/facts';
import { formatCount } from '@airfield/domain/text/format';
import { getEventTitle, listFactSections } from '@airfield/domain/wildlife/format';
import { listAssessmentTriggers } from '@airfield/domain/wildlife/rules';
import type { WildlifeEvent } from '@airfield/domain/wildlife/schemas';
import type { ReactElement } from 'react';
import { useAirport } from '../../sync/airportContext.ts';
import { Card } from '../../ui/Card.tsx';
import { DetailRow } from '../../ui/DetailRow.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { Section } from '../../ui/Section.tsx';
import { Text } from '../../ui/Text.tsx';
import { CustomAnswersSection } from '../customFields/CustomAnswersSection.tsx';
import { RecordMap } from '../map/RecordMap.tsx';
import { MediaSection } from '../media/MediaSection.tsx';
import { useSpecies } from '../species/queries.ts';
import { SpeciesImage } from '../species/SpeciesImage.tsx';
import { AssessmentBanner } from './AssessmentBanner.tsx';
import { EVENT_APPEARANCES } from './eventAppearance.ts';
import { openSpeciesHistory } from './navigation.ts';

function SpeciesHistoryRow({ name }: { name: string }): ReactElement {
  const { usage } = useSpecies(name);
  return (
    <ListRow
      title="Species history"
      subtitle={usage && `${formatCount(usage.eventCount, 'report')} at this airport`}
      leading={<SpeciesImage name={name} />}
      onPress={() => openSpeciesHistory(name)}
    />
  );
}

function FactSection({ title, facts }: { title: string; facts: Facts }): ReactElement | null {
  const rows = Object.entries(facts).flatMap(([label, value]) =>
    value ? [<DetailRow key={label} label={label} value={value} />] : [],
  );
  if (rows.length === 0) return null;
  return (
    <Section title={title}>
      <Card>{rows}</Card>
    </Section>
  );
}

export function EventDetails({ event }: { event: WildlifeEvent }): ReactElement {
  const { currency } = useAirport();
  const title = getEventTitle(event);
  return (
    <>
      <AssessmentBanner triggers={listAssessmentTriggers(event)} />
      {event.geometry && (
        <RecordMap geometry={event.geometry} title={title} {...EVENT_APPEARANCES[event.type]} />
      )}
      <MediaSection entity="wildlife_event" record={event} recordTitle={title} />
      {event.remarks ? (
        <Section title="Remarks">
          <Card isPadded>
            <Text selectable>{event.remarks}</Text>
          </Card>
        </Section>
      ) : null}
      {listFactSections(event, currency).map(([sectionTitle, facts]) => (
        <FactSection key={sectionTitle} title={sectionTitle} facts={facts} />
      ))}
      <CustomAnswersSection module="wildlife" record={event} />
      {event.species ? (
        <Card>
          <SpeciesHistoryRow name={event.species} />
        </Card>
      ) : null}
    </>
  );
}
