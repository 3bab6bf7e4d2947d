import { formatNumber, joinDetails } from '@airfield/domain/text/format';
import { getUsableQuantity, hasExpiringLot, isLowStock } from '@airfield/domain/warehouse/rules';
import type { Part } from '@airfield/domain/warehouse/schemas';
import { router } from 'expo-router';
import Package from 'lucide-react-native/icons/package';
import { memo, type ReactElement } from 'react';
import { useAirportDate } from '../../sync/useAirportDate.ts';
import { Column, Row } from '../../ui/layout.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { Text } from '../../ui/Text.tsx';
import { RecordThumbnail } from '../media/RecordThumbnail.tsx';
import { SyncBadge } from '../sync/SyncBadge.tsx';
import { PartBadges } from './PartBadges.tsx';
import { useBinLabels } from './queries.ts';

interface PartRowProps {
  part: Part;
  /** Replaces opening the part. */
  onPress?: () => void;
}

export const PartRow = memo(function PartRow({
  part,
  onPress = () => router.push(`/parts/${part.id}`),
}: PartRowProps): ReactElement {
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
      leading={<RecordThumbnail record={part} icon={Package} tone={isLow ? 'danger' : 'primary'} size={40} />}
      trailing={quantity}
      onPress={onPress}
    >
      {(isLow || hasExpiringLot(part, today)) && (
        <Row wrap>
          <PartBadges part={part} />
        </Row>
      )}
    </ListRow>
  );
});
