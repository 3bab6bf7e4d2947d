import { MIN_PASSWORD_LENGTH, passwordChangeSchema } from '@airfield/domain/accounts/schemas';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useAccount } from '../../sync/accountContext.ts';
import { FormScreen } from '../../ui/form/FormScreen.tsx';
import { PasswordField } from '../../ui/form/PasswordField.tsx';
import { goBack } from '../../ui/navigation.ts';
import { showToast } from '../../ui/toast.ts';
import { RequestError } from '../system/RequestError.tsx';
import { submitRequest } from '../system/submitRequest.ts';

export function ChangePasswordScreen(): ReactElement {
  const { api } = useAccount();
  const form = useForm({
    resolver: zodResolver(passwordChangeSchema),
    defaultValues: { currentPassword: '', newPassword: '' },
  });
  const { control, formState } = form;

  const changePassword = submitRequest(
    form,
    async (body) => {
      await api.request({ method: 'POST', path: '/auth/change-password', body });
      showToast({ tone: 'success', title: 'Password changed' });
      goBack();
    },
    { incorrect_password: 'currentPassword' },
  );

  return (
    <FormScreen
      title="Change password"
      submitLabel="Save password"
      onSubmit={changePassword}
      isBusy={formState.isSubmitting}
    >
      <RequestError control={control} />
      <PasswordField
        control={control}
        name="currentPassword"
        label="Current password"
        autoComplete="current-password"
      />
      <PasswordField
        control={control}
        name="newPassword"
        label="New password"
        hint={`At least ${MIN_PASSWORD_LENGTH} characters. Saving signs you out on your other phones.`}
        autoComplete="new-password"
      />
    </FormScreen>
  );
}
