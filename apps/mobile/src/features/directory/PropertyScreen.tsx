import type { Property } from '@airfield/domain/directory/schemas';
import { formatArea, measureArea } from '@airfield/domain/geometry/measurements';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useAirport } from '../../sync/airportContext.ts';
import { Badge } from '../../ui/Badge.tsx';
import { BottomBar } from '../../ui/BottomBar.tsx';
import { Button } from '../../ui/Button.tsx';
import { Card } from '../../ui/Card.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { ScrollContent } from '../../ui/ScrollContent.tsx';
import { Section } from '../../ui/Section.tsx';
import { RecordMap } from '../map/RecordMap.tsx';
import { MediaSection } from '../media/MediaSection.tsx';
import { RecordHeading } from '../records/RecordHeading.tsx';
import { RouteRecord } from '../records/RouteRecord.tsx';
import { DirectoryRecordScreen } from './DirectoryRecordScreen.tsx';
import { LeaseRow } from './LeaseRow.tsx';
import { OccupancyBadge, useCurrentLease } from './PropertyRow.tsx';
import { propertyCollection } from './queries.ts';
import { TenantSection } from './TenantSection.tsx';

function PropertyDetail({
  property,
  onRefresh,
}: {
  property: Property;
  onRefresh: () => Promise<unknown>;
}): ReactElement {
  const { units } = useAirport();
  const currentLease = useCurrentLease(property);
  return (
    <DirectoryRecordScreen collection={propertyCollection} record={property}>
      <ScrollContent onRefresh={onRefresh}>
        <RecordHeading recordId={property.id} title={property.name}>
          <OccupancyBadge property={property} />
          {property.geometry && <Badge label={formatArea(measureArea(property.geometry), units)} />}
        </RecordHeading>
        {property.geometry && <RecordMap geometry={property.geometry} title={property.name} />}
        <TenantSection contactId={currentLease?.tenantContactId ?? null} />
        <Section title="Lease history">
          <Card>
            {property.leases.map((lease) => (
              <LeaseRow key={lease.id} lease={lease} />
            ))}
            {property.leases.length === 0 && (
              <ListRow
                title="This property has never been leased."
                titleVariant="body"
                titleColor="textSecondary"
              />
            )}
          </Card>
        </Section>
        <MediaSection entity="property" record={property} recordTitle={property.name} />
      </ScrollContent>
      <BottomBar>
        <Button
          label="New lease"
          icon={Plus}
          onPress={() => router.push(`/leases/new?propertyId=${property.id}`)}
        />
      </BottomBar>
    </DirectoryRecordScreen>
  );
}

export function PropertyScreen(): ReactElement {
  return (
    <RouteRecord collection={propertyCollection}>
      {(property, refetch) => <PropertyDetail property={property} onRefresh={refetch} />}
    </RouteRecord>
  );
}
