import { getPin } from '@airfield/domain/discrepancies/rules';
import type { Discrepancy } from '@airfield/domain/discrepancies/schemas';
import { toPoint } from '@airfield/domain/geometry/positions';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useMemo, type ReactElement } from 'react';
import { RecordMap } from '../map/RecordMap.tsx';
import { SEVERITY_TONES } from './DiscrepancyBadges.tsx';
import { discrepancyCollection } from './queries.ts';

/** Renders nothing for a discrepancy without a pin. */
export function DiscrepancyMap({
  discrepancy,
  ...mapProps
}: {
  discrepancy: Discrepancy;
  height?: number;
  isInCard?: boolean;
}): ReactElement | null {
  const { lat, lng, severity } = discrepancy;
  const point = useMemo(() => {
    const pin = getPin({ lat, lng });
    return pin && toPoint(pin);
  }, [lat, lng]);
  return (
    point && (
      <RecordMap
        geometry={point}
        title={discrepancyCollection.getTitle(discrepancy)}
        icon={TriangleAlert}
        tone={SEVERITY_TONES[severity]}
        {...mapProps}
      />
    )
  );
}
