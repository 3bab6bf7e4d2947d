import { isRunning } from '@airfield/domain/inspections/rules';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useIsReadOnly } from '../../sync/accountContext.ts';
import { useMembership } from '../../sync/airportContext.ts';
import { useRecord } from '../../sync/useRecord.ts';
import { useReplacementId } from '../../sync/useReplacementId.ts';
import { FallbackScreen } from '../../ui/LoadFallback.tsx';
import { InspectionDetail } from './InspectionDetail.tsx';
import { inspectionCollection } from './queries.ts';
import { InspectionForm } from './run/InspectionForm.tsx';

export function RunInspectionScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { userId } = useMembership();
  const isReadOnly = useIsReadOnly();
  const replacementId = useReplacementId(id);
  const state = useRecord(inspectionCollection, replacementId ?? id);
  if (state.status !== 'ready') return <FallbackScreen title="Inspection" state={state} />;

  const inspection = state.data;
  return isRunning(inspection) && inspection.inspectorId === userId && !isReadOnly ? (
    <InspectionForm inspection={inspection} isReplacement={replacementId !== undefined} />
  ) : (
    <InspectionDetail inspection={inspection} onRefresh={state.refetch} />
  );
}
