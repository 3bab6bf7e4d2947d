import { mediaFilesSchema } from '@airfield/domain/media/schemas';
import { terminalMapFieldsSchema, type TerminalMap } from '@airfield/domain/terminalMaps/schemas';
import type { ReactElement } from 'react';
import { z } from 'zod';
import { useDraftForm } from '../../sync/useDraftForm.ts';
import { useRecordMutations } from '../../sync/useRecordMutations.ts';
import { FormScreen } from '../../ui/form/FormScreen.tsx';
import { TextField } from '../../ui/form/TextField.tsx';
import { goBack } from '../../ui/navigation.ts';
import { MediaField } from '../media/MediaField.tsx';
import { useEnqueueUploads, useRemoveMedia } from '../media/mutations.ts';
import { DeleteButton } from '../records/DeleteButton.tsx';
import { terminalMapCollection } from './queries.ts';
import { TerminalMapPreview } from './TerminalMapPreview.tsx';

const editFormSchema = terminalMapFieldsSchema.extend({ files: mediaFilesSchema });
const creationFormSchema = terminalMapFieldsSchema.extend({
  files: mediaFilesSchema.min(1, 'Add a picture of the floor plan.'),
});

/** Edits `terminalMap`, or creates one without it. */
export function TerminalMapForm({ terminalMap }: { terminalMap?: TerminalMap }): ReactElement {
  const { createRecord, updateRecord } = useRecordMutations(terminalMapCollection);
  const enqueueUploads = useEnqueueUploads();
  const removeMedia = useRemoveMedia();
  const form = useDraftForm({
    draftKey: `terminal-map:${terminalMap?.id ?? 'new'}`,
    schema: terminalMap ? editFormSchema : creationFormSchema,
    defaultValues: { name: terminalMap?.name ?? '', files: [] },
    record: terminalMap,
  });

  function saveTerminalMap({ name, files }: z.infer<typeof editFormSchema>): boolean {
    const { baseRecord, recordId } = form;
    const target = { entity: 'terminal_map', recordId, recordTitle: name } as const;
    // The current plan stays, so that a failed upload never leaves the map without one.
    const supersededPlans = terminalMap?.media.slice(0, -1) ?? [];
    for (const plan of supersededPlans) removeMedia(target, plan);

    const isSaved = baseRecord
      ? updateRecord(baseRecord, { name })
      : createRecord({ id: recordId, name }, { media: [] });
    return isSaved && enqueueUploads(target, files);
  }

  return (
    <FormScreen
      title={terminalMap ? 'Edit terminal map' : 'New terminal map'}
      submitLabel="Save terminal map"
      onSubmit={form.submitWith(saveTerminalMap, goBack)}
      onDiscardDraft={form.discardDraft}
    >
      {terminalMap && <TerminalMapPreview terminalMap={terminalMap} />}
      <TextField control={form.control} name="name" label="Name" placeholder="Such as Terminal 1, Arrivals" />
      <MediaField
        control={form.control}
        name="files"
        label={terminalMap ? 'New floor plan' : 'Floor plan'}
        hint={
          terminalMap
            ? 'Pins keep their positions, so crop it like the current one.'
            : 'A PNG or JPEG picture of one floor.'
        }
        isOptional={Boolean(terminalMap)}
        maxCount={1}
        isPhotoOnly
      />
      {terminalMap && <DeleteButton collection={terminalMapCollection} record={terminalMap} />}
    </FormScreen>
  );
}
