import { HAZARD_ERRORS } from '@airfield/domain/hazards/errors';
import { getRiskScore, toRisk } from '@airfield/domain/hazards/risk';
import { getHazardRetentionEndDate, listOpenActions } from '@airfield/domain/hazards/rules';
import type { Hazard } from '@airfield/domain/hazards/schemas';
import { formatDay } from '@airfield/domain/time/format';
import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Pencil from 'lucide-react-native/icons/pencil';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ReactElement } from 'react';
import { useAirport, useAirportClock, usePermission } from '../../sync/airportContext.ts';
import { BottomBar } from '../../ui/BottomBar.tsx';
import { Button } from '../../ui/Button.tsx';
import { Card } from '../../ui/Card.tsx';
import { Column } from '../../ui/layout.tsx';
import { LocationBadge } from '../../ui/LocationBadge.tsx';
import { OverflowMenu } from '../../ui/OverflowMenu.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { ScrollContent } from '../../ui/ScrollContent.tsx';
import { Text } from '../../ui/Text.tsx';
import { showToast } from '../../ui/toast.ts';
import { TimelineSection } from '../audit/TimelineSection.tsx';
import { CommentSection } from '../comments/CommentSection.tsx';
import { CustomAnswersSection } from '../customFields/CustomAnswersSection.tsx';
import { RecordMap } from '../map/RecordMap.tsx';
import { MediaSection } from '../media/MediaSection.tsx';
import { RecordHeading } from '../records/RecordHeading.tsx';
import { RouteRecord } from '../records/RouteRecord.tsx';
import { useDeleteMenuItem } from '../records/useDeleteMenuItem.tsx';
import { AssessmentSection } from './AssessmentSection.tsx';
import { CorrectiveActionSection } from './CorrectiveActionSection.tsx';
import { HazardStatusBadge } from './HazardRow.tsx';
import { useHazardMutations } from './mutations.ts';
import { hazardCollection } from './queries.ts';
import { RiskMatrix } from './RiskMatrix.tsx';
import { getRiskTone, RiskSummary } from './RiskSummary.tsx';

function HazardMenu({ hazard }: { hazard: Hazard }): ReactElement {
  const { timezone } = useAirport();
  const { closeHazard } = useHazardMutations(hazard);
  const deleteItem = useDeleteMenuItem(hazardCollection, hazard, getHazardRetentionEndDate(hazard, timezone));
  const isActive = hazard.status !== 'closed';

  function requestClosure(): void {
    if (listOpenActions(hazard).length === 0) closeHazard();
    else
      showToast({
        tone: 'warning',
        title: 'Actions are still open',
        body: HAZARD_ERRORS.actions_open.message,
      });
  }

  return (
    <OverflowMenu
      title={hazard.title}
      items={[
        isActive && {
          label: 'Edit hazard',
          icon: Pencil,
          onPress: () => router.push(`/hazards/${hazard.id}/edit`),
        },
        isActive && { label: 'Close hazard', icon: CircleCheck, onPress: requestClosure },
        deleteItem,
      ]}
    />
  );
}

function HazardActions({ hazard }: { hazard: Hazard }): ReactElement {
  const { closeHazard, reopenHazard } = useHazardMutations(hazard);
  const isMitigated = hazard.status === 'mitigating' && listOpenActions(hazard).length === 0;
  return (
    <BottomBar>
      {isMitigated && <Button label="Close hazard" variant="muted" onPress={closeHazard} />}
      {hazard.status === 'closed' ? (
        <Button label="Reopen" variant="muted" onPress={reopenHazard} />
      ) : (
        <Button label="Reassess risk" onPress={() => router.push(`/hazards/${hazard.id}/assessments/new`)} />
      )}
    </BottomBar>
  );
}

function RiskCard({ hazard }: { hazard: Hazard }): ReactElement {
  const assessment = hazard.assessments.at(-1);
  const residualRisk = toRisk(assessment?.residualLikelihood, assessment?.residualSeverity);
  return (
    <Card isPadded>
      <RiskSummary risk={hazard} residualRisk={residualRisk} />
      <RiskMatrix getCellValue={getRiskScore} selectedCell={hazard} outlinedCell={residualRisk} />
    </Card>
  );
}

export function HazardScreen(): ReactElement {
  const clock = useAirportClock();
  const canWrite = usePermission('safety:write');
  return (
    <RouteRecord collection={hazardCollection}>
      {(hazard, refetch) => (
        <Screen title="Hazard" actions={canWrite && <HazardMenu hazard={hazard} />}>
          <ScrollContent onRefresh={refetch}>
            <RecordHeading recordId={hazard.id} title={hazard.title}>
              <LocationBadge locationName={hazard.locationName} />
              <HazardStatusBadge status={hazard.status} />
              <Text variant="caption">Reported {formatDay(hazard.createdAt, clock)}</Text>
            </RecordHeading>
            <RiskCard hazard={hazard} />
            <CorrectiveActionSection hazard={hazard} isEditable={canWrite && hazard.status !== 'closed'} />
            {hazard.location || hazard.description ? (
              <Card>
                {hazard.location && (
                  <RecordMap
                    isInCard
                    geometry={hazard.location}
                    title={hazard.title}
                    icon={ShieldAlert}
                    tone={getRiskTone(hazard)}
                  />
                )}
                {hazard.description ? (
                  <Column padding="lg">
                    <Text selectable>{hazard.description}</Text>
                  </Column>
                ) : null}
              </Card>
            ) : null}
            <MediaSection entity="hazard" record={hazard} recordTitle={hazard.title} />
            <CustomAnswersSection module="hazard" record={hazard} />
            <AssessmentSection assessments={hazard.assessments} />
            <CommentSection
              entity="hazard"
              recordId={hazard.id}
              recordTitle={hazard.title}
              comments={hazard.comments}
            />
            <TimelineSection
              entity="hazard"
              recordId={hazard.id}
              retentionEndDate={getHazardRetentionEndDate(hazard, clock.timezone)}
            />
          </ScrollContent>
          {canWrite && <HazardActions hazard={hazard} />}
        </Screen>
      )}
    </RouteRecord>
  );
}
