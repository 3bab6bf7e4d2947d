import { getLeaseStatus } from '@airfield/domain/directory/rules';
import type { Lease } from '@airfield/domain/directory/schemas';
import { router } from 'expo-router';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useAirportDate } from '../../sync/useAirportDate.ts';
import { useRecord } from '../../sync/useRecord.ts';
import { Badge } from '../../ui/Badge.tsx';
import { BottomBar } from '../../ui/BottomBar.tsx';
import { Button } from '../../ui/Button.tsx';
import { Card } from '../../ui/Card.tsx';
import { ScrollContent } from '../../ui/ScrollContent.tsx';
import { Section } from '../../ui/Section.tsx';
import { MediaSection } from '../media/MediaSection.tsx';
import { RecordHeading } from '../records/RecordHeading.tsx';
import { RouteRecord } from '../records/RouteRecord.tsx';
import { DirectoryRecordScreen } from './DirectoryRecordScreen.tsx';
import { LeaseRow } from './LeaseRow.tsx';
import { LeaseStatusBadge } from './LeaseStatusBadge.tsx';
import { LeaseTermCard } from './LeaseTermCard.tsx';
import { OverlapWarning } from './OverlapWarning.tsx';
import { PropertyRow } from './PropertyRow.tsx';
import { leaseCollection, propertyCollection } from './queries.ts';
import { TenantSection } from './TenantSection.tsx';

function LeaseDetail({
  lease,
  onRefresh,
}: {
  lease: Lease;
  onRefresh: () => Promise<unknown>;
}): ReactElement {
  const today = useAirportDate();
  const { data: property } = useRecord(propertyCollection, lease.propertyId);
  const title = leaseCollection.getTitle(lease);
  const laterLeases = property?.leases.filter(({ startDate }) => startDate > lease.endDate) ?? [];
  const canRenew = laterLeases.length === 0 && getLeaseStatus(lease, today) !== 'upcoming';

  return (
    <DirectoryRecordScreen collection={leaseCollection} record={lease}>
      <ScrollContent onRefresh={onRefresh}>
        <RecordHeading recordId={lease.id} title={title}>
          <LeaseStatusBadge term={lease} />
          {lease.number ? <Badge label={lease.number} /> : null}
        </RecordHeading>
        {lease.overlappingLeases.map((otherLease) => (
          <OverlapWarning
            key={otherLease.id}
            otherLease={otherLease}
            onPress={() => router.push(`/leases/${otherLease.id}`)}
          />
        ))}
        <LeaseTermCard lease={lease} />
        {property && (
          <Section title="Property">
            <Card>
              <PropertyRow property={property} />
            </Card>
          </Section>
        )}
        <TenantSection contactId={lease.tenantContactId} />
        {laterLeases.length > 0 && (
          <Section title="Followed by">
            <Card>
              {laterLeases.map((laterLease) => (
                <LeaseRow key={laterLease.id} lease={laterLease} />
              ))}
            </Card>
          </Section>
        )}
        <MediaSection entity="lease" record={lease} recordTitle={title} title="Documents" />
      </ScrollContent>
      {canRenew && (
        <BottomBar>
          <Button
            label="Renew lease"
            icon={RefreshCw}
            onPress={() => router.push(`/leases/new?previousLeaseId=${lease.id}`)}
          />
        </BottomBar>
      )}
    </DirectoryRecordScreen>
  );
}

export function LeaseScreen(): ReactElement {
  return (
    <RouteRecord collection={leaseCollection}>
      {(lease, refetch) => <LeaseDetail lease={lease} onRefresh={refetch} />}
    </RouteRecord>
  );
}
