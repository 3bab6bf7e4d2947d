import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { SetPasswordForm } from './SetPasswordForm.tsx';

export function AcceptInvitationScreen(): ReactElement {
  return (
    <SetPasswordForm
      title="Accept an invitation"
      message="Enter the code from your invitation e-mail, and choose a password."
      onRequestCode={() => router.replace('/reset-password')}
    />
  );
}
