import { memberAccessSchema, type Member } from '@airfield/domain/members/schemas';
import { zodResolver } from '@hookform/resolvers/zod';
import UserX from 'lucide-react-native/icons/user-x';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Avatar } from '../../ui/Avatar.tsx';
import { Badge } from '../../ui/Badge.tsx';
import { Banner } from '../../ui/Banner.tsx';
import { Button, ButtonRow } from '../../ui/Button.tsx';
import { Card } from '../../ui/Card.tsx';
import { ConfirmSheet } from '../../ui/ConfirmSheet.tsx';
import { FormScreen } from '../../ui/form/FormScreen.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { goBack } from '../../ui/navigation.ts';
import { RouteRecord } from '../records/RouteRecord.tsx';
import { RequestError } from '../system/RequestError.tsx';
import { submitRequest } from '../system/submitRequest.ts';
import { RoleField, ScopesField } from './AccessFields.tsx';
import { useMemberRequests } from './mutations.ts';
import { memberCollection } from './queries.ts';

function MemberForm({ member }: { member: Member }): ReactElement {
  const { editMember, resendInvitation } = useMemberRequests();
  const [isDeactivating, setIsDeactivating] = useState(false);
  const form = useForm({
    resolver: zodResolver(memberAccessSchema),
    values: { role: member.role, scopes: member.scopes },
  });
  const { control, formState } = form;
  const saveAccess = submitRequest(form, (access) =>
    editMember(member, { ...access, isActive: true }).then(goBack),
  );
  const deactivateMember = submitRequest(form, () => editMember(member, { isActive: false }).then(goBack));

  return (
    <FormScreen
      title="Member"
      submitLabel={member.isActive ? 'Save access' : 'Reactivate'}
      onSubmit={saveAccess}
      isBusy={formState.isSubmitting}
    >
      <RequestError control={control} />
      <Card>
        <ListRow
          title={member.name}
          subtitle={member.email ?? undefined}
          leading={<Avatar name={member.name} size={48} />}
          trailing={member.isInvited && <Badge label="Invited" tone="warning" />}
        />
      </Card>
      {!member.isActive && (
        <Banner
          icon={UserX}
          message="Deactivated. Their name stays on the records that they made and signed."
        />
      )}
      <RoleField control={control} name="role" label="Role" />
      <ScopesField control={control} name="scopes" label="Work orders and parts" />
      {member.isActive && (
        <ButtonRow>
          {member.isInvited && (
            <Button
              label="Resend invitation"
              variant="muted"
              onPress={submitRequest(form, () => resendInvitation(member))}
            />
          )}
          <Button label="Deactivate" variant="danger" onPress={() => setIsDeactivating(true)} />
        </ButtonRow>
      )}
      {isDeactivating && (
        <ConfirmSheet
          title={`Deactivate ${member.name}?`}
          message="They lose access to this airport at once. Their name stays on the records that they made and signed."
          confirmLabel="Deactivate member"
          onConfirm={deactivateMember}
          onClose={() => setIsDeactivating(false)}
        />
      )}
    </FormScreen>
  );
}

export function MemberScreen(): ReactElement {
  return (
    <RouteRecord collection={memberCollection} permission="settings:write">
      {(member) => <MemberForm member={member} />}
    </RouteRecord>
  );
}
