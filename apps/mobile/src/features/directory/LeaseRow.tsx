import type { LeaseTerm } from '@airfield/domain/directory/schemas';
import { formatDate } from '@airfield/domain/time/format';
import { router } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import { memo, type ReactElement } from 'react';
import { IconTile } from '../../ui/IconTile.tsx';
import { Row } from '../../ui/layout.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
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
  lease: LeaseTerm & { propertyName?: string };
}): ReactElement {
  const tenantName = useTenantName(lease.tenantContactId);
  return (
    <ListRow
      title={lease.propertyName ?? tenantName}
      subtitle={lease.propertyName ? `${tenantName}\n${formatTerm(lease)}` : formatTerm(lease)}
      leading={<IconTile icon={FileText} />}
      onPress={() => router.push(`/leases/${lease.id}`)}
    >
      <Row wrap>
        <LeaseStatusBadge term={lease} />
        <SyncBadge recordId={lease.id} />
      </Row>
    </ListRow>
  );
});
