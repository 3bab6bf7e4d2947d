import { formatNumber } from '@airfield/domain/text/format';
import { listUsableLots } from '@airfield/domain/warehouse/lots';
import { getUsableQuantity, hasExpiringLot, isLowStock } from '@airfield/domain/warehouse/rules';
import type { Part } from '@airfield/domain/warehouse/schemas';
import type { ReactElement } from 'react';
import { useAirportDate } from '../../sync/useAirportDate.ts';
import { Badge } from '../../ui/Badge.tsx';

export function LowStockBadge({ usableQuantity }: { usableQuantity: number }): ReactElement {
  return <Badge label={usableQuantity === 0 ? 'Out of stock' : 'Low stock'} tone="danger" />;
}

export function PartBadges({ part }: { part: Part }): ReactElement {
  const today = useAirportDate();
  const usableQuantity = getUsableQuantity(part, today);
  const expiredQuantity = part.onHandQuantity - usableQuantity;
  const isExpiringSoon = hasExpiringLot({ lots: listUsableLots(part.lots, today) }, today);
  return (
    <>
      {isLowStock(part, today) && <LowStockBadge usableQuantity={usableQuantity} />}
      {expiredQuantity > 0 && <Badge label={`${formatNumber(expiredQuantity)} expired`} tone="warning" />}
      {isExpiringSoon && <Badge label="Expires soon" tone="warning" />}
    </>
  );
}
