import { formatRowNumber, listOutcomes, OUTCOME_LABELS } from '@airfield/domain/imports/format';
import type { ImportOutcome, ImportReport } from '@airfield/domain/imports/schemas';
import { formatNumber } from '@airfield/domain/text/format';
import { useState, type ReactElement } from 'react';
import { Chip } from '../../ui/Chip.tsx';
import { Row } from '../../ui/layout.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { Section } from '../../ui/Section.tsx';
import { Text } from '../../ui/Text.tsx';
import { ExpandableCard } from './ExpandableCard.tsx';

function OutcomeRows({ report, outcome }: { report: ImportReport; outcome: ImportOutcome }): ReactElement {
  const rows = report.rows.filter((row) => row.outcome === outcome);
  const isComplete = rows.length === report.counts[outcome];
  const expandLabel = `Show ${isComplete ? 'all' : 'the first'} ${rows.length}`;

  return (
    <ExpandableCard expandLabel={expandLabel}>
      {rows.map(({ rowNumber, name, reason }) => (
        <ListRow key={rowNumber} title={name || 'No name'} subtitle={formatRowNumber(report, rowNumber)}>
          {reason ? <Text color={outcome === 'refused' ? 'danger' : 'textSecondary'}>{reason}</Text> : null}
        </ListRow>
      ))}
    </ExpandableCard>
  );
}

export function RowSection({ report }: { report: ImportReport }): ReactElement {
  const [selectedOutcome, setSelectedOutcome] = useState<ImportOutcome>();
  const outcomes = listOutcomes(report);
  const visibleOutcome = outcomes.find((outcome) => outcome === selectedOutcome) ?? outcomes[0];

  return (
    <Section title="Rows">
      {outcomes.length > 1 && (
        <Row wrap role="radiogroup" aria-label="Rows">
          {outcomes.map((outcome) => (
            <Chip
              key={outcome}
              role="radio"
              label={`${OUTCOME_LABELS[outcome]} ${formatNumber(report.counts[outcome])}`}
              isSelected={outcome === visibleOutcome}
              onPress={() => setSelectedOutcome(outcome)}
            />
          ))}
        </Row>
      )}
      {visibleOutcome && <OutcomeRows key={visibleOutcome} report={report} outcome={visibleOutcome} />}
    </Section>
  );
}
