import type { AssetSummary } from '@airfield/domain/assets/schemas';
import { formatDayAndTime } from '@airfield/domain/time/format';
import type { ReactElement } from 'react';
import { useAirportClock } from '../../sync/airportContext.ts';
import { Text } from '../../ui/Text.tsx';
import { AssetLocationBadge, AssetStatusBadge } from './AssetRow.tsx';

/** An asset's location, its status and when that began, for a wrapping row under its name. */
export function AssetFacts({ asset }: { asset: AssetSummary }): ReactElement {
  const clock = useAirportClock();
  return (
    <>
      <AssetLocationBadge asset={asset} />
      <AssetStatusBadge status={asset.status} />
      {asset.statusChangedAt ? (
        <Text variant="caption">since {formatDayAndTime(asset.statusChangedAt, clock)}</Text>
      ) : null}
    </>
  );
}
