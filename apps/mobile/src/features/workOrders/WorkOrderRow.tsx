import { joinDetails } from '@airfield/domain/text/format';
import { formatDay } from '@airfield/domain/time/format';
import {
  canPerformAction,
  formatWorkOrderNumber,
  isWorkOrderOverdue,
} from '@airfield/domain/workOrders/rules';
import type { WorkOrder } from '@airfield/domain/workOrders/schemas';
import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import { memo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useAirportClock, useMembership } from '../../sync/airportContext.ts';
import { Badge } from '../../ui/Badge.tsx';
import { Button } from '../../ui/Button.tsx';
import { Row } from '../../ui/layout.tsx';
import { LocationBadge } from '../../ui/LocationBadge.tsx';
import { Text } from '../../ui/Text.tsx';
import { SPACING } from '../../ui/theme.ts';
import { Touchable } from '../../ui/Touchable.tsx';
import { useIsNarrowScreen } from '../../ui/useIsNarrowScreen.ts';
import { useMemberNames } from '../members/queries.ts';
import { PriorityBadge } from '../records/PriorityBadge.tsx';
import { SyncBadge } from '../sync/SyncBadge.tsx';
import { useWorkOrderMutations } from './mutations.ts';

/** `width` is the space that the badges leave for the button, at the default text size. */
const APPROVE_BUTTON = { icon: Check, width: 108 };
const NARROW_APPROVE_BUTTON = { icon: undefined, width: 88 };

export const WorkOrderRow = memo(function WorkOrderRow({
  workOrder,
}: {
  workOrder: WorkOrder;
}): ReactElement {
  const clock = useAirportClock();
  const assigneeName = useMemberNames()(workOrder.assigneeId);
  const canApprove = canPerformAction(useMembership(), workOrder, 'approve');
  const { approveWorkOrder } = useWorkOrderMutations(workOrder);
  const approveButton = useIsNarrowScreen() ? NARROW_APPROVE_BUTTON : APPROVE_BUTTON;
  const buttonMargin = { marginRight: approveButton.width * useWindowDimensions().fontScale };
  const { closedAt, dueAt } = workOrder;
  const dateText = closedAt
    ? `closed ${formatDay(closedAt, clock)}`
    : dueAt && `due ${formatDay(dueAt, clock)}`;

  return (
    <View>
      <Touchable onPress={() => router.push(`/work-orders/${workOrder.id}`)} style={styles.content}>
        <Text variant="rowTitle" numberOfLines={3}>
          {workOrder.title}
        </Text>
        <Text variant="caption">
          {joinDetails(formatWorkOrderNumber(workOrder), workOrder.category, dateText, assigneeName)}
        </Text>
        <Row wrap style={[styles.badges, canApprove && [styles.badgesBesideButton, buttonMargin]]}>
          <LocationBadge locationName={workOrder.locationName} />
          <PriorityBadge priority={workOrder.priority} />
          {isWorkOrderOverdue(workOrder, clock.now) && <Badge label="Overdue" tone="danger" />}
          <SyncBadge recordId={workOrder.id} />
        </Row>
      </Touchable>
      {/* A sibling of the row's button, because screen readers cannot reach a button inside another. */}
      {canApprove && (
        <View style={styles.approveButton}>
          <Button
            label="Approve"
            accessibilityLabel={`Approve ${workOrder.title}`}
            icon={approveButton.icon}
            variant="tinted"
            isCompact
            onPress={approveWorkOrder}
          />
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  content: { gap: SPACING.xxs, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  badges: { marginTop: SPACING.sm },
  badgesBesideButton: { minHeight: 40, marginTop: SPACING.xs, alignContent: 'center' },
  approveButton: { position: 'absolute', right: SPACING.md, bottom: SPACING.md },
});
