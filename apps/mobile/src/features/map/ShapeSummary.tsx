import { describeSize } from '@airfield/domain/geometry/measurements';
import { getAnchorPosition } from '@airfield/domain/geometry/positions';
import type { Geometry } from '@airfield/domain/geometry/schemas';
import type { ReactElement } from 'react';
import { useAirport } from '../../sync/airportContext.ts';
import { Row } from '../../ui/layout.tsx';
import { LocationBadge } from '../../ui/LocationBadge.tsx';
import { Text } from '../../ui/Text.tsx';
import { useLocator } from './useLocator.ts';

/** Where a geometry is, and its length or area in the airport's units. */
export function ShapeSummary({ geometry }: { geometry: Geometry }): ReactElement {
  const { units } = useAirport();
  const { getLocationName } = useLocator();
  return (
    <Row wrap>
      <LocationBadge locationName={getLocationName(getAnchorPosition(geometry))} />
      <Text variant="control">{describeSize(geometry, units) ?? 'Pin placed'}</Text>
    </Row>
  );
}
