import { formatNumber } from '@airfield/domain/text/format';
import { getUsableQuantity } from '@airfield/domain/warehouse/rules';
import type { Part } from '@airfield/domain/warehouse/schemas';
import { router } from 'expo-router';
import Package from 'lucide-react-native/icons/package';
import type { ReactElement } from 'react';
import { useMembership } from '../../sync/airportContext.ts';
import { useAirportDate } from '../../sync/useAirportDate.ts';
import { Row } from '../../ui/layout.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { mapLoadState, type LoadState } from '../../ui/loadState.ts';
import { Text } from '../../ui/Text.tsx';
import type { AttentionItem } from '../home/attentionItem.ts';
import { RecordThumbnail } from '../media/RecordThumbnail.tsx';
import { LowStockBadge } from './PartBadges.tsx';
import { useLowStockParts } from './queries.ts';

function LowStockRow({ part }: { part: Part }): ReactElement {
  const usableQuantity = getUsableQuantity(part, useAirportDate());
  return (
    <ListRow
      title={part.name}
      leading={<RecordThumbnail record={part} icon={Package} tone="danger" />}
      onPress={() => router.push(`/parts/${part.id}`)}
    >
      <Row wrap>
        <LowStockBadge usableQuantity={usableQuantity} />
        <Text variant="caption">{`${formatNumber(usableQuantity)} usable, minimum ${formatNumber(part.minQuantity)}`}</Text>
      </Row>
    </ListRow>
  );
}

/** Parts below their minimum, for the roles that get the low-stock alert. */
export function useWarehouseAttentionItems(): LoadState<AttentionItem[]> {
  const { role } = useMembership();
  const parts = useLowStockParts();
  if (role !== 'manager' && role !== 'maintenance') return { status: 'no_access', refetch: parts.refetch };

  return mapLoadState(parts, (lowStockParts) =>
    lowStockParts.map((part) => ({ id: part.id, level: 'routine', row: <LowStockRow part={part} /> })),
  );
}
