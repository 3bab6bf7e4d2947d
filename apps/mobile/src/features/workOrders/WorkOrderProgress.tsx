import { WORK_ORDER_STATUS_LABELS, type WorkOrderStatus } from '@airfield/domain/workOrders/schemas';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Column, Row } from '../../ui/layout.tsx';
import { Text } from '../../ui/Text.tsx';
import { FONTS, RADIUS, SPACING, useColors } from '../../ui/theme.ts';
import { WORK_ORDER_STATUS_TONES } from './WorkOrderStatusBadge.tsx';

type StagedStatus = Exclude<WorkOrderStatus, 'rejected'>;

const STAGE_LABELS = ['Approved', 'Assigned', 'Signed', 'Closed'];

const STAGE_INDEXES: Record<StagedStatus, number> = {
  pending_approval: 0,
  open: 1,
  in_progress: 1,
  in_review: 2,
  closed: 3,
};

/** Four stages; the current one carries the work order's status. */
export function WorkOrderProgress({ status }: { status: StagedStatus }): ReactElement {
  const colors = useColors();
  const currentIndex = STAGE_INDEXES[status];
  const tone = WORK_ORDER_STATUS_TONES[status];
  return (
    <Row
      accessible
      role="group"
      aria-label={`Status: ${WORK_ORDER_STATUS_LABELS[status]}`}
      gap="xs"
      align="flex-start"
    >
      {STAGE_LABELS.map((label, index) => {
        const isCurrent = index === currentIndex;
        const otherStageColor = index < currentIndex ? colors.success : colors.border;
        return (
          <Column key={label} gap="xs" style={{ flexGrow: 1, flexShrink: 1, minWidth: '18%' }}>
            <View
              style={{
                height: SPACING.xs + SPACING.xxs,
                borderRadius: RADIUS.pill,
                backgroundColor: isCurrent ? colors[tone] : otherStageColor,
              }}
            />
            {isCurrent ? (
              <Text
                variant="caption"
                color={tone}
                maxFontSizeMultiplier={1.1}
                style={{ fontFamily: FONTS.semibold }}
              >
                {WORK_ORDER_STATUS_LABELS[status]}
              </Text>
            ) : (
              <Text variant="caption" maxFontSizeMultiplier={1.1} numberOfLines={1}>
                {label}
              </Text>
            )}
          </Column>
        );
      })}
    </Row>
  );
}
