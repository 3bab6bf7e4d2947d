import { formatNumber } from '@airfield/domain/text/format';
import { listUsableLots } from '@airfield/domain/warehouse/lots';
import { getUsableQuantity, hasExpiringLot, isLowStock } from '@airfield/domain/warehouse/rules';
import type { Part } from '@airfield/domain/warehouse/schemas';
import type { ReactElement } from 'react';
import { useAirportDate } from '../../sync/useAirportDate.ts';
import { Badge } from '../../ui/Badge.tsx';

export function PartBadges({ part }: { part: Part }): ReactElement {
  const today = useAirportDate();
  const expiredQuantity = part.onHandQuantity - getUsableQuantity(part, today);
  const isExpiringSoon = hasExpiringLot({ lots: listUsableLots(part.lots, today) }, today);
  return (
    <>
      {isLowStock(part, today) && <Badge label="Low stock" tone="danger" />}
      {expiredQuantity > 0 && <Badge label={`${formatNumber(expiredQuantity)} expired`} tone="warning" />}
      {isExpiringSoon && <Badge label="Expires soon" tone="warning" />}
    </>
  );
}
