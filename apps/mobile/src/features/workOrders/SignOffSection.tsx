import { ROLE_LABELS } from '@airfield/domain/members/schemas';
import { joinDetails } from '@airfield/domain/text/format';
import { formatDayAndTime } from '@airfield/domain/time/format';
import {
  canSignWorkOrder,
  getNextReviewStep,
  isFinalSignature,
} from '@airfield/domain/workOrders/reviewSteps';
import type { ReviewStep, WorkOrder } from '@airfield/domain/workOrders/schemas';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import PenLine from 'lucide-react-native/icons/pen-line';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useAirportClock, useMembership } from '../../sync/airportContext.ts';
import { Card } from '../../ui/Card.tsx';
import { Icon } from '../../ui/Icon.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { preventWrapping } from '../../ui/preventWrapping.ts';
import { Section } from '../../ui/Section.tsx';
import { useIsNarrowScreen } from '../../ui/useIsNarrowScreen.ts';
import { useMemberNames } from '../members/queries.ts';
import { SignatureImage } from './SignatureImage.tsx';

const SIGNATURE_SIZE = { width: 88, height: 44 };
const NARROW_SIGNATURE_SIZE = { width: 64, height: 32 };

function ReviewStepRow({ workOrder, step }: { workOrder: WorkOrder; step: ReviewStep }): ReactElement {
  const clock = useAirportClock();
  const canSign = canSignWorkOrder(useMembership(), workOrder);
  const signerName = useMemberNames()(step.signedBy);
  const signatureSize = useIsNarrowScreen() ? NARROW_SIGNATURE_SIZE : SIGNATURE_SIZE;
  const title = ROLE_LABELS[step.role];
  const isInReview = workOrder.status === 'in_review';

  if (step.signature && step.signedAt) {
    const signatureImage = (
      <View accessible role="img" aria-label={`Signed by ${signerName}`} style={signatureSize}>
        <SignatureImage signature={step.signature} strokeWidth={6} />
      </View>
    );
    return (
      <ListRow
        title={title}
        subtitle={joinDetails(signerName, preventWrapping(formatDayAndTime(step.signedAt, clock)))}
        leading={<Icon icon={CircleCheck} size={24} color="success" />}
        trailing={signatureImage}
      />
    );
  }
  if (isInReview && step === getNextReviewStep(workOrder.reviewSteps)) {
    const signerPrompt = isFinalSignature(workOrder.reviewSteps)
      ? 'Your signature closes this work order'
      : 'Ready for your signature';
    return (
      <ListRow
        title={title}
        subtitle={canSign ? signerPrompt : 'Waiting for a signature'}
        leading={<Icon icon={PenLine} size={24} color="review" />}
      />
    );
  }
  return (
    <ListRow
      title={title}
      subtitle={isInReview ? 'Signs after the step above' : 'Signs once the work is submitted'}
      leading={<Icon icon={CircleDashed} size={24} color="textSecondary" />}
    />
  );
}

export function SignOffSection({ workOrder }: { workOrder: WorkOrder }): ReactElement {
  return (
    <Section title="Sign-off">
      <Card>
        {workOrder.reviewSteps.map((step) => (
          <ReviewStepRow key={step.order} workOrder={workOrder} step={step} />
        ))}
      </Card>
    </Section>
  );
}
