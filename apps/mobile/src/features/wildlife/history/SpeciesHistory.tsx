import { describeDamageRate } from '@airfield/domain/species/format';
import { SPECIES_GROUP_LABELS, type AirportSpecies } from '@airfield/domain/species/schemas';
import { formatCount } from '@airfield/domain/text/format';
import Bird from 'lucide-react-native/icons/bird';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { Badge } from '../../../ui/Badge.tsx';
import { BottomBar } from '../../../ui/BottomBar.tsx';
import { Button } from '../../../ui/Button.tsx';
import { Card } from '../../../ui/Card.tsx';
import { EmptyState } from '../../../ui/EmptyState.tsx';
import { Column, Row } from '../../../ui/layout.tsx';
import { OverflowMenu } from '../../../ui/OverflowMenu.tsx';
import { Screen } from '../../../ui/Screen.tsx';
import { Section } from '../../../ui/Section.tsx';
import { Text } from '../../../ui/Text.tsx';
import { EnlargeableMap } from '../../map/EnlargeableMap.tsx';
import { MediaSection } from '../../media/MediaSection.tsx';
import { useDeleteMenuItem } from '../../records/useDeleteMenuItem.tsx';
import { speciesCollection, useSpecies } from '../../species/queries.ts';
import { SpeciesImage } from '../../species/SpeciesImage.tsx';
import { EventList } from '../EventList.tsx';
import { useHeatPoints } from '../map/useHeatPoints.ts';
import { openNewEvent } from '../navigation.ts';
import { useWildlifeTrends } from '../queries.ts';
import { MonthChart } from '../trends/MonthChart.tsx';

function SpeciesCard({ name }: { name: string }): ReactElement {
  const { code, group, catalogSpecies, airportSpecies } = useSpecies(name);
  const credit = catalogSpecies?.photoCredit;
  return (
    <Card isPadded>
      <Row gap="lg">
        <SpeciesImage name={name} width={88} />
        <Column fill gap="xs">
          <Text variant="title" role="heading">
            {name}
          </Text>
          {group !== 'unknown' && <Text variant="caption">{SPECIES_GROUP_LABELS[group]}</Text>}
          <Row wrap>
            {code ? <Badge label={`FAA code ${code}`} /> : null}
            {airportSpecies && <Badge label="Added here" />}
          </Row>
        </Column>
      </Row>
      {catalogSpecies && (
        <Column gap="xxs">
          <Text variant="bodyStrong">{describeDamageRate(catalogSpecies.damageRate)}</Text>
          <Text variant="caption">
            From {formatCount(catalogSpecies.nationalStrikeCount, 'strike')} reported to the FAA.
            {credit && ` Photo: ${credit.author}, ${credit.license}.`}
          </Text>
        </Column>
      )}
    </Card>
  );
}

function SpeciesMenu({ species }: { species: AirportSpecies }): ReactElement {
  return <OverflowMenu title={species.name} items={[useDeleteMenuItem(speciesCollection, species)]} />;
}

export function SpeciesHistory({ name }: { name: string }): ReactElement {
  const { airportSpecies, usage } = useSpecies(name);
  const { data: trends } = useWildlifeTrends({ species: name });
  const { data: heatPoints = [] } = useHeatPoints({ species: name });

  const header = (
    <>
      <SpeciesCard name={name} />
      {airportSpecies && <MediaSection entity="species" record={airportSpecies} recordTitle={name} />}
      {usage && trends && (
        <Section title="Last 12 months">
          <MonthChart trends={trends} noun="report" />
        </Section>
      )}
      {heatPoints.length > 0 && (
        <Section title="Where it is reported">
          <EnlargeableMap title={name} height={200} heatPoints={heatPoints} />
        </Section>
      )}
    </>
  );
  return (
    <Screen title="Species history" actions={airportSpecies && <SpeciesMenu species={airportSpecies} />}>
      <EventList
        filters={{ species: name }}
        header={header}
        empty={
          <EmptyState
            icon={Bird}
            title="Not reported here yet"
            message="Its sightings and strikes appear here."
          />
        }
      />
      <BottomBar>
        <Button
          label="Log sighting"
          icon={Plus}
          onPress={() => openNewEvent('sighting', { species: name })}
        />
      </BottomBar>
    </Screen>
  );
}
