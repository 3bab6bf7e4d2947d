import { formatNumber, joinDetails } from '@airfield/domain/text/format';
import { formatQuantity } from '@airfield/domain/warehouse/format';
import { getUsableQuantity, isLowStock } from '@airfield/domain/warehouse/rules';
import type { Part } from '@airfield/domain/warehouse/schemas';
import Package from 'lucide-react-native/icons/package';
import PackageX from 'lucide-react-native/icons/package-x';
import type { ReactElement } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import { useAirportDate } from '../../sync/useAirportDate.ts';
import { Banner } from '../../ui/Banner.tsx';
import { Card } from '../../ui/Card.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { ProgressBar } from '../../ui/ProgressBar.tsx';
import { Text } from '../../ui/Text.tsx';
import { RADIUS, useColors } from '../../ui/theme.ts';
import { RecordThumbnail } from '../media/RecordThumbnail.tsx';
import { openCounter } from './counter/openCounter.ts';

/** The usable stock as a bar, with a mark at the minimum. */
function StockGauge({
  usableQuantity,
  minQuantity,
}: {
  usableQuantity: number;
  minQuantity: number;
}): ReactElement {
  const colors = useColors();
  const maxQuantity = Math.max(usableQuantity, 2 * minQuantity);
  const markOffset: DimensionValue = `${(100 * minQuantity) / maxQuantity}%`;
  return (
    <View style={styles.gauge}>
      <ProgressBar
        label="Stock level"
        ratio={usableQuantity / maxQuantity}
        tone={usableQuantity < minQuantity ? 'danger' : 'success'}
      />
      <View style={[styles.mark, { left: markOffset, backgroundColor: colors.text }]} />
    </View>
  );
}

export function StockCard({ part }: { part: Part }): ReactElement {
  const today = useAirportDate();
  const { onHandQuantity, minQuantity, unit } = part;
  const usableQuantity = getUsableQuantity(part, today);
  const isLow = isLowStock(part, today);

  return (
    <Card isPadded>
      <Row gap="md">
        <RecordThumbnail record={part} icon={Package} tone={isLow ? 'danger' : 'primary'} />
        <Column fill gap="xxs">
          <Text
            variant="title"
            color={isLow ? 'danger' : 'text'}
          >{`${formatQuantity(usableQuantity, unit)} usable`}</Text>
          <Text variant="caption">
            {joinDetails(
              `${formatNumber(onHandQuantity)} on hand`,
              minQuantity > 0 ? `minimum ${formatNumber(minQuantity)}` : 'no minimum',
            )}
          </Text>
        </Column>
      </Row>
      {minQuantity > 0 && <StockGauge usableQuantity={usableQuantity} minQuantity={minQuantity} />}
      {onHandQuantity > usableQuantity && (
        <Banner
          icon={PackageX}
          tone="warning"
          message="Write off expired stock"
          onPress={() => openCounter({ mode: 'count', adjustment: 'writeOff', partId: part.id })}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  gauge: { height: 14, justifyContent: 'center' },
  mark: { position: 'absolute', top: 0, bottom: 0, width: 2, borderRadius: RADIUS.pill },
});
