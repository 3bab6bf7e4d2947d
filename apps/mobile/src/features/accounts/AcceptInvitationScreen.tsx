import type { ReactElement } from 'react';
import { SetPasswordForm } from './SetPasswordForm.tsx';

export function AcceptInvitationScreen(): ReactElement {
  return (
    <SetPasswordForm
      title="Accept an invitation"
      message="Enter the code from your invitation e-mail, and choose a password."
    />
  );
}
