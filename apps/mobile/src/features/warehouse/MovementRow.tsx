import { formatNumber, joinDetails } from '@airfield/domain/text/format';
import { formatDayAndTime } from '@airfield/domain/time/format';
import { formatLotName } from '@airfield/domain/warehouse/format';
import { listSerials } from '@airfield/domain/warehouse/lots';
import type { MovementKind, StockMovement } from '@airfield/domain/warehouse/movementSchemas';
import { formatWorkOrderNumber } from '@airfield/domain/workOrders/rules';
import { router } from 'expo-router';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import PackagePlus from 'lucide-react-native/icons/package-plus';
import PackageX from 'lucide-react-native/icons/package-x';
import Undo2 from 'lucide-react-native/icons/undo-2';
import Wrench from 'lucide-react-native/icons/wrench';
import { memo, type ReactElement } from 'react';
import { useAirportClock } from '../../sync/airportContext.ts';
import type { BadgeProps } from '../../ui/Badge.tsx';
import { IconTile } from '../../ui/IconTile.tsx';
import { Column } from '../../ui/layout.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { preventWrapping } from '../../ui/preventWrapping.ts';
import { Text } from '../../ui/Text.tsx';
import { useMemberNames } from '../members/queries.ts';

const MOVEMENT_APPEARANCES: Record<MovementKind, Required<BadgeProps>> = {
  receipt: { label: 'Received', tone: 'success', icon: PackagePlus },
  issue: { label: 'Issued', tone: 'primary', icon: Wrench },
  return: { label: 'Returned', tone: 'review', icon: Undo2 },
  count: { label: 'Counted', tone: 'neutral', icon: ClipboardList },
  write_off: { label: 'Written off', tone: 'danger', icon: PackageX },
};

function formatChange(quantity: number): string {
  if (quantity === 0) return 'No change';
  return `${quantity > 0 ? '+' : '−'}${formatNumber(Math.abs(quantity))}`;
}

export const MovementRow = memo(function MovementRow({
  movement,
}: {
  movement: StockMovement;
}): ReactElement {
  const clock = useAirportClock();
  const getMemberName = useMemberNames();
  const { label, tone, icon } = MOVEMENT_APPEARANCES[movement.kind];
  const { workOrderId, workOrderNumber, allocations } = movement;
  const details = joinDetails(
    ...allocations.filter((lot) => lot.lotNumber !== null).map(formatLotName),
    listSerials(allocations).join(', '),
    movement.reason,
  );
  const quantities = (
    <Column align="flex-end">
      <Text variant="rowTitle" color={movement.quantity > 0 ? 'success' : 'text'}>
        {formatChange(movement.quantity)}
      </Text>
      <Text variant="caption">{`${formatNumber(movement.balance)} on hand`}</Text>
    </Column>
  );

  return (
    <ListRow
      title={joinDetails(label, workOrderId && formatWorkOrderNumber({ number: workOrderNumber }))}
      subtitle={joinDetails(
        getMemberName(movement.performedBy),
        preventWrapping(formatDayAndTime(movement.performedAt, clock)),
      )}
      leading={<IconTile icon={icon} tone={tone} />}
      trailing={quantities}
      onPress={workOrderId ? () => router.push(`/work-orders/${workOrderId}`) : undefined}
    >
      {details ? <Text variant="caption">{details}</Text> : null}
    </ListRow>
  );
});
