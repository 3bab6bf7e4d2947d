import { formatNumber, joinDetails } from '@airfield/domain/text/format';
import { formatDay } from '@airfield/domain/time/format';
import { formatLotName } from '@airfield/domain/warehouse/format';
import { isLotExpired, isLotExpiring } from '@airfield/domain/warehouse/lots';
import type { Lot } from '@airfield/domain/warehouse/schemas';
import LockIcon from 'lucide-react-native/icons/lock';
import type { ReactElement, ReactNode } from 'react';
import { useAirportClock } from '../../sync/airportContext.ts';
import { useAirportDate } from '../../sync/useAirportDate.ts';
import { Badge } from '../../ui/Badge.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { preventWrapping } from '../../ui/preventWrapping.ts';

/** Returns a formatter of captions such as "3 in stock · expires 31 May". */
export function useLotCaptions(quantityLabel = 'in stock'): (lot: Lot) => string {
  const clock = useAirportClock();
  const today = useAirportDate();
  return (lot) =>
    joinDetails(
      `${formatNumber(lot.quantity)} ${quantityLabel}`,
      lot.expiresOn &&
        preventWrapping(
          `${isLotExpired(lot, today) ? 'expired' : 'expires'} ${formatDay(lot.expiresOn, clock)}`,
        ),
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
  const getLotCaption = useLotCaptions(quantityLabel);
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
      subtitle={getLotCaption(lot)}
      trailing={renderBadge()}
    />
  );
}
