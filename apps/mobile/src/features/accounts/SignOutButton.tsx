import { formatCount } from '@airfield/domain/text/format';
import LogOut from 'lucide-react-native/icons/log-out';
import { useState, type ReactElement } from 'react';
import { useSessionManager } from '../../api/sessionContext.ts';
import { Button, ButtonRow } from '../../ui/Button.tsx';
import { ConfirmSheet } from '../../ui/ConfirmSheet.tsx';
import { useSyncSummary } from '../sync/queries.ts';

export function SignOutButton(): ReactElement {
  const { signOut } = useSessionManager();
  const { unsentCount } = useSyncSummary();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <ButtonRow>
      <Button label="Sign out" icon={LogOut} variant="muted" onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmSheet
          title={
            unsentCount > 0 ? `Sign out with ${formatCount(unsentCount, 'unsent change')}?` : 'Sign out?'
          }
          message={
            unsentCount > 0
              ? 'Your team has not seen this work yet. It stays on this phone, for you alone, and is sent when you sign in here again.'
              : 'The records saved for offline use are removed from this phone.'
          }
          confirmLabel="Sign out now"
          onConfirm={signOut}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </ButtonRow>
  );
}
