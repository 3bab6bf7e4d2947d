import { SPECIES_ERRORS } from '@airfield/domain/species/errors';
import { indexSpecies } from '@airfield/domain/species/rules';
import {
  SPECIES_GROUP_LABELS,
  speciesFieldsSchema,
  type SpeciesFields,
} from '@airfield/domain/species/schemas';
import type { ReactElement } from 'react';
import { useActiveRecords } from '../../sync/useActiveRecords.ts';
import { useDraftForm } from '../../sync/useDraftForm.ts';
import { useRecordMutations } from '../../sync/useRecordMutations.ts';
import { Button } from '../../ui/Button.tsx';
import { SelectField } from '../../ui/form/SelectField.tsx';
import { TextField } from '../../ui/form/TextField.tsx';
import { toOptions } from '../../ui/OptionSheet.tsx';
import { Sheet } from '../../ui/Sheet.tsx';
import { speciesCollection, useSpeciesCatalog } from './queries.ts';

interface AddSpeciesSheetProps {
  initialName: string;
  onAdd: (name: string) => void;
  onClose: () => void;
}

export function AddSpeciesSheet({ initialName, onAdd, onClose }: AddSpeciesSheetProps): ReactElement {
  const { createRecord } = useRecordMutations(speciesCollection);
  const { data: catalog = [] } = useSpeciesCatalog();
  const { data: airportSpecies = [] } = useActiveRecords(speciesCollection);
  const findSpecies = indexSpecies([...catalog, ...airportSpecies]);
  const { message } = SPECIES_ERRORS.species_exists;

  const { control, recordId, submitWith } = useDraftForm({
    draftKey: `species:new:${initialName}`,
    schema: speciesFieldsSchema
      .refine(({ name }) => !findSpecies(name), { path: ['name'], message })
      .refine(({ code }) => !findSpecies(code), { path: ['code'], message }),
    defaultValues: { name: initialName, code: '' } as SpeciesFields,
  });

  function addSpecies(fields: SpeciesFields): boolean {
    const isQueued = createRecord({ id: recordId, ...fields }, { media: [] });
    if (isQueued) onAdd(fields.name);
    return isQueued;
  }

  return (
    <Sheet
      title="Add a species"
      onClose={onClose}
      footer={<Button label="Add species" onPress={submitWith(addSpecies, onClose)} />}
    >
      <TextField control={control} name="name" label="Name" placeholder="Pronghorn" />
      <SelectField
        control={control}
        name="group"
        label="Group"
        placeholder="Choose a group"
        options={toOptions(SPECIES_GROUP_LABELS)}
      />
      <TextField
        control={control}
        name="code"
        label="FAA code"
        placeholder="Such as J2204"
        isOptional
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </Sheet>
  );
}
