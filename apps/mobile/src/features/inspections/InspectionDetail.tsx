import { getCompletionRatio } from '@airfield/domain/forms/answers';
import { getInspectionRetentionEndDate, isRunning } from '@airfield/domain/inspections/rules';
import type { Inspection } from '@airfield/domain/inspections/schemas';
import { joinDetails } from '@airfield/domain/text/format';
import { formatDay, formatDayAndTime } from '@airfield/domain/time/format';
import { router } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useAirportClock, useMembership } from '../../sync/airportContext.ts';
import { Badge } from '../../ui/Badge.tsx';
import { Banner } from '../../ui/Banner.tsx';
import { BottomBar } from '../../ui/BottomBar.tsx';
import { Button, type ButtonProps } from '../../ui/Button.tsx';
import { Card } from '../../ui/Card.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { ScrollContent } from '../../ui/ScrollContent.tsx';
import { Text } from '../../ui/Text.tsx';
import { TimelineSection } from '../audit/TimelineSection.tsx';
import { FieldOutline } from '../forms/editor/FieldOutline.tsx';
import { useMemberNames } from '../members/queries.ts';
import { RecordHeading } from '../records/RecordHeading.tsx';
import { Completion } from './Completion.tsx';
import { InspectionBadges } from './InspectionBadges.tsx';
import { InspectionFacts } from './InspectionFacts.tsx';
import { InspectionMenu } from './InspectionMenu.tsx';
import { InspectionResults } from './InspectionResults.tsx';
import { useInspectionMutations } from './mutations.ts';
import { useIsDueByToday } from './queries.ts';

function StatusNotice({ inspection }: { inspection: Inspection }): ReactElement | null {
  const { status, dueAt, reviewedAt } = inspection;
  const clock = useAirportClock();
  const isDueByToday = useIsDueByToday();
  const reviewerName = useMemberNames()(inspection.reviewedBy) ?? 'a supervisor';
  if (reviewedAt)
    return (
      <Banner
        icon={CircleCheck}
        tone="success"
        message={joinDetails(`Reviewed by ${reviewerName}`, formatDayAndTime(reviewedAt, clock))}
      />
    );
  if (status === 'missed')
    return (
      <Banner
        icon={CalendarClock}
        tone="danger"
        message="Not submitted within 24 hours. A late submission is still accepted."
      />
    );
  if (status === 'scheduled' && !isDueByToday(inspection))
    return (
      <Banner
        icon={CalendarClock}
        message={`Not due until ${formatDay(dueAt, clock)}. Starting early counts as that day’s inspection.`}
      />
    );
  return null;
}

function useMainAction(inspection: Inspection): ButtonProps | null {
  const { userId } = useMembership();
  const isDueByToday = useIsDueByToday();
  const { startOccurrence, reviewInspection } = useInspectionMutations();
  const openForm = (): void => router.replace(`/inspections/${inspection.id}/edit`);

  if (inspection.inspectorId === null)
    return {
      label: isDueByToday(inspection) ? 'Start inspection' : 'Start early',
      onPress: () => startOccurrence(inspection) && openForm(),
    };
  if (inspection.inspectorId === userId && isRunning(inspection))
    return { label: 'Continue inspection', onPress: openForm };
  return inspection.status === 'submitted'
    ? { label: 'Mark reviewed', onPress: () => reviewInspection(inspection) }
    : null;
}

export function InspectionDetail({
  inspection,
  onRefresh,
}: {
  inspection: Inspection;
  onRefresh: () => Promise<unknown>;
}): ReactElement {
  const { id, name, part139, fields, answers, inspectorId, submittedAt } = inspection;
  const clock = useAirportClock();
  const inspectorName = useMemberNames()(inspectorId);
  const mainAction = useMainAction(inspection);

  return (
    <Screen title="Inspection" actions={<InspectionMenu inspection={inspection} />}>
      <ScrollContent onRefresh={onRefresh}>
        <RecordHeading recordId={id} title={name}>
          <InspectionBadges inspection={inspection} />
          {part139 && <Badge label="Part 139" />}
          <Text variant="caption">
            {joinDetails(inspectorName, submittedAt && formatDayAndTime(submittedAt, clock))}
          </Text>
        </RecordHeading>
        <StatusNotice inspection={inspection} />
        {isRunning(inspection) && (
          <Card isPadded>
            <Completion title="Answered so far" ratio={getCompletionRatio(fields, answers)} />
          </Card>
        )}
        {inspectorId ? (
          <InspectionResults inspection={inspection} />
        ) : (
          <>
            <InspectionFacts inspection={inspection} />
            <FieldOutline fields={fields} />
          </>
        )}
        <TimelineSection
          entity="inspection"
          recordId={id}
          retentionEndDate={getInspectionRetentionEndDate(inspection, clock.timezone)}
        />
      </ScrollContent>
      {mainAction && (
        <BottomBar>
          <Button {...mainAction} />
        </BottomBar>
      )}
    </Screen>
  );
}
