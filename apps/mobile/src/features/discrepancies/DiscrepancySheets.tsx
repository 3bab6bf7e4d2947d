import { correctionSchema, type Discrepancy } from '@airfield/domain/discrepancies/schemas';
import { reasonSchema } from '@airfield/domain/records/schemas';
import Megaphone from 'lucide-react-native/icons/megaphone';
import MegaphoneOff from 'lucide-react-native/icons/megaphone-off';
import type { ReactElement } from 'react';
import { IconTile } from '../../ui/IconTile.tsx';
import { OptionSheet } from '../../ui/OptionSheet.tsx';
import { TextPromptSheet } from '../records/TextPromptSheet.tsx';
import { useDiscrepancyMutations } from './mutations.ts';

const NOTAM_OPTIONS = [
  {
    value: true,
    label: 'Yes, it needs a NOTAM',
    leading: <IconTile icon={Megaphone} tone="warning" />,
    description:
      'Construction, surface defects, snow or water, objects, failed lights or signs, wildlife, or anything else unsafe',
  },
  {
    value: false,
    label: 'No NOTAM needed',
    leading: <IconTile icon={MegaphoneOff} tone="neutral" />,
    description: 'It does not affect the safety of their operations',
  },
];

interface DiscrepancySheetProps {
  discrepancy: Discrepancy;
  onClose: () => void;
}

export function TriageSheet({ discrepancy, onClose }: DiscrepancySheetProps): ReactElement {
  const { triageDiscrepancy } = useDiscrepancyMutations(discrepancy);
  return (
    <OptionSheet
      title="Must air carriers be told?"
      options={NOTAM_OPTIONS}
      value={discrepancy.notamRequired || null}
      onSelect={triageDiscrepancy}
      onClose={onClose}
    />
  );
}

export function DismissalSheet({ discrepancy, onClose }: DiscrepancySheetProps): ReactElement {
  const { dismissDiscrepancy } = useDiscrepancyMutations(discrepancy);
  return (
    <TextPromptSheet
      title="Dismiss this discrepancy?"
      message={discrepancy.description}
      label="Reason"
      suggestions={['Within limits', 'Not found', 'Duplicate']}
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
