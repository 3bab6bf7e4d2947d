import { isOverdue } from '@airfield/domain/inspections/rules';
import type { Inspection } from '@airfield/domain/inspections/schemas';
import { formatCount } from '@airfield/domain/text/format';
import { router } from 'expo-router';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import { memo, type ReactElement } from 'react';
import { useNow } from '../../sync/useNow.ts';
import { Badge } from '../../ui/Badge.tsx';
import { IconTile } from '../../ui/IconTile.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { Text } from '../../ui/Text.tsx';
import { SPACING } from '../../ui/theme.ts';
import { Touchable } from '../../ui/Touchable.tsx';
import { SyncBadge, SyncBadgeOrChevron } from '../sync/SyncBadge.tsx';
import { Completion } from './Completion.tsx';
import { InspectionBadges } from './InspectionBadges.tsx';
import { useInspectionSummary } from './useInspectionSummary.ts';

export const InspectionRow = memo(function InspectionRow({
  inspection,
}: {
  inspection: Inspection;
}): ReactElement {
  const { caption, tone, completionRatio, route } = useInspectionSummary(inspection);
  const isInspectionOverdue = isOverdue(inspection, useNow());
  const discrepancyCount = inspection.discrepancyIds.length;
  const iconTile = <IconTile icon={ClipboardCheck} tone={tone} />;

  if (completionRatio !== null) {
    return (
      <Touchable onPress={() => router.push(route)}>
        <Row gap="md" style={{ paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md }}>
          {iconTile}
          <Column fill gap="sm">
            <Completion title={inspection.name} ratio={completionRatio} />
            <Row wrap>
              {isInspectionOverdue && <InspectionBadges inspection={inspection} />}
              <Text variant="caption">{caption}</Text>
              <SyncBadge recordId={inspection.id} />
            </Row>
          </Column>
        </Row>
      </Touchable>
    );
  }

  return (
    <ListRow
      title={inspection.name}
      subtitle={caption}
      leading={iconTile}
      trailing={<SyncBadgeOrChevron recordId={inspection.id} />}
      onPress={() => router.push(route)}
    >
      {(isInspectionOverdue || inspection.status !== 'scheduled') && (
        <Row wrap>
          <InspectionBadges inspection={inspection} />
          {discrepancyCount > 0 && (
            <Badge label={formatCount(discrepancyCount, 'discrepancy', 'discrepancies')} tone="warning" />
          )}
        </Row>
      )}
    </ListRow>
  );
});
