import { getLeaseStatus } from '@airfield/domain/directory/rules';
import type { LeaseTerm, Property } from '@airfield/domain/directory/schemas';
import { formatArea, measureArea } from '@airfield/domain/geometry/measurements';
import { compact } from 'es-toolkit/array';
import { router } from 'expo-router';
import LandPlot from 'lucide-react-native/icons/land-plot';
import { memo, type ReactElement } from 'react';
import { useAirport } from '../../sync/airportContext.ts';
import { useAirportDate } from '../../sync/useAirportDate.ts';
import { Badge } from '../../ui/Badge.tsx';
import { IconTile } from '../../ui/IconTile.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { SyncBadge } from '../sync/SyncBadge.tsx';
import { useTenantName } from './queries.ts';

export function useCurrentLease(property: Property): LeaseTerm | undefined {
  const today = useAirportDate();
  return property.leases.find((lease) => getLeaseStatus(lease, today) === 'active');
}

export function OccupancyBadge({ property }: { property: Property }): ReactElement {
  return useCurrentLease(property) ? <Badge label="Leased" tone="success" /> : <Badge label="Vacant" />;
}

interface PropertyRowProps {
  property: Property;
  /** Replaces opening the property. */
  onPress?: () => void;
}

export const PropertyRow = memo(function PropertyRow({
  property,
  onPress = () => router.push(`/properties/${property.id}`),
}: PropertyRowProps): ReactElement {
  const { units } = useAirport();
  const areaText = property.geometry && formatArea(measureArea(property.geometry), units);
  const currentLease = useCurrentLease(property);
  const tenantName = useTenantName(currentLease?.tenantContactId ?? null);
  return (
    <ListRow
      title={property.name}
      subtitle={compact([currentLease?.tenantContactId && tenantName, areaText]).join('\n')}
      leading={<IconTile icon={LandPlot} />}
      trailing={<SyncBadge recordId={property.id} fallback={<OccupancyBadge property={property} />} />}
      onPress={onPress}
    />
  );
});
