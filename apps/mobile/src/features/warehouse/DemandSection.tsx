import { formatNumber } from '@airfield/domain/text/format';
import { getUsableQuantity } from '@airfield/domain/warehouse/rules';
import type { Part } from '@airfield/domain/warehouse/schemas';
import { getMissingQuantity } from '@airfield/domain/workOrders/costs';
import { formatWorkOrderNumber } from '@airfield/domain/workOrders/rules';
import { sumBy } from 'es-toolkit/math';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactElement } from 'react';
import { useAirportDate } from '../../sync/useAirportDate.ts';
import { Badge } from '../../ui/Badge.tsx';
import { Card } from '../../ui/Card.tsx';
import { IconTile } from '../../ui/IconTile.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { Section } from '../../ui/Section.tsx';
import { usePartDemands } from './usePartDemands.ts';

const MAX_ROW_COUNT = 5;

interface DemandSectionProps {
  part: Part;
  /** Shown when no work order needs `part`. */
  fallback?: ReactElement;
  onSelect: (workOrderId: string) => void;
}

/** The most urgent work orders that wait for a part. */
export function DemandSection({ part, fallback, onSelect }: DemandSectionProps): ReactElement | undefined {
  const today = useAirportDate();
  const demands = usePartDemands().filter(({ partId }) => partId === part.id);
  const shortfall = sumBy(demands, getMissingQuantity) - getUsableQuantity(part, today);
  if (demands.length === 0) return fallback;

  return (
    <Section
      title="Needed for"
      action={shortfall > 0 && <Badge label={`${formatNumber(shortfall)} short`} tone="danger" />}
    >
      <Card>
        {demands.slice(0, MAX_ROW_COUNT).map((demand) => (
          <ListRow
            key={demand.workOrder.id}
            title={demand.workOrder.title}
            subtitle={`${formatWorkOrderNumber(demand.workOrder)} · needs ${formatNumber(getMissingQuantity(demand))}`}
            leading={<IconTile icon={Wrench} />}
            onPress={() => onSelect(demand.workOrder.id)}
          />
        ))}
      </Card>
    </Section>
  );
}
