import { getProblemMessage } from '@airfield/domain/errors/problem';
import { joinDetails } from '@airfield/domain/text/format';
import { formatDayAndTime } from '@airfield/domain/time/format';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useAccount } from '../../sync/accountContext.ts';
import { useAirport, useAirportClock } from '../../sync/airportContext.ts';
import { getCollectionPath } from '../../sync/collection.ts';
import { listFieldPaths } from '../../sync/fields.ts';
import type { QueuedMutation } from '../../sync/queuedMutation.ts';
import { Badge } from '../../ui/Badge.tsx';
import { Button, ButtonRow } from '../../ui/Button.tsx';
import { ConfirmSheet } from '../../ui/ConfirmSheet.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { Text } from '../../ui/Text.tsx';
import { ConflictSheet } from './ConflictSheet.tsx';
import { useOtherAirportName } from './queries.ts';
import { SYNC_BADGES } from './SyncBadge.tsx';
import { useFieldFormatter } from './useFieldFormatter.ts';

/** Returns the route of the form that can correct a mutation, if there is one. */
function useFormPath({
  id,
  airportId,
  entity,
  method,
  path,
  status,
  problem,
}: QueuedMutation): string | null {
  const { collections } = useAccount();
  const airport = useAirport();
  const hasForm = collections.some((collection) => collection.entity === entity && collection.hasForm);
  if (
    !hasForm ||
    status !== 'rejected' ||
    problem?.status === 403 ||
    problem?.status === 404 ||
    airportId !== airport.id
  )
    return null;

  if (method === 'PATCH') return `${path}/edit?mutationId=${id}`;
  return path === getCollectionPath(entity) ? `${path}/new?mutationId=${id}` : null;
}

function MutationInput({
  mutation: { entity, baseRecord, changes, body = {} },
}: {
  mutation: QueuedMutation;
}): ReactElement[] {
  const { isDescribed, getLabel, formatValue } = useFieldFormatter(entity, baseRecord ?? changes[0]?.fields);
  return listFieldPaths(body)
    .filter(isDescribed)
    .map((path) => (
      <Text key={path} selectable>
        <Text color="textSecondary">{getLabel(path)}: </Text>
        {formatValue(body, path)}
      </Text>
    ));
}

export function MutationCard({ mutation }: { mutation: QueuedMutation }): ReactElement {
  const { mutationQueue } = useAccount();
  const clock = useAirportClock();
  const formPath = useFormPath(mutation);
  const otherAirportName = useOtherAirportName(mutation.airportId);
  const [openSheet, setOpenSheet] = useState<'discard' | 'conflict' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const canRetry = mutation.status !== 'conflict' && mutation.problem?.status !== 404;
  const retryMutation = (): void =>
    mutation.status === 'pending' ? mutationQueue.worker.runNow() : mutationQueue.retryMutation(mutation);

  return (
    <Column gap="md" padding="lg">
      <Row align="flex-start">
        <Column fill gap="xxs">
          <Text variant="rowTitle" numberOfLines={3}>
            {mutation.recordTitle}
          </Text>
          <Text variant="caption">
            {joinDetails(mutation.label, formatDayAndTime(mutation.createdAt, clock), otherAirportName)}
          </Text>
        </Column>
        <Badge {...SYNC_BADGES[mutation.status]} />
      </Row>
      <Column gap="xs">
        <MutationInput mutation={mutation} />
        {mutation.problem && (
          <Text variant="control" color="danger">
            {getProblemMessage(mutation.problem)}
          </Text>
        )}
      </Column>
      <ButtonRow>
        <Button label="Discard" variant="muted" onPress={() => setOpenSheet('discard')} />
        {formPath ? <Button label="Edit" variant="muted" onPress={() => router.push(formPath)} /> : null}
        {mutation.status === 'conflict' && (
          <Button label="Compare" variant="tinted" onPress={() => setOpenSheet('conflict')} />
        )}
        {canRetry && <Button label="Retry" variant="tinted" onPress={retryMutation} />}
      </ButtonRow>
      {openSheet === 'conflict' && <ConflictSheet mutation={mutation} onClose={closeSheet} />}
      {openSheet === 'discard' && (
        <ConfirmSheet
          title={`Discard your change to “${mutation.recordTitle}”?`}
          message="What you entered is removed from this phone and is not sent."
          confirmLabel="Discard change"
          onConfirm={() => mutationQueue.discardMutation(mutation.id)}
          onClose={closeSheet}
        />
      )}
    </Column>
  );
}
