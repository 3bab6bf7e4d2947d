import { countAnswers } from '@airfield/domain/forms/answers';
import type { Inspection } from '@airfield/domain/inspections/schemas';
import { union } from 'es-toolkit/array';
import { useState, type ReactElement } from 'react';
import { SegmentedControl } from '../../ui/SegmentedControl.tsx';
import { useRecordFiles } from '../media/queries.ts';
import { InspectionAnswers } from './InspectionAnswers.tsx';
import { InspectionDiscrepancies } from './InspectionDiscrepancies.tsx';
import { InspectionMedia } from './InspectionMedia.tsx';
import { useInspectionDiscrepancies } from './useInspectionDiscrepancies.ts';

export function InspectionResults({ inspection }: { inspection: Inspection }): ReactElement {
  const { discrepancies } = useInspectionDiscrepancies(inspection);
  const discrepancyCount = union(
    inspection.discrepancyIds,
    discrepancies.map(({ id }) => id),
  ).length;
  const mediaCount = useRecordFiles(inspection, ...discrepancies).length;
  const [tab, setTab] = useState(discrepancyCount > 0 ? 'discrepancies' : 'answers');
  const tabs = [
    { value: 'discrepancies', label: `Discrepancies ${discrepancyCount}` },
    { value: 'answers', label: `Answers ${countAnswers(inspection.fields, inspection.answers)}` },
    { value: 'media', label: `Media ${mediaCount}` },
  ];

  return (
    <>
      <SegmentedControl label="Show" options={tabs} value={tab} onChange={setTab} />
      {tab === 'discrepancies' && <InspectionDiscrepancies inspection={inspection} />}
      {tab === 'answers' && <InspectionAnswers inspection={inspection} />}
      {tab === 'media' && <InspectionMedia inspection={inspection} discrepancies={discrepancies} />}
    </>
  );
}
