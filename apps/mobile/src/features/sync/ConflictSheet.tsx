import { ENTITIES } from '@airfield/domain/records/entities';
import { joinDetails } from '@airfield/domain/text/format';
import { formatDayAndTime } from '@airfield/domain/time/format';
import { union, without } from 'es-toolkit/array';
import { useState, type ReactElement } from 'react';
import { useAccount } from '../../sync/accountContext.ts';
import { useAirportClock } from '../../sync/airportContext.ts';
import { compareConflict, resolveEditConflict } from '../../sync/conflicts.ts';
import type { QueuedMutation } from '../../sync/queuedMutation.ts';
import { Button } from '../../ui/Button.tsx';
import { Column } from '../../ui/layout.tsx';
import { Sheet } from '../../ui/Sheet.tsx';
import { Text } from '../../ui/Text.tsx';
import { useMemberNames } from '../members/queries.ts';
import { ConflictChoice } from './ConflictChoice.tsx';
import { useFieldFormatter } from './useFieldFormatter.ts';

interface ConflictSheetProps {
  mutation: QueuedMutation;
  onClose: () => void;
}

function getSheetTitle({ entity }: QueuedMutation): string {
  return `This ${ENTITIES[entity].label} changed before your change arrived`;
}

function useColleagueChanges(mutation: QueuedMutation): { colleagueName: string; changesText: string } {
  const { currentRecord, colleaguePaths } = compareConflict(mutation);
  const { isDescribed, getLabel, formatValue } = useFieldFormatter(mutation.entity, currentRecord);
  const changes = colleaguePaths
    .filter(isDescribed)
    .map((path) => `${getLabel(path)} to “${formatValue(currentRecord, path)}”`);
  return {
    colleagueName: useMemberNames()(currentRecord.updatedBy) ?? 'A colleague',
    changesText: changes.join(', '),
  };
}

function getKeepLabel(keptCount: number, contestedCount: number): string {
  if (keptCount === contestedCount) return 'Keep my version';
  return keptCount === 0 ? 'Keep their version' : 'Keep these choices';
}

function EditConflictSheet({ mutation, onClose }: ConflictSheetProps): ReactElement {
  const { mutationQueue } = useAccount();
  const clock = useAirportClock();
  const { currentRecord, contestedPaths } = compareConflict(mutation);
  const { getLabel, formatValue } = useFieldFormatter(mutation.entity, currentRecord);
  const { colleagueName, changesText } = useColleagueChanges(mutation);
  const [keptPaths, setKeptPaths] = useState(contestedPaths);

  function resolveConflict(): void {
    onClose();
    resolveEditConflict(mutationQueue, mutation, keptPaths);
  }

  const footer = (
    <>
      <Button label="Decide later" variant="muted" onPress={onClose} />
      <Button label={getKeepLabel(keptPaths.length, contestedPaths.length)} onPress={resolveConflict} />
    </>
  );
  return (
    <Sheet title={getSheetTitle(mutation)} onClose={onClose} footer={footer}>
      {contestedPaths.map((path) => (
        <Column key={path} role="radiogroup" aria-label={getLabel(path)} gap="sm">
          <Text variant="label">{getLabel(path)}</Text>
          <ConflictChoice
            source={joinDetails('Yours', formatDayAndTime(mutation.createdAt, clock))}
            valueText={formatValue(mutation.body ?? {}, path)}
            isSelected={keptPaths.includes(path)}
            onSelect={() => setKeptPaths(union(keptPaths, [path]))}
          />
          <ConflictChoice
            source={joinDetails(colleagueName, formatDayAndTime(currentRecord.updatedAt, clock))}
            valueText={formatValue(currentRecord, path)}
            isSelected={!keptPaths.includes(path)}
            onSelect={() => setKeptPaths(without(keptPaths, path))}
          />
        </Column>
      ))}
      {contestedPaths.length === 0 && (
        <Text color="textSecondary">{colleagueName} made the same change as you.</Text>
      )}
      {changesText ? (
        <Text color="textSecondary">
          {colleagueName} also changed {changesText}. That stays either way.
        </Text>
      ) : null}
    </Sheet>
  );
}

function ActionConflictSheet({ mutation, onClose }: ConflictSheetProps): ReactElement {
  const { mutationQueue } = useAccount();
  const { currentRecord } = compareConflict(mutation);
  const { colleagueName, changesText } = useColleagueChanges(mutation);

  function repeatAction(): void {
    onClose();
    mutationQueue.retryMutation(mutation, { version: currentRecord.version, baseRecord: currentRecord });
  }

  const footer = (
    <>
      <Button
        label="Keep their version"
        variant={mutation.isAttestation ? 'filled' : 'muted'}
        onPress={() => mutationQueue.discardMutation(mutation.id)}
      />
      {!mutation.isAttestation && <Button label="Send mine anyway" onPress={repeatAction} />}
    </>
  );
  return (
    <Sheet title={getSheetTitle(mutation)} onClose={onClose} footer={footer}>
      <Text>
        {colleagueName} changed {changesText || 'it'}.
      </Text>
      <Text color="textSecondary">
        {mutation.isAttestation
          ? `“${mutation.label}” was for the earlier version, so it was not applied. Check the record as it is now, then do it again.`
          : `“${mutation.label}” has not been applied.`}
      </Text>
    </Sheet>
  );
}

export function ConflictSheet(props: ConflictSheetProps): ReactElement {
  return props.mutation.method === 'PATCH' ? (
    <EditConflictSheet {...props} />
  ) : (
    <ActionConflictSheet {...props} />
  );
}
