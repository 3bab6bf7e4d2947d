import { formatMoney } from '@airfield/domain/text/format';
import { formatDate } from '@airfield/domain/time/format';
import { router } from 'expo-router';
import LandPlot from 'lucide-react-native/icons/land-plot';
import type { ReactElement } from 'react';
import { useAirport } from '../../sync/airportContext.ts';
import { Card } from '../../ui/Card.tsx';
import { DetailRow } from '../../ui/DetailRow.tsx';
import { IconTile } from '../../ui/IconTile.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { ScrollContent } from '../../ui/ScrollContent.tsx';
import { MediaSection } from '../media/MediaSection.tsx';
import { RecordHeading } from '../records/RecordHeading.tsx';
import { RouteRecord } from '../records/RouteRecord.tsx';
import { DirectoryRecordScreen } from './DirectoryRecordScreen.tsx';
import { LeaseStatusBadge } from './LeaseStatusBadge.tsx';
import { OverlapWarning } from './OverlapWarning.tsx';
import { leaseCollection } from './queries.ts';
import { TenantSection } from './TenantSection.tsx';

export function LeaseScreen(): ReactElement {
  const { currency, timezone } = useAirport();
  return (
    <RouteRecord collection={leaseCollection}>
      {(lease, refetch) => (
        <DirectoryRecordScreen collection={leaseCollection} record={lease}>
          <ScrollContent onRefresh={refetch}>
            <RecordHeading recordId={lease.id} title={leaseCollection.getTitle(lease)}>
              <LeaseStatusBadge term={lease} />
            </RecordHeading>
            {lease.overlappingLeases.map((otherLease) => (
              <OverlapWarning key={otherLease.id} otherLease={otherLease} />
            ))}
            <Card>
              <ListRow
                title={lease.propertyName}
                subtitle="Property"
                leading={<IconTile icon={LandPlot} />}
                onPress={() => router.push(`/properties/${lease.propertyId}`)}
              />
              <DetailRow label="First day" value={formatDate(lease.startDate, timezone)} />
              <DetailRow label="Last day" value={formatDate(lease.endDate, timezone)} />
              <DetailRow
                label="Rent"
                value={
                  lease.rentCents === null
                    ? 'Not recorded'
                    : `${formatMoney(lease.rentCents, currency)} a ${lease.rentPeriod}`
                }
              />
              {lease.number ? <DetailRow label="Lease number" value={lease.number} /> : null}
            </Card>
            <TenantSection contactId={lease.tenantContactId} />
            <MediaSection
              entity="lease"
              record={lease}
              recordTitle={leaseCollection.getTitle(lease)}
              title="Documents"
            />
          </ScrollContent>
        </DirectoryRecordScreen>
      )}
    </RouteRecord>
  );
}
