import type { LeaseTerm } from '@airfield/domain/directory/schemas';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { Banner } from '../../ui/Banner.tsx';
import { formatTerm } from './LeaseRow.tsx';
import { useTenantName } from './queries.ts';

export function OverlapWarning({
  otherLease,
  onPress,
}: {
  otherLease: LeaseTerm;
  onPress?: () => void;
}): ReactElement {
  const tenantName = useTenantName(otherLease.tenantContactId);
  return (
    <Banner
      icon={TriangleAlert}
      tone="warning"
      title="Overlaps another lease of this property"
      message={`${tenantName}, ${formatTerm(otherLease)}`}
      onPress={onPress}
    />
  );
}
