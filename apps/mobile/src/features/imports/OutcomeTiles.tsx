import { OUTCOME_LABELS } from '@airfield/domain/imports/format';
import type { ImportReport } from '@airfield/domain/imports/schemas';
import type { ReactElement } from 'react';
import { Row } from '../../ui/layout.tsx';
import { StatTile } from '../../ui/StatTile.tsx';

export function OutcomeTiles({ counts }: Pick<ImportReport, 'counts'>): ReactElement {
  return (
    <Row align="stretch">
      <StatTile label={OUTCOME_LABELS.created} value={counts.created} accent="success" />
      <StatTile label={OUTCOME_LABELS.updated} value={counts.updated} accent="primary" />
      {counts.refused > 0 && (
        <StatTile label={OUTCOME_LABELS.refused} value={counts.refused} accent="danger" />
      )}
    </Row>
  );
}
