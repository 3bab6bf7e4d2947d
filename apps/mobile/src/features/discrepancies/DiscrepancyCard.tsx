import { isResolved, isUnresolved } from '@airfield/domain/discrepancies/rules';
import type { Discrepancy } from '@airfield/domain/discrepancies/schemas';
import { router } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { ButtonRow } from '../../ui/Button.tsx';
import { Card } from '../../ui/Card.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { LocationBadge } from '../../ui/LocationBadge.tsx';
import { Text } from '../../ui/Text.tsx';
import { SPACING } from '../../ui/theme.ts';
import { Touchable } from '../../ui/Touchable.tsx';
import { MediaStrip } from '../media/MediaStrip.tsx';
import { RecordThumbnail } from '../media/RecordThumbnail.tsx';
import { DiscrepancyNotams } from '../notams/DiscrepancyNotams.tsx';
import { SyncBadge } from '../sync/SyncBadge.tsx';
import { WorkOrderLinkRow } from '../workOrders/WorkOrderLinkRow.tsx';
import { DiscrepancyStatusBadge, SEVERITY_TONES, SeverityBadge } from './DiscrepancyBadges.tsx';
import { DiscrepancyMap } from './DiscrepancyMap.tsx';
import { ResolutionNote } from './ResolutionNote.tsx';
import { TriageButtons } from './TriageButtons.tsx';

const MAP_HEIGHT = 132;

/** A discrepancy inside an inspection review, with its decisions at hand. */
export function DiscrepancyCard({
  discrepancy,
  hasMap,
}: {
  discrepancy: Discrepancy;
  hasMap: boolean;
}): ReactElement {
  const needsDecision = isUnresolved(discrepancy);
  const severityBadge = <SeverityBadge severity={discrepancy.severity} />;
  return (
    <Card>
      {hasMap && <DiscrepancyMap discrepancy={discrepancy} height={MAP_HEIGHT} isInCard />}
      <Column gap="md" padding="lg">
        <Touchable
          onPress={() => router.push(`/discrepancies/${discrepancy.id}`)}
          hitSlop={SPACING.md}
          style={{ flexDirection: 'row', gap: SPACING.md }}
        >
          {!needsDecision && (
            <RecordThumbnail
              record={discrepancy}
              icon={TriangleAlert}
              tone={SEVERITY_TONES[discrepancy.severity]}
              size={56}
            />
          )}
          <Column fill gap="sm">
            <Row align="flex-start" justify="space-between">
              <Text variant="heading" numberOfLines={4}>
                {discrepancy.description}
              </Text>
              {needsDecision && severityBadge}
            </Row>
            <Row wrap>
              <LocationBadge locationName={discrepancy.locationName} />
              {!needsDecision && severityBadge}
              {discrepancy.status === 'triaged' && <DiscrepancyStatusBadge status="triaged" />}
              <SyncBadge recordId={discrepancy.id} />
              <Text variant="caption">{discrepancy.fieldLabel}</Text>
            </Row>
          </Column>
        </Touchable>
        {needsDecision && <MediaStrip record={discrepancy} />}
        {discrepancy.notamRequired && <DiscrepancyNotams discrepancy={discrepancy} />}
        {needsDecision && (
          <ButtonRow>
            <TriageButtons discrepancy={discrepancy} convertVariant="tinted" />
          </ButtonRow>
        )}
      </Column>
      {isResolved(discrepancy) && <ResolutionNote discrepancy={discrepancy} />}
      {discrepancy.workOrderId ? <WorkOrderLinkRow workOrderId={discrepancy.workOrderId} /> : null}
    </Card>
  );
}
