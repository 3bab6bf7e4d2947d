import type { MediaFile } from '@airfield/domain/media/schemas';
import type { TerminalMap } from '@airfield/domain/terminalMaps/schemas';
import { sortBy } from 'es-toolkit/array';
import { ALL_RECORDS, type Collection } from '../../sync/collection.ts';
import { useActiveRecords } from '../../sync/useActiveRecords.ts';
import { mapLoadState, type LoadState } from '../../ui/loadState.ts';
import { useRecordFiles } from '../media/queries.ts';

export const terminalMapCollection: Collection<TerminalMap> = {
  entity: 'terminal_map',
  permission: 'airport:read',
  activeSet: ALL_RECORDS,
  getTitle: (terminalMap) => terminalMap.name,
  hasForm: true,
  fields: { name: { label: 'Name' } },
};

/** Returns the terminal maps in name order. */
export function useTerminalMaps(): LoadState<TerminalMap[]> {
  return mapLoadState(useActiveRecords(terminalMapCollection), (terminalMaps) =>
    sortBy(terminalMaps, ['name']),
  );
}

/** Returns undefined until the plan's upload has reached this phone. */
export function useFloorPlan(terminalMap: TerminalMap): MediaFile | undefined {
  return useRecordFiles(terminalMap)
    .filter(({ kind }) => kind === 'photo')
    .at(-1);
}
