import { describeAssessmentTriggers } from '@airfield/domain/wildlife/format';
import type { AssessmentTrigger } from '@airfield/domain/wildlife/schemas';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { Banner } from '../../ui/Banner.tsx';

export function AssessmentBanner({ triggers }: { triggers: AssessmentTrigger[] }): ReactElement | null {
  if (triggers.length === 0) return null;
  return (
    <Banner
      icon={TriangleAlert}
      tone="warning"
      title="This strike meets §139.337(b)"
      message={describeAssessmentTriggers(triggers)}
    />
  );
}
