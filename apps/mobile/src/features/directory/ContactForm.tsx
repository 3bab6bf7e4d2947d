import { contactFieldsSchema, type Contact, type ContactFields } from '@airfield/domain/directory/schemas';
import type { ReactElement } from 'react';
import { useDraftForm } from '../../sync/useDraftForm.ts';
import { useRecordMutations } from '../../sync/useRecordMutations.ts';
import { EmailField } from '../../ui/form/EmailField.tsx';
import { FormScreen } from '../../ui/form/FormScreen.tsx';
import { TextField } from '../../ui/form/TextField.tsx';
import { goBack } from '../../ui/navigation.ts';
import { contactCollection } from './queries.ts';

export function ContactForm({ contact }: { contact?: Contact }): ReactElement {
  const { createRecord, updateRecord } = useRecordMutations(contactCollection);
  const { control, recordId, baseRecord, discardDraft, submitWith } = useDraftForm({
    draftKey: `contact:${contact?.id ?? 'new'}`,
    schema: contactFieldsSchema,
    defaultValues: contact ?? { name: '', org: '', role: '', phone: '', email: '' },
    record: contact,
  });

  function saveContact(fields: ContactFields): boolean {
    return baseRecord ? updateRecord(baseRecord, fields) : createRecord({ id: recordId, ...fields }, {});
  }

  return (
    <FormScreen
      title={contact ? 'Edit contact' : 'New contact'}
      submitLabel="Save contact"
      onSubmit={submitWith(saveContact, goBack)}
      onDiscardDraft={discardDraft}
    >
      <TextField control={control} name="name" label="Name" autoCapitalize="words" />
      <TextField
        control={control}
        name="org"
        label="Organization"
        placeholder="Such as Air traffic control"
        isOptional
        autoCapitalize="words"
      />
      <TextField control={control} name="role" label="Role" placeholder="Such as Tower manager" isOptional />
      <TextField control={control} name="phone" label="Phone" isOptional keyboardType="phone-pad" />
      <EmailField control={control} name="email" isOptional />
    </FormScreen>
  );
}
