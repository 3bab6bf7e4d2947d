import {
  acknowledgementInputSchema,
  READINESS_CODES,
  type ReadinessCode,
  type ReadinessItem,
} from '@airfield/domain/readiness/schemas';
import { router } from 'expo-router';
import Bird from 'lucide-react-native/icons/bird';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Wrench from 'lucide-react-native/icons/wrench';
import { useState, type ReactElement } from 'react';
import { getRecordPath } from '../../sync/collection.ts';
import { Button } from '../../ui/Button.tsx';
import type { IconComponent } from '../../ui/Icon.tsx';
import { IconTile } from '../../ui/IconTile.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { Text } from '../../ui/Text.tsx';
import { SPACING } from '../../ui/theme.ts';
import { Byline } from '../members/Byline.tsx';
import { TextPromptSheet } from '../records/TextPromptSheet.tsx';
import { SyncBadge } from '../sync/SyncBadge.tsx';
import { useAcknowledgeItem } from './queries.ts';

const GUIDANCE_BY_CODE: Record<ReadinessCode, { icon: IconComponent; remedy: string }> = {
  missing_notam: { icon: Megaphone, remedy: 'File it, then record it.' },
  lighting_below_limit: { icon: Lightbulb, remedy: 'Replace the lamps.' },
  notam_expiring_before_repair: { icon: Megaphone, remedy: 'Extend it, or repair sooner.' },
  notam_active_after_repair: { icon: Megaphone, remedy: 'Cancel the NOTAM.' },
  wildlife_trigger: { icon: Bird, remedy: 'Note the assessment.' },
  missing_inspection_day: { icon: CalendarX, remedy: 'Note why it was missed.' },
  repair_overdue: { icon: Wrench, remedy: 'Finish the repair.' },
  unreviewed_inspection: { icon: ClipboardCheck, remedy: 'Review the inspection.' },
  zero_discrepancy_period: { icon: ClipboardCheck, remedy: 'Check that findings are logged.' },
};

function AcknowledgeButton({ item }: { item: ReadinessItem }): ReactElement {
  const acknowledgeItem = useAcknowledgeItem(item);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        label="Acknowledge"
        accessibilityLabel={`Acknowledge: ${item.detail}`}
        variant="muted"
        isCompact
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <TextPromptSheet
          title={READINESS_CODES[item.code].title}
          message={item.detail}
          label="Note for the inspector"
          submitLabel="Save note"
          schema={acknowledgementInputSchema.shape.note}
          draftKey={`acknowledge:${item.id}`}
          onSubmit={acknowledgeItem}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

export function ReadinessRow({ item }: { item: ReadinessItem }): ReactElement {
  const { acknowledgement, entity, entityId } = item;
  const { title, isUrgent } = READINESS_CODES[item.code];
  const { icon, remedy } = GUIDANCE_BY_CODE[item.code];
  const openTone = isUrgent ? 'danger' : 'warning';
  return (
    <Column>
      <ListRow
        title={title}
        subtitle={item.detail}
        leading={<IconTile icon={icon} tone={acknowledgement ? 'neutral' : openTone} />}
        onPress={() => router.navigate(entity && entityId ? getRecordPath(entity, entityId) : '/inspections')}
      />
      <Column gap="sm" style={{ paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md }}>
        {acknowledgement ? (
          <>
            <Text selectable>{acknowledgement.note}</Text>
            <Row wrap>
              <Byline userId={acknowledgement.acknowledgedBy} instant={acknowledgement.acknowledgedAt} />
              <SyncBadge recordId={item.id} />
            </Row>
          </>
        ) : (
          <Row>
            <Column fill>
              <Text variant="control">{remedy}</Text>
            </Column>
            <AcknowledgeButton key={item.id} item={item} />
          </Row>
        )}
      </Column>
    </Column>
  );
}
