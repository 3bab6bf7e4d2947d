import { ROLE_LABELS } from '@airfield/domain/members/schemas';
import type { ReviewRole } from '@airfield/domain/reviewPolicies/schemas';
import type { ReactElement, ReactNode } from 'react';
import { Column } from '../../ui/layout.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { Text } from '../../ui/Text.tsx';
import { RADIUS, useColors } from '../../ui/theme.ts';

const NUMBER_SIZE = 32;

interface StepRowProps {
  role: ReviewRole;
  index: number;
  stepCount: number;
  trailing?: ReactNode;
}

export function StepRow({ role, index, stepCount, trailing }: StepRowProps): ReactElement {
  const colors = useColors();
  const stepNumber = (
    <Column
      align="center"
      justify="center"
      style={{
        width: NUMBER_SIZE,
        height: NUMBER_SIZE,
        borderRadius: RADIUS.pill,
        backgroundColor: colors.reviewTint,
      }}
    >
      <Text variant="bodyStrong" color="review" allowFontScaling={false}>
        {index + 1}
      </Text>
    </Column>
  );
  const earlierStepCaption = index === 0 ? 'Signs first' : 'Signs next';
  return (
    <ListRow
      title={ROLE_LABELS[role]}
      subtitle={index === stepCount - 1 ? 'Signs to close' : earlierStepCaption}
      leading={stepNumber}
      trailing={trailing}
    />
  );
}
