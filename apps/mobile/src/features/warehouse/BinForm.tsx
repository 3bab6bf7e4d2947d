import { arrangeBins, findFreeCellIndex, getCell } from '@airfield/domain/warehouse/binLayout';
import { binFieldsSchema, type Bin } from '@airfield/domain/warehouse/binSchemas';
import { WAREHOUSE_ERRORS } from '@airfield/domain/warehouse/errors';
import type { ReactElement } from 'react';
import { useActiveRecords } from '../../sync/useActiveRecords.ts';
import { useDraftForm } from '../../sync/useDraftForm.ts';
import { useRecordMutations } from '../../sync/useRecordMutations.ts';
import { FormScreen } from '../../ui/form/FormScreen.tsx';
import { TextField } from '../../ui/form/TextField.tsx';
import { goBack } from '../../ui/navigation.ts';
import { binCollection } from './queries.ts';

const binNameSchema = binFieldsSchema.pick({ name: true });

/** Renames `bin`, or without it creates a bin in the first free cell of the map. */
export function BinForm({ bin }: { bin?: Bin }): ReactElement {
  const { data: bins = [] } = useActiveRecords(binCollection);
  const { createRecord, updateRecord } = useRecordMutations(binCollection);
  const form = useDraftForm({
    draftKey: `bin:${bin?.id ?? 'new'}`,
    schema: binNameSchema,
    defaultValues: { name: bin?.name ?? '' },
    record: bin,
  });

  function saveBin({ name }: { name: string }): boolean {
    if (bins.some((other) => other.id !== form.recordId && other.name.toLowerCase() === name.toLowerCase())) {
      form.setError('name', { message: WAREHOUSE_ERRORS.duplicate_bin_name.message });
      return false;
    }
    if (form.baseRecord) return updateRecord(form.baseRecord, { name });
    return createRecord({ id: form.recordId, name, ...getCell(findFreeCellIndex(arrangeBins(bins))) }, {});
  }

  return (
    <FormScreen
      title={bin ? 'Rename bin' : 'New bin'}
      submitLabel="Save bin"
      onSubmit={form.submitWith(saveBin, goBack)}
      onDiscardDraft={form.discardDraft}
    >
      <TextField
        control={form.control}
        name="name"
        label="Name"
        placeholder="Such as A3"
        hint="Use the label on the shelf. Short names fit the map best."
        autoCapitalize="characters"
        autoCorrect={false}
        autoFocus
      />
    </FormScreen>
  );
}
