import { credentialsSchema } from '@airfield/domain/accounts/schemas';
import { zodResolver } from '@hookform/resolvers/zod';
import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { z } from 'zod';
import { getErrorMessage } from '../../api/errors.ts';
import { useSessionManager } from '../../api/sessionContext.ts';
import { Banner } from '../../ui/Banner.tsx';
import { Button, ButtonRow } from '../../ui/Button.tsx';
import { FormContent } from '../../ui/form/FormContent.tsx';
import { PasswordField } from '../../ui/form/PasswordField.tsx';
import { TextField } from '../../ui/form/TextField.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { Text } from '../../ui/Text.tsx';
import { TextButton } from '../../ui/TextButton.tsx';
import { DARK_COLORS, SPACING, useColors } from '../../ui/theme.ts';
import { RunwayIllustration } from './RunwayIllustration.tsx';
import { parseServerAddress } from './serverAddress.ts';

const HEADER_HEIGHT = 200;

const signInSchema = credentialsSchema.extend({
  serverUrl: z
    .string()
    .overwrite((address) => parseServerAddress(address) ?? '')
    .min(1, 'Enter your server’s address, such as ops.airport.org.'),
});

function SignInHeader(): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <Column
      justify="flex-end"
      gap="xs"
      padding="lg"
      style={{
        minHeight: HEADER_HEIGHT + insets.top,
        paddingBottom: SPACING.xl,
        backgroundColor: colors.homeHeader,
      }}
    >
      {useIsFocused() && <StatusBar style="light" />}
      <RunwayIllustration />
      <Text variant="largeTitle" role="heading" style={{ color: DARK_COLORS.text }}>
        {'Airfield\nOperations'}
      </Text>
      <Text style={{ color: DARK_COLORS.textSecondary, maxWidth: '52%' }}>
        Every finding, through to sign-off
      </Text>
    </Column>
  );
}

export function SignInScreen(): ReactElement {
  const sessionManager = useSessionManager();
  const [lastServerUrl] = useState(sessionManager.getLastServerUrl);
  const [isEditingServer, setIsEditingServer] = useState(lastServerUrl === '');
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(signInSchema),
    defaultValues: { email: '', password: '', serverUrl: lastServerUrl },
  });

  async function signIn({ serverUrl, ...credentials }: z.infer<typeof signInSchema>): Promise<void> {
    try {
      await sessionManager.signIn(serverUrl, credentials);
    } catch (error) {
      setError('root', { message: getErrorMessage(error) });
    }
  }
  const submitForm = (): void => void handleSubmit(signIn)();
  const errorMessage = formState.errors.root?.message;

  return (
    <Column fill gap="lg">
      <SignInHeader />
      <FormContent>
        {sessionManager.store.getState().wasRevoked && (
          <Banner
            icon={Info}
            message="Your session has ended. Sign in again, and any unsent changes will sync."
          />
        )}
        <TextField
          control={control}
          name="email"
          label="E-mail"
          keyboardType="email-address"
          autoComplete="username"
          autoCapitalize="none"
          autoCorrect={false}
        />
        <PasswordField
          control={control}
          name="password"
          label="Password"
          autoComplete="current-password"
          onSubmitEditing={submitForm}
        />
        {isEditingServer && (
          <TextField
            control={control}
            name="serverUrl"
            label="Server address"
            hint="Your airport hosts its own server. A manager has its address."
            keyboardType="url"
            autoCapitalize="none"
            autoCorrect={false}
          />
        )}
        {errorMessage ? <Banner icon={CircleAlert} tone="danger" message={errorMessage} /> : null}
        <ButtonRow>
          <Button label="Sign in" onPress={submitForm} isBusy={formState.isSubmitting} />
        </ButtonRow>
        {!isEditingServer && (
          <Row justify="center" padding="sm">
            <Text variant="caption" numberOfLines={1}>
              Server: {lastServerUrl.replace(/^https?:\/\//, '')}
            </Text>
            <TextButton
              label="Change"
              accessibilityLabel="Change server"
              onPress={() => setIsEditingServer(true)}
            />
          </Row>
        )}
      </FormContent>
    </Column>
  );
}
