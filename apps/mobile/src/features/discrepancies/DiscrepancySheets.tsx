import { correctionSchema, type Discrepancy } from '@airfield/domain/discrepancies/schemas';
import { reasonSchema } from '@airfield/domain/records/schemas';
import type { ReactElement } from 'react';
import { TextPromptSheet } from '../records/TextPromptSheet.tsx';
import { useDiscrepancyMutations } from './mutations.ts';

interface DiscrepancySheetProps {
  discrepancy: Discrepancy;
  onClose: () => void;
}

export function DismissalSheet({ discrepancy, onClose }: DiscrepancySheetProps): ReactElement {
  const { dismissDiscrepancy } = useDiscrepancyMutations(discrepancy);
  return (
    <TextPromptSheet
      title="Dismiss this discrepancy?"
      message={discrepancy.description}
      label="Reason"
      submitLabel="Dismiss discrepancy"
      isDestructive
      schema={reasonSchema}
      draftKey={`dismiss:${discrepancy.id}`}
      onSubmit={dismissDiscrepancy}
      onClose={onClose}
    />
  );
}

export function CorrectionSheet({ discrepancy, onClose }: DiscrepancySheetProps): ReactElement {
  const { correctDiscrepancy } = useDiscrepancyMutations(discrepancy);
  return (
    <TextPromptSheet
      title="Fixed on the spot"
      message={discrepancy.description}
      label="What was done"
      submitLabel="Mark corrected"
      schema={correctionSchema.shape.correctiveAction}
      draftKey={`correct:${discrepancy.id}`}
      onSubmit={correctDiscrepancy}
      onClose={onClose}
    />
  );
}
