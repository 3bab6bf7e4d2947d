import type { AssetSummary } from '@airfield/domain/assets/schemas';
import { isClosureInEffect } from '@airfield/domain/runwayStatus/rules';
import { formatDayAndTime } from '@airfield/domain/time/format';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useAirportClock } from '../../sync/airportContext.ts';
import { Badge } from '../../ui/Badge.tsx';
import { Text } from '../../ui/Text.tsx';
import { useAssetNotams } from '../notams/queries.ts';
import { AssetLocationBadge, AssetStatusBadge } from './AssetRow.tsx';

/** An asset's location, its status and when that began, for a wrapping row under its name. */
export function AssetFacts({ asset }: { asset: AssetSummary }): ReactElement {
  const clock = useAirportClock();
  const isClosed = useAssetNotams(asset.id).some((notam) => isClosureInEffect(notam, clock.now));
  // "In service" on a closed surface would read as "open".
  const showsStatus = !isClosed || asset.status !== 'in_service';

  return (
    <>
      <AssetLocationBadge asset={asset} />
      {isClosed && <Badge label="Closed" icon={X} tone="danger" />}
      {showsStatus && <AssetStatusBadge status={asset.status} />}
      {showsStatus && asset.statusChangedAt ? (
        <Text variant="caption">Since {formatDayAndTime(asset.statusChangedAt, clock)}</Text>
      ) : null}
    </>
  );
}
