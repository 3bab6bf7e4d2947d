import { isFinalSignature } from '@airfield/domain/workOrders/reviewSteps';
import { signatureSchema, type Signature, type WorkOrder } from '@airfield/domain/workOrders/schemas';
import { useState, type ReactElement } from 'react';
import { useAccount } from '../../sync/accountContext.ts';
import { Button } from '../../ui/Button.tsx';
import { FieldFrame } from '../../ui/form/FieldFrame.tsx';
import { Sheet } from '../../ui/Sheet.tsx';
import { Text } from '../../ui/Text.tsx';
import { useWorkOrderMutations } from './mutations.ts';
import { SignaturePad } from './SignaturePad.tsx';

export function SignatureSheet({
  workOrder,
  onClose,
}: {
  workOrder: WorkOrder;
  onClose: () => void;
}): ReactElement {
  const { user } = useAccount();
  // The user signs the version that they read, even if a live change arrives behind the sheet.
  const [reviewedWorkOrder] = useState(workOrder);
  const { signWorkOrder } = useWorkOrderMutations(reviewedWorkOrder);
  const [signature, setSignature] = useState<Signature>([]);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const errorMessage = wasSubmitted
    ? signatureSchema.safeParse(signature).error?.issues[0]?.message
    : undefined;

  function submitSignature(): void {
    setWasSubmitted(true);
    if (signatureSchema.safeParse(signature).success && signWorkOrder(signature)) onClose();
  }

  const footer = (
    <>
      <Button label="Clear" variant="muted" onPress={() => setSignature([])} />
      <Button label="Confirm signature" onPress={submitSignature} />
    </>
  );
  return (
    <Sheet title="Sign off this work" onClose={onClose} footer={footer} isScrollable={false}>
      <Text color="textSecondary" numberOfLines={4}>
        You confirm that “{reviewedWorkOrder.title}” is complete.
        {isFinalSignature(reviewedWorkOrder.reviewSteps) && ' This closes the work order.'}
      </Text>
      <FieldFrame label={`Signature of ${user.name}`} errorMessage={errorMessage}>
        <SignaturePad signature={signature} onChange={setSignature} isInvalid={errorMessage !== undefined} />
      </FieldFrame>
    </Sheet>
  );
}
