import type { Lease, LeaseTerm } from '@airfield/domain/directory/schemas';
import { formatRoundedMoney } from '@airfield/domain/text/format';
import { formatDate } from '@airfield/domain/time/format';
import { compact } from 'es-toolkit/array';
import { router } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import { memo, type ReactElement } from 'react';
import { useAirport } from '../../sync/airportContext.ts';
import { IconTile } from '../../ui/IconTile.tsx';
import { Row } from '../../ui/layout.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { Text } from '../../ui/Text.tsx';
import { SyncBadge } from '../sync/SyncBadge.tsx';
import { LeaseStatusBadge } from './LeaseStatusBadge.tsx';
import { useTenantName } from './queries.ts';

export function formatTerm({ startDate, endDate }: LeaseTerm): string {
  return `${formatDate(startDate, 'utc')} to ${formatDate(endDate, 'utc')}`;
}

/** Under its own property a lease has no `propertyName`, and its tenant is the title. */
export const LeaseRow = memo(function LeaseRow({
  lease,
}: {
  lease: LeaseTerm & Partial<Lease>;
}): ReactElement {
  const { currency } = useAirport();
  const tenantName = useTenantName(lease.tenantContactId);
  const tenantOrNumber = lease.tenantContactId ? tenantName : lease.number;
  const rentText = lease.rentCents
    ? `${formatRoundedMoney(lease.rentCents, currency)} a ${lease.rentPeriod}`
    : null;
  return (
    <ListRow
      title={lease.propertyName ?? tenantName}
      subtitle={compact([lease.propertyName && tenantOrNumber, formatTerm(lease)]).join('\n')}
      leading={<IconTile icon={FileText} />}
      onPress={() => router.push(`/leases/${lease.id}`)}
    >
      <Row wrap>
        <LeaseStatusBadge term={lease} />
        <SyncBadge
          recordId={lease.id}
          fallback={rentText ? <Text variant="caption">{rentText}</Text> : null}
        />
      </Row>
    </ListRow>
  );
});
