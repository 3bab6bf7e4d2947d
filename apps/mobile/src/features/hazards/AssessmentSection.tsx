import { describeRisk, toRisk } from '@airfield/domain/hazards/risk';
import type { RiskAssessment } from '@airfield/domain/hazards/schemas';
import type { ReactElement } from 'react';
import { Card } from '../../ui/Card.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { Section } from '../../ui/Section.tsx';
import { Text } from '../../ui/Text.tsx';
import { Byline } from '../members/Byline.tsx';
import { describeResidualRisk, RiskScoreTile } from './RiskSummary.tsx';

function AssessmentRow({ assessment }: { assessment: RiskAssessment }): ReactElement {
  const residualRisk = toRisk(assessment.residualLikelihood, assessment.residualSeverity);
  return (
    <ListRow
      title={describeRisk(assessment)}
      subtitle={residualRisk ? describeResidualRisk(residualRisk) : undefined}
      leading={<RiskScoreTile risk={assessment} />}
    >
      {assessment.note ? <Text selectable>{assessment.note}</Text> : null}
      <Byline userId={assessment.assessedBy} instant={assessment.assessedAt} />
    </ListRow>
  );
}

export function AssessmentSection({ assessments }: { assessments: RiskAssessment[] }): ReactElement {
  return (
    <Section title="Risk assessments">
      <Card>
        {assessments
          .map((assessment, index) => <AssessmentRow key={index} assessment={assessment} />)
          .reverse()}
      </Card>
    </Section>
  );
}
