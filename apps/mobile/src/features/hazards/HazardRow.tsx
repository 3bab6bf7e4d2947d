import { isActionOverdue, listOpenActions } from '@airfield/domain/hazards/rules';
import { HAZARD_STATUS_LABELS, type Hazard, type HazardStatus } from '@airfield/domain/hazards/schemas';
import { formatCount, joinDetails } from '@airfield/domain/text/format';
import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { useNow } from '../../sync/useNow.ts';
import { Badge } from '../../ui/Badge.tsx';
import { Row } from '../../ui/layout.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { LocationBadge } from '../../ui/LocationBadge.tsx';
import { SyncBadge } from '../sync/SyncBadge.tsx';
import { getRiskLevelLabel, RiskScoreTile } from './RiskSummary.tsx';

const STATUS_TONES = { open: 'neutral', mitigating: 'primary', closed: 'success' } as const;

export function HazardStatusBadge({ status }: { status: HazardStatus }): ReactElement {
  return <Badge label={HAZARD_STATUS_LABELS[status]} tone={STATUS_TONES[status]} />;
}

export const HazardRow = memo(function HazardRow({ hazard }: { hazard: Hazard }): ReactElement {
  const now = useNow();
  const hasOverdueAction = hazard.correctiveActions.some((action) => isActionOverdue(action, now));
  const openActionCount = listOpenActions(hazard).length;
  return (
    <ListRow
      title={hazard.title}
      subtitle={joinDetails(
        `${getRiskLevelLabel(hazard)} risk`,
        openActionCount > 0 && formatCount(openActionCount, 'open action'),
      )}
      leading={<RiskScoreTile risk={hazard} />}
      onPress={() => router.push(`/hazards/${hazard.id}`)}
    >
      <Row wrap>
        <LocationBadge locationName={hazard.locationName} />
        {hasOverdueAction ? (
          <Badge label="Action overdue" tone="danger" />
        ) : (
          <HazardStatusBadge status={hazard.status} />
        )}
        <SyncBadge recordId={hazard.id} />
      </Row>
    </ListRow>
  );
});
