import { MIN_PASSWORD_LENGTH, passwordSetupSchema } from '@airfield/domain/accounts/schemas';
import { zodResolver } from '@hookform/resolvers/zod';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { sendRequest } from '../../api/sendRequest.ts';
import { useSessionManager } from '../../api/sessionContext.ts';
import { useServices } from '../../platform/services.ts';
import { Banner } from '../../ui/Banner.tsx';
import { EmailField } from '../../ui/form/EmailField.tsx';
import { FormScreen } from '../../ui/form/FormScreen.tsx';
import { PasswordField } from '../../ui/form/PasswordField.tsx';
import { TextField } from '../../ui/form/TextField.tsx';
import { Row } from '../../ui/layout.tsx';
import { TextButton } from '../../ui/TextButton.tsx';
import { RequestError } from '../system/RequestError.tsx';
import { submitRequest } from '../system/submitRequest.ts';
import { serverUrlSchema } from './serverAddress.ts';
import { ServerAddressField } from './ServerAddressField.tsx';

const formSchema = passwordSetupSchema.extend({ serverUrl: serverUrlSchema });

export interface CodeRecipient {
  email: string;
  serverUrl: string;
}

interface SetPasswordFormProps {
  title: string;
  message: string;
  /** Set when an earlier step has asked for the address and the server. */
  recipient?: CodeRecipient;
  onRequestCode: () => void;
}

/** Sets a password with an e-mailed code, then signs in with it. */
export function SetPasswordForm({
  title,
  message,
  recipient,
  onRequestCode,
}: SetPasswordFormProps): ReactElement {
  const services = useServices();
  const sessionManager = useSessionManager();
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {
      email: '',
      code: '',
      password: '',
      serverUrl: sessionManager.getLastServerUrl(),
      ...recipient,
    },
  });
  const { control, formState } = form;

  const setPassword = submitRequest(
    form,
    async ({ serverUrl, code, ...credentials }) => {
      await sendRequest(services, serverUrl, {
        method: 'POST',
        path: '/auth/set-password',
        body: { ...credentials, code },
      });
      await sessionManager.signIn(serverUrl, credentials);
    },
    { invalid_code: 'code' },
  );

  return (
    <FormScreen
      title={title}
      submitLabel="Set password and sign in"
      onSubmit={setPassword}
      isBusy={formState.isSubmitting}
    >
      <Banner icon={Mail} tone="primary" message={message} />
      <RequestError control={control} />
      {!recipient && <EmailField control={control} name="email" autoComplete="username" />}
      <TextField
        control={control}
        name="code"
        label="Code"
        placeholder="XXXX-XXXX"
        autoCapitalize="characters"
        autoCorrect={false}
        autoComplete="one-time-code"
      />
      <PasswordField
        control={control}
        name="password"
        label="New password"
        hint={`At least ${MIN_PASSWORD_LENGTH} characters.`}
        autoComplete="new-password"
      />
      {!recipient && <ServerAddressField control={control} name="serverUrl" />}
      <Row justify="center" padding="sm">
        <TextButton label="Get a new code" onPress={onRequestCode} />
      </Row>
    </FormScreen>
  );
}
