import type { Discrepancy } from '@airfield/domain/discrepancies/schemas';
import type { ReactElement } from 'react';
import { Column } from '../../ui/layout.tsx';
import { Text } from '../../ui/Text.tsx';
import { Byline } from '../members/Byline.tsx';

/** Who corrected or dismissed a discrepancy, when, and how or why. */
export function ResolutionNote({ discrepancy }: { discrepancy: Discrepancy }): ReactElement {
  const isCorrected = discrepancy.status === 'corrected';
  return (
    <Column gap="sm" padding="lg">
      <Text variant="label" color={isCorrected ? 'success' : 'textSecondary'}>
        {isCorrected ? 'Corrective action' : 'Reason for dismissal'}
      </Text>
      <Text selectable>{discrepancy.correctiveAction ?? discrepancy.dismissalReason}</Text>
      <Byline
        userId={discrepancy.correctedBy ?? discrepancy.dismissedBy}
        instant={discrepancy.correctedAt ?? discrepancy.dismissedAt}
      />
    </Column>
  );
}
