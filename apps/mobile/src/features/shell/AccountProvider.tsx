import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useSessionManager } from '../../api/sessionContext.ts';
import type { Session } from '../../api/sessionManager.ts';
import { useServices } from '../../platform/services.ts';
import { createAccount } from '../../sync/account.ts';
import { AccountContext } from '../../sync/accountContext.ts';
import { COLLECTIONS } from './collections.ts';

/** Renders its children once the user's cache is restored from the phone's storage. */
export function AccountProvider({
  session,
  children,
}: {
  session: Session;
  children: ReactNode;
}): ReactElement | null {
  const services = useServices();
  const sessionManager = useSessionManager();
  const [account] = useState(() => createAccount(services, sessionManager, session, COLLECTIONS));
  const [isRestored, setIsRestored] = useState(false);

  useEffect(() => {
    void account.start().then(() => setIsRestored(true));
    return account.stop;
  }, [account]);

  if (!isRestored) return null;
  return (
    <AccountContext value={account}>
      <QueryClientProvider client={account.queryClient}>{children}</QueryClientProvider>
    </AccountContext>
  );
}
