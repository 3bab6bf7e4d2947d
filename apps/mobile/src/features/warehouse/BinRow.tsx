import { joinDetails } from '@airfield/domain/text/format';
import type { Bin } from '@airfield/domain/warehouse/binSchemas';
import { isLowStock } from '@airfield/domain/warehouse/rules';
import type { Part } from '@airfield/domain/warehouse/schemas';
import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import type { ReactElement } from 'react';
import { useAirportDate } from '../../sync/useAirportDate.ts';
import { Badge } from '../../ui/Badge.tsx';
import { IconTile } from '../../ui/IconTile.tsx';
import { Row } from '../../ui/layout.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { binCollection } from './queries.ts';

export function BinRow({ bin, binParts }: { bin: Bin; binParts: Part[] }): ReactElement {
  const today = useAirportDate();
  const hasLowStock = binParts.some((part) => isLowStock(part, today));
  return (
    <ListRow
      title={binCollection.getTitle(bin)}
      subtitle={joinDetails(...binParts.map((part) => part.name))}
      leading={<IconTile icon={Archive} tone={hasLowStock ? 'danger' : 'primary'} />}
      onPress={() => router.push(`/bins/${bin.id}`)}
    >
      {hasLowStock && (
        <Row>
          <Badge label="Low stock" tone="danger" />
        </Row>
      )}
    </ListRow>
  );
}
