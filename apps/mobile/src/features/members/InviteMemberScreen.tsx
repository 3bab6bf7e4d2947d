import { invitationSchema, SCOPES } from '@airfield/domain/members/schemas';
import type { ReactElement } from 'react';
import { useDraftForm } from '../../sync/useDraftForm.ts';
import { EmailField } from '../../ui/form/EmailField.tsx';
import { FormScreen } from '../../ui/form/FormScreen.tsx';
import { TextField } from '../../ui/form/TextField.tsx';
import { goBack } from '../../ui/navigation.ts';
import { PermissionGuard } from '../records/PermissionGuard.tsx';
import { RequestError } from '../system/RequestError.tsx';
import { submitRequest } from '../system/submitRequest.ts';
import { RoleField, ScopesField } from './AccessFields.tsx';
import { useMemberRequests } from './mutations.ts';

export function InviteMemberScreen(): ReactElement {
  const { inviteMember } = useMemberRequests();
  const form = useDraftForm({
    draftKey: 'member:new',
    schema: invitationSchema,
    defaultValues: { name: '', email: '', role: 'supervisor', scopes: [...SCOPES] },
  });
  const { control, formState } = form;
  const closeForm = form.submitWith(() => true, goBack);

  return (
    <PermissionGuard title="Invite a member" permission="settings:write">
      <FormScreen
        title="Invite a member"
        submitLabel="Send invitation"
        onSubmit={submitRequest(form, (invitation) => inviteMember(invitation).then(closeForm), {
          already_member: 'email',
        })}
        isBusy={formState.isSubmitting}
        onDiscardDraft={form.discardDraft}
      >
        <RequestError control={control} />
        <TextField control={control} name="name" label="Name" autoCapitalize="words" />
        <EmailField control={control} name="email" hint="They get a code to choose their own password." />
        <RoleField control={control} name="role" label="Role" />
        <ScopesField control={control} name="scopes" label="Work orders and parts" />
      </FormScreen>
    </PermissionGuard>
  );
}
