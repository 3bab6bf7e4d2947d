import { formatNumber, joinDetails } from '@airfield/domain/text/format';
import { getUsableQuantity, hasExpiringLot, isLowStock } from '@airfield/domain/warehouse/rules';
import type { Part } from '@airfield/domain/warehouse/schemas';
import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { useAirportDate } from '../../sync/useAirportDate.ts';
import { Column, Row } from '../../ui/layout.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { Text } from '../../ui/Text.tsx';
import { SyncBadge } from '../sync/SyncBadge.tsx';
import { PartBadges } from './PartBadges.tsx';
import { useBinLabels } from './queries.ts';

export const PartRow = memo(function PartRow({ part }: { part: Part }): ReactElement {
  const today = useAirportDate();
  const getBinLabel = useBinLabels();
  const isLow = isLowStock(part, today);
  const quantity = (
    <Column align="flex-end">
      <Text variant="heading" color={isLow ? 'danger' : 'text'}>
        {formatNumber(getUsableQuantity(part, today))}
      </Text>
      <SyncBadge recordId={part.id} fallback={<Text variant="caption">usable</Text>} />
    </Column>
  );
  return (
    <ListRow
      title={part.name}
      subtitle={joinDetails(part.sku, getBinLabel(part.binId))}
      trailing={quantity}
      onPress={() => router.push(`/parts/${part.id}`)}
    >
      {(isLow || hasExpiringLot(part, today)) && (
        <Row wrap>
          <PartBadges part={part} />
        </Row>
      )}
    </ListRow>
  );
});
