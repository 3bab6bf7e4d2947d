import { DIRECTORY_ERRORS } from '@airfield/domain/directory/errors';
import { findOverlappingLeases, getTenantName, isValidTerm } from '@airfield/domain/directory/rules';
import {
  leaseFieldsSchema,
  RENT_PERIOD_LABELS,
  type Lease,
  type LeaseFields,
} from '@airfield/domain/directory/schemas';
import { mediaFilesSchema } from '@airfield/domain/media/schemas';
import { sortBy } from 'es-toolkit/array';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import type { z } from 'zod';
import { useAirport, useAirportClock } from '../../sync/airportContext.ts';
import { useActiveRecords } from '../../sync/useActiveRecords.ts';
import { useDraftForm } from '../../sync/useDraftForm.ts';
import { useRecord } from '../../sync/useRecord.ts';
import { useRecordMutations } from '../../sync/useRecordMutations.ts';
import { DateField } from '../../ui/form/DateFields.tsx';
import { FormScreen } from '../../ui/form/FormScreen.tsx';
import { NumberField } from '../../ui/form/NumberField.tsx';
import { SegmentedField } from '../../ui/form/SegmentedField.tsx';
import { SelectField } from '../../ui/form/SelectField.tsx';
import { TextField } from '../../ui/form/TextField.tsx';
import { goBack } from '../../ui/navigation.ts';
import { toOptions, type Option } from '../../ui/OptionSheet.tsx';
import { MediaField } from '../media/MediaField.tsx';
import { useEnqueueUploads } from '../media/mutations.ts';
import { OverlapWarning } from './OverlapWarning.tsx';
import { PropertyField } from './PropertyField.tsx';
import { contactCollection, leaseCollection, propertyCollection } from './queries.ts';

const leaseFormSchema = leaseFieldsSchema
  .extend({ files: mediaFilesSchema })
  .refine(isValidTerm, { path: ['endDate'], error: DIRECTORY_ERRORS.invalid_lease_term.message });

const NEW_LEASE_FIELDS: LeaseFields = {
  propertyId: '',
  tenantContactId: null,
  startDate: '',
  endDate: '',
  rentCents: null,
  rentPeriod: 'month',
  number: '',
};

function useTenantOptions(): Option<string | null>[] {
  const { data: contacts = [] } = useActiveRecords(contactCollection);
  const options = contacts.map((contact) => ({
    value: contact.id,
    label: getTenantName(contact),
    description: contact.org && contact.name,
  }));
  return [{ value: null, label: 'No tenant recorded' }, ...sortBy(options, ['label'])];
}

interface LeaseFormProps {
  lease?: Lease;
  /** The values that a new lease starts with. */
  initialFields?: Partial<LeaseFields>;
}

export function LeaseForm({ lease, initialFields }: LeaseFormProps): ReactElement {
  const { currency } = useAirport();
  const clock = useAirportClock();
  const tenantOptions = useTenantOptions();
  const { createRecord, updateRecord } = useRecordMutations(leaseCollection);
  const enqueueUploads = useEnqueueUploads();
  const { control, recordId, baseRecord, discardDraft, submitWith } = useDraftForm({
    draftKey: `lease:${lease?.id || initialFields?.propertyId || 'new'}`,
    schema: leaseFormSchema,
    defaultValues: { ...NEW_LEASE_FIELDS, ...initialFields, ...lease, files: [] },
    record: lease,
  });
  const [propertyId, startDate, endDate] = useWatch({
    control,
    name: ['propertyId', 'startDate', 'endDate'],
  });
  const { data: property } = useRecord(propertyCollection, propertyId || null);
  const overlappingLeases =
    property && startDate ? findOverlappingLeases({ id: recordId, startDate, endDate }, property.leases) : [];

  function saveLease({ files, ...fields }: z.infer<typeof leaseFormSchema>): boolean {
    const body = { id: recordId, ...fields };
    const propertyName = property?.name ?? 'a property';
    const dependencyIds = [propertyId, fields.tenantContactId].filter((id) => id !== null);
    const isSaved = baseRecord
      ? updateRecord(baseRecord, fields, { dependencyIds })
      : createRecord(
          body,
          { propertyName, overlappingLeases, media: [] },
          {
            dependencyIds,
            sideEffects: [
              { type: 'append', entity: 'property', recordId: propertyId, fields: { leases: [body] } },
            ],
          },
        );
    return isSaved && enqueueUploads({ entity: 'lease', recordId, recordTitle: propertyName }, files);
  }

  return (
    <FormScreen
      title={lease ? 'Edit lease' : 'New lease'}
      submitLabel="Save lease"
      onSubmit={submitWith(saveLease, goBack)}
      onDiscardDraft={discardDraft}
    >
      <PropertyField control={control} name="propertyId" label="Property" />
      <SelectField
        control={control}
        name="tenantContactId"
        label="Tenant"
        placeholder="Choose a contact"
        hint="A tenant is one of the Directory’s contacts."
        options={tenantOptions}
      />
      <DateField control={control} name="startDate" label="First day" clock={clock} />
      <DateField control={control} name="endDate" label="Last day" clock={clock} />
      {overlappingLeases.map((otherLease) => (
        <OverlapWarning key={otherLease.id} otherLease={otherLease} />
      ))}
      <NumberField control={control} name="rentCents" label="Rent" isOptional kind="money" unit={currency} />
      <SegmentedField
        control={control}
        name="rentPeriod"
        label="Rent is due"
        options={toOptions(RENT_PERIOD_LABELS)}
      />
      <TextField
        control={control}
        name="number"
        label="Lease number"
        isOptional
        autoCapitalize="characters"
      />
      <MediaField control={control} name="files" label="Documents" isOptional record={lease} />
    </FormScreen>
  );
}
