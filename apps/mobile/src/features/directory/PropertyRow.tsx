import { getLeaseStatus } from '@airfield/domain/directory/rules';
import type { LeaseTerm, Property } from '@airfield/domain/directory/schemas';
import { formatArea } from '@airfield/domain/geometry/measurements';
import { joinDetails } from '@airfield/domain/text/format';
import { router } from 'expo-router';
import LandPlot from 'lucide-react-native/icons/land-plot';
import { memo, type ReactElement } from 'react';
import { useAirport } from '../../sync/airportContext.ts';
import { Badge } from '../../ui/Badge.tsx';
import { IconTile } from '../../ui/IconTile.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { useToday } from '../airports/useToday.ts';
import { SyncBadge } from '../sync/SyncBadge.tsx';
import { useTenantName } from './queries.ts';

export function useCurrentLease(property: Property): LeaseTerm | undefined {
  const today = useToday();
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
  const currentLease = useCurrentLease(property);
  const tenantName = useTenantName(currentLease?.tenantContactId ?? null);
  return (
    <ListRow
      title={property.name}
      subtitle={joinDetails(
        currentLease && tenantName,
        property.areaM2 !== null && formatArea(property.areaM2, units),
      )}
      leading={<IconTile icon={LandPlot} />}
      trailing={<SyncBadge recordId={property.id} fallback={<OccupancyBadge property={property} />} />}
      onPress={onPress}
    />
  );
});
