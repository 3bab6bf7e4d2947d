import { formatNumber } from '@airfield/domain/text/format';
import { findLot, getLotKey, isLotIdentified } from '@airfield/domain/warehouse/lots';
import type { Lot } from '@airfield/domain/warehouse/schemas';
import type { StockChange } from '@airfield/domain/warehouse/stockChanges';
import type { ReactElement } from 'react';
import { Card } from '../../../ui/Card.tsx';
import { Section } from '../../../ui/Section.tsx';
import { LotRow } from '../LotRow.tsx';

interface AllocationSectionProps {
  title: string;
  lots: Lot[];
  change: StockChange | undefined;
  /** Precedes each lot's share, as in "Take 3". */
  verb: string;
  quantityLabel?: string;
}

export function AllocationSection({
  title,
  lots,
  change,
  verb,
  quantityLabel,
}: AllocationSectionProps): ReactElement | null {
  if (!lots.some(isLotIdentified)) return null;
  return (
    <Section title={title}>
      <Card>
        {lots.map((lot) => {
          const allocation = findLot(change?.allocations ?? [], lot);
          return (
            <LotRow
              key={getLotKey(lot)}
              lot={lot}
              quantityLabel={quantityLabel}
              actionLabel={allocation && `${verb} ${formatNumber(allocation.quantity)}`}
            />
          );
        })}
      </Card>
    </Section>
  );
}
