import type { Inspection } from '@airfield/domain/inspections/schemas';
import { joinDetails } from '@airfield/domain/text/format';
import { formatDayAndTime } from '@airfield/domain/time/format';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState, type ReactElement } from 'react';
import { useAirportClock } from '../../sync/airportContext.ts';
import { Badge } from '../../ui/Badge.tsx';
import { Banner } from '../../ui/Banner.tsx';
import { BottomBar } from '../../ui/BottomBar.tsx';
import { Button } from '../../ui/Button.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { ScrollContent } from '../../ui/ScrollContent.tsx';
import { SegmentedControl } from '../../ui/SegmentedControl.tsx';
import { Text } from '../../ui/Text.tsx';
import { AnswerList } from '../forms/AnswerList.tsx';
import { useRecordFiles } from '../media/queries.ts';
import { useMemberNames } from '../members/queries.ts';
import { RecordHeading } from '../records/RecordHeading.tsx';
import { RouteRecord } from '../records/RouteRecord.tsx';
import { InspectionDiscrepancies } from './InspectionDiscrepancies.tsx';
import { InspectionMedia } from './InspectionMedia.tsx';
import { InspectionStatusBadge } from './InspectionStatusBadge.tsx';
import { useInspectionMutations } from './mutations.ts';
import { inspectionCollection } from './queries.ts';
import { useInspectionDiscrepancies } from './useInspectionDiscrepancies.ts';

function InspectionReview({
  inspection,
  onRefresh,
}: {
  inspection: Inspection;
  onRefresh: () => Promise<unknown>;
}): ReactElement {
  const clock = useAirportClock();
  const getMemberName = useMemberNames();
  const { reviewInspection } = useInspectionMutations(inspection);
  const discrepancyCount = inspection.discrepancyIds.length;
  const { discrepancies } = useInspectionDiscrepancies(inspection);
  const mediaCount = useRecordFiles(inspection, ...discrepancies).length;
  const [tab, setTab] = useState(discrepancyCount > 0 ? 'discrepancies' : 'answers');
  const tabs = [
    { value: 'discrepancies', label: `Discrepancies ${discrepancyCount}` },
    { value: 'answers', label: `Answers ${Object.keys(inspection.answers).length}` },
    { value: 'media', label: `Media ${mediaCount}` },
  ];

  return (
    <Screen title="Inspection">
      <ScrollContent onRefresh={onRefresh}>
        <RecordHeading recordId={inspection.id} title={inspection.name}>
          <InspectionStatusBadge status={inspection.status} />
          {inspection.part139 && <Badge label="Part 139" />}
          <Text variant="caption">
            {joinDetails(
              getMemberName(inspection.inspectorId),
              formatDayAndTime(inspection.submittedAt ?? inspection.dueAt, clock),
            )}
          </Text>
        </RecordHeading>
        {inspection.reviewedAt ? (
          <Banner
            icon={CircleCheck}
            tone="success"
            message={joinDetails(
              `Reviewed by ${getMemberName(inspection.reviewedBy) ?? 'a supervisor'}`,
              formatDayAndTime(inspection.reviewedAt, clock),
            )}
          />
        ) : null}
        <SegmentedControl label="Show" options={tabs} value={tab} onChange={setTab} />
        {tab === 'discrepancies' && <InspectionDiscrepancies inspection={inspection} />}
        {tab === 'answers' && (
          <AnswerList fields={inspection.fields} answers={inspection.answers} record={inspection} />
        )}
        {tab === 'media' && <InspectionMedia inspection={inspection} discrepancies={discrepancies} />}
      </ScrollContent>
      {inspection.status === 'submitted' && (
        <BottomBar>
          <Button label="Mark reviewed" onPress={reviewInspection} />
        </BottomBar>
      )}
    </Screen>
  );
}

export function InspectionScreen(): ReactElement {
  return (
    <RouteRecord collection={inspectionCollection} permission="inspection:manage">
      {(inspection, refetch) => <InspectionReview inspection={inspection} onRefresh={refetch} />}
    </RouteRecord>
  );
}
