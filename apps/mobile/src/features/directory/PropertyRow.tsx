import { getLeaseStatus } from '@airfield/domain/directory/rules';
import type { LeaseTerm, Property } from '@airfield/domain/directory/schemas';
import { formatArea, measureArea } from '@airfield/domain/geometry/measurements';
import { router } from 'expo-router';
import LandPlot from 'lucide-react-native/icons/land-plot';
import { memo, type ReactElement } from 'react';
import { useAirport } from '../../sync/airportContext.ts';
import { useAirportDate } from '../../sync/useAirportDate.ts';
import { Badge } from '../../ui/Badge.tsx';
import { IconTile } from '../../ui/IconTile.tsx';
import { Row } from '../../ui/layout.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { Text } from '../../ui/Text.tsx';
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
      subtitle={currentLease?.tenantContactId ? tenantName : undefined}
      leading={<IconTile icon={LandPlot} />}
      onPress={onPress}
    >
      <Row wrap>
        <SyncBadge recordId={property.id} fallback={<OccupancyBadge property={property} />} />
        {areaText ? <Text variant="caption">{areaText}</Text> : null}
      </Row>
    </ListRow>
  );
});
