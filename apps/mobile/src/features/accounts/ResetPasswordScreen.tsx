import { passwordResetSchema } from '@airfield/domain/accounts/schemas';
import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import Mail from 'lucide-react-native/icons/mail';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { sendRequest } from '../../api/sendRequest.ts';
import { useSessionManager } from '../../api/sessionContext.ts';
import { useServices } from '../../platform/services.ts';
import { Banner } from '../../ui/Banner.tsx';
import { EmailField } from '../../ui/form/EmailField.tsx';
import { FormScreen } from '../../ui/form/FormScreen.tsx';
import { RequestError } from '../system/RequestError.tsx';
import { submitRequest } from '../system/submitRequest.ts';
import { serverUrlSchema } from './serverAddress.ts';
import { ServerAddressField } from './ServerAddressField.tsx';
import { SetPasswordForm, type CodeRecipient } from './SetPasswordForm.tsx';

const formSchema = passwordResetSchema.extend({ serverUrl: serverUrlSchema });

export function ResetPasswordScreen(): ReactElement {
  const parameters = useLocalSearchParams<{ email?: string }>();
  const services = useServices();
  const sessionManager = useSessionManager();
  const [recipient, setRecipient] = useState<CodeRecipient>();
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { email: parameters.email ?? '', serverUrl: sessionManager.getLastServerUrl() },
  });
  const { control, formState } = form;

  const requestCode = submitRequest(form, async ({ serverUrl, email }) => {
    await sendRequest(services, serverUrl, { method: 'POST', path: '/auth/reset-password', body: { email } });
    setRecipient({ serverUrl, email });
  });

  if (recipient)
    return (
      <SetPasswordForm
        title="Reset password"
        message={`If ${recipient.email} has an account, a code is on its way.`}
        recipient={recipient}
        onRequestCode={() => setRecipient(undefined)}
      />
    );
  return (
    <FormScreen
      title="Reset password"
      submitLabel="Send me a code"
      onSubmit={requestCode}
      isBusy={formState.isSubmitting}
    >
      <Banner
        icon={Mail}
        tone="primary"
        message="We e-mail you a code, and you choose a new password with it."
      />
      <RequestError control={control} />
      <EmailField control={control} name="email" autoComplete="username" />
      <ServerAddressField control={control} name="serverUrl" />
    </FormScreen>
  );
}
