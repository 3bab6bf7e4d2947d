import { addMinutes } from '@airfield/domain/time/airportTime';
import {
  getDefaultShiftStart,
  isShiftOrdered,
  SHIFT_ORDER_MESSAGE,
  type Shift,
} from '@airfield/domain/wildlife/handoverRules';
import {
  handoverFieldsSchema,
  type HandoverFields,
  type HandoverNote,
} from '@airfield/domain/wildlife/handoverSchemas';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useAirportClock, useMembership } from '../../../sync/airportContext.ts';
import { useDraftForm } from '../../../sync/useDraftForm.ts';
import { useRecordMutations } from '../../../sync/useRecordMutations.ts';
import { Card } from '../../../ui/Card.tsx';
import { InstantField } from '../../../ui/form/DateFields.tsx';
import { FormScreen } from '../../../ui/form/FormScreen.tsx';
import { TextField } from '../../../ui/form/TextField.tsx';
import { goBack } from '../../../ui/navigation.ts';
import { Section } from '../../../ui/Section.tsx';
import { Text } from '../../../ui/Text.tsx';
import { TextButton } from '../../../ui/TextButton.tsx';
import { EventRow } from '../EventRow.tsx';
import { useWildlifeEvents } from '../queries.ts';
import { handoverNoteCollection, useHandoverNotes } from './queries.ts';

function ShiftEvents({ shiftStart, shiftEnd }: Shift): ReactElement {
  const { data: events = [], nextPage } = useWildlifeEvents({ from: shiftStart, to: shiftEnd });
  if (events.length === 0)
    return <Text variant="caption">Any sightings and strikes of this shift are listed with your note.</Text>;

  return (
    <Section title="Listed with your note">
      <Card>
        {events.map((event) => (
          <EventRow key={event.id} event={event} />
        ))}
      </Card>
      {nextPage && <TextButton label="Show more" onPress={nextPage.load} />}
    </Section>
  );
}

/** Edits `note`, or creates a note without it. */
export function HandoverForm({ note }: { note?: HandoverNote }): ReactElement {
  const clock = useAirportClock();
  const previousNote = useHandoverNotes().data?.[0];
  const { createRecord, updateRecord } = useRecordMutations(handoverNoteCollection);
  // The end of the current minute, so that the shift includes a report logged seconds ago.
  const defaultEnd = addMinutes(clock.now, 1);
  const { control, recordId, baseRecord, discardDraft, submitWith } = useDraftForm({
    draftKey: `handover_note:${note?.id ?? 'new'}`,
    schema: handoverFieldsSchema.refine(isShiftOrdered, { path: ['shiftEnd'], message: SHIFT_ORDER_MESSAGE }),
    defaultValues: note ?? {
      body: '',
      shiftStart: getDefaultShiftStart(defaultEnd, previousNote?.shiftEnd),
      shiftEnd: defaultEnd,
    },
    record: note,
  });
  const { userId } = useMembership();
  const [shiftStart, shiftEnd] = useWatch({ control, name: ['shiftStart', 'shiftEnd'] });

  function saveNote(fields: HandoverFields): boolean {
    return baseRecord
      ? updateRecord(baseRecord, fields)
      : createRecord(
          { id: recordId, ...fields },
          { authorId: userId, acknowledgedBy: null, acknowledgedAt: null },
        );
  }

  return (
    <FormScreen
      title={note ? 'Edit handover' : 'Write handover'}
      submitLabel="Save handover"
      onSubmit={submitWith(saveNote, goBack)}
      onDiscardDraft={discardDraft}
    >
      <TextField
        control={control}
        name="body"
        label="Note"
        placeholder="What the next patrol should watch for"
        multiline
      />
      <InstantField control={control} name="shiftStart" label="Shift start" clock={clock} />
      <InstantField control={control} name="shiftEnd" label="Shift end" clock={clock} />
      <ShiftEvents shiftStart={shiftStart} shiftEnd={shiftEnd} />
    </FormScreen>
  );
}
