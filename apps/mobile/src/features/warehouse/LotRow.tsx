import { formatNumber, joinDetails } from '@airfield/domain/text/format';
import { formatDate } from '@airfield/domain/time/format';
import { formatLotName } from '@airfield/domain/warehouse/format';
import { isLotExpired, isLotExpiring } from '@airfield/domain/warehouse/lots';
import type { Lot } from '@airfield/domain/warehouse/schemas';
import LockIcon from 'lucide-react-native/icons/lock';
import type { ReactElement, ReactNode } from 'react';
import { useAirportDate } from '../../sync/useAirportDate.ts';
import { Badge } from '../../ui/Badge.tsx';
import { ListRow } from '../../ui/ListRow.tsx';

/** "3 in stock · expires 31 May 2027". `quantityLabel` says what the lot's quantity counts. */
export function formatLotCaption(lot: Lot, today: string, quantityLabel = 'in stock'): string {
  const verb = isLotExpired(lot, today) ? 'expired' : 'expires';
  return joinDetails(
    `${formatNumber(lot.quantity)} ${quantityLabel}`,
    lot.expiresOn && `${verb} ${formatDate(lot.expiresOn, 'utc')}`,
  );
}

interface LotRowProps {
  lot: Lot;
  quantityLabel?: string;
  /** What the user does with the lot, such as "Take 3". */
  actionLabel?: string;
}

export function LotRow({ lot, quantityLabel, actionLabel }: LotRowProps): ReactElement {
  const today = useAirportDate();
  const isExpired = isLotExpired(lot, today);

  function renderBadge(): ReactNode {
    if (actionLabel) return <Badge label={actionLabel} tone="success" />;
    if (isExpired) return <Badge label="Blocked" tone="danger" icon={LockIcon} />;
    return isLotExpiring(lot, today) && <Badge label="Expires soon" tone="warning" />;
  }

  return (
    <ListRow
      title={formatLotName(lot)}
      titleColor={isExpired ? 'textSecondary' : 'text'}
      subtitle={formatLotCaption(lot, today, quantityLabel)}
      trailing={renderBadge()}
    />
  );
}
