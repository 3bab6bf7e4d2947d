import { credentialsSchema } from '@airfield/domain/accounts/schemas';
import { zodResolver } from '@hookform/resolvers/zod';
import { router, useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSessionManager } from '../../api/sessionContext.ts';
import { Banner } from '../../ui/Banner.tsx';
import { Button, ButtonRow } from '../../ui/Button.tsx';
import { EmailField } from '../../ui/form/EmailField.tsx';
import { FormContent } from '../../ui/form/FormContent.tsx';
import { PasswordField } from '../../ui/form/PasswordField.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { Text } from '../../ui/Text.tsx';
import { TextButton } from '../../ui/TextButton.tsx';
import { DARK_COLORS, SPACING, useColors } from '../../ui/theme.ts';
import { RequestError } from '../system/RequestError.tsx';
import { submitRequest } from '../system/submitRequest.ts';
import { RunwayIllustration } from './RunwayIllustration.tsx';
import { serverUrlSchema } from './serverAddress.ts';
import { ServerAddressField } from './ServerAddressField.tsx';

const HEADER_HEIGHT = 200;

const signInSchema = credentialsSchema.extend({ serverUrl: serverUrlSchema });

/** Gives its room to the form while the keyboard is open. */
function SignInHeader(): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  return (
    <Column style={{ paddingTop: insets.top, backgroundColor: colors.homeHeader }}>
      {useIsFocused() && <StatusBar style="light" />}
      {!isKeyboardVisible && (
        <Column
          justify="flex-end"
          gap="xs"
          padding="lg"
          style={{ minHeight: HEADER_HEIGHT, paddingBottom: SPACING.xl }}
        >
          <RunwayIllustration />
          <Text variant="largeTitle" role="heading" style={{ color: DARK_COLORS.text }}>
            {'Airfield\nOperations'}
          </Text>
          <Text style={{ color: DARK_COLORS.textSecondary }}>{'Every finding,\nthrough to sign-off'}</Text>
        </Column>
      )}
    </Column>
  );
}

export function SignInScreen(): ReactElement {
  const sessionManager = useSessionManager();
  const form = useForm({
    resolver: zodResolver(signInSchema),
    defaultValues: { email: '', password: '', serverUrl: sessionManager.getLastServerUrl() },
  });
  const { control, formState } = form;
  const signIn = submitRequest(form, ({ serverUrl, ...credentials }) =>
    sessionManager.signIn(serverUrl, credentials),
  );

  return (
    <Column fill gap="md">
      <SignInHeader />
      <FormContent>
        {sessionManager.store.getState().wasRevoked && (
          <Banner
            icon={Info}
            message="Your session has ended. Sign in again, and any unsent changes will sync."
          />
        )}
        <RequestError control={control} />
        <EmailField control={control} name="email" autoComplete="username" />
        <PasswordField
          control={control}
          name="password"
          label="Password"
          autoComplete="current-password"
          onSubmitEditing={signIn}
        />
        <ServerAddressField control={control} name="serverUrl" />
        <ButtonRow>
          <Button label="Sign in" onPress={signIn} isBusy={formState.isSubmitting} />
        </ButtonRow>
        <Row wrap justify="space-between" style={{ marginTop: SPACING.sm, rowGap: SPACING.xxl }}>
          <TextButton
            label="Forgot password?"
            onPress={() =>
              router.push({ pathname: '/reset-password', params: { email: form.getValues('email') } })
            }
          />
          <TextButton label="Accept an invitation" onPress={() => router.push('/accept-invitation')} />
        </Row>
      </FormContent>
    </Column>
  );
}
