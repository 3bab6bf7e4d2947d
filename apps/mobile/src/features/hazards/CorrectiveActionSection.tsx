import { canCompleteAction, isActionOverdue } from '@airfield/domain/hazards/rules';
import type { CorrectiveAction, Hazard } from '@airfield/domain/hazards/schemas';
import { joinDetails } from '@airfield/domain/text/format';
import { formatDay } from '@airfield/domain/time/format';
import { useState, type ReactElement } from 'react';
import { useAirportClock, useMembership } from '../../sync/airportContext.ts';
import { Badge } from '../../ui/Badge.tsx';
import { Card } from '../../ui/Card.tsx';
import { CheckRow } from '../../ui/CheckRow.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { Section } from '../../ui/Section.tsx';
import { TextButton } from '../../ui/TextButton.tsx';
import { useMemberNames } from '../members/queries.ts';
import { CorrectiveActionSheet } from './CorrectiveActionSheet.tsx';
import { useHazardMutations } from './mutations.ts';

interface CorrectiveActionSectionProps {
  hazard: Hazard;
  isEditable: boolean;
}

function CorrectiveActionRow({
  hazard,
  isEditable,
  action,
}: CorrectiveActionSectionProps & { action: CorrectiveAction }): ReactElement {
  const clock = useAirportClock();
  const canComplete = canCompleteAction(useMembership(), action) && hazard.status !== 'closed';
  const ownerName = useMemberNames()(action.ownerId);
  const { setActionDone } = useHazardMutations(hazard);
  const [isEditing, setIsEditing] = useState(false);
  return (
    <CheckRow
      label={`Done: ${action.description}`}
      isChecked={action.done}
      isDisabled={!canComplete}
      onChange={(done) => setActionDone(action, done)}
    >
      <ListRow
        title={action.description}
        subtitle={joinDetails(
          ownerName,
          `${action.done ? 'done' : 'due'} ${formatDay(action.doneAt ?? action.dueAt, clock)}`,
        )}
        trailing={isActionOverdue(action, clock.now) && <Badge label="Overdue" tone="danger" />}
        onPress={isEditable ? () => setIsEditing(true) : undefined}
      />
      {isEditing && (
        <CorrectiveActionSheet hazard={hazard} action={action} onClose={() => setIsEditing(false)} />
      )}
    </CheckRow>
  );
}

export function CorrectiveActionSection({ hazard, isEditable }: CorrectiveActionSectionProps): ReactElement {
  const [isAdding, setIsAdding] = useState(false);
  return (
    <Section
      title="Corrective actions"
      action={
        isEditable && (
          <TextButton
            label="Add"
            accessibilityLabel="Add a corrective action"
            onPress={() => setIsAdding(true)}
          />
        )
      }
    >
      <Card>
        {hazard.correctiveActions.map((action) => (
          <CorrectiveActionRow key={action.id} hazard={hazard} isEditable={isEditable} action={action} />
        ))}
        {hazard.correctiveActions.length === 0 && (
          <ListRow
            title="Nobody has been given an action yet."
            titleVariant="body"
            titleColor="textSecondary"
          />
        )}
      </Card>
      {isAdding && <CorrectiveActionSheet hazard={hazard} onClose={() => setIsAdding(false)} />}
    </Section>
  );
}
