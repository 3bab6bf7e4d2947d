import type { HandoverNote } from '@airfield/domain/wildlife/handoverSchemas';
import type { Collection } from '../../../sync/collection.ts';
import type { LoadState } from '../../../ui/loadState.ts';
import { selectRecent, useLatestRecords } from '../useLatestRecords.ts';

const MAX_TITLE_LENGTH = 40;

export const handoverNoteCollection: Collection<HandoverNote> = {
  entity: 'handover_note',
  permission: 'safety:report',
  activeSet: selectRecent((note) => note.shiftEnd),
  getTitle: ({ body }) => (body.length > MAX_TITLE_LENGTH ? `${body.slice(0, MAX_TITLE_LENGTH)}…` : body),
  hasForm: true,
  fields: {
    shiftStart: { label: 'Shift start', format: 'dateTime' },
    shiftEnd: { label: 'Shift end', format: 'dateTime' },
  },
};

export function useHandoverNotes(): LoadState<HandoverNote[]> {
  return useLatestRecords(handoverNoteCollection, {
    query: {},
    matches: () => true,
    getInstant: (note) => note.shiftEnd,
  });
}
