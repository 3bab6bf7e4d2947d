import { useState, type ReactElement, type ReactNode } from 'react';
import { SessionManagerContext } from '../../api/sessionContext.ts';
import { createSessionManager } from '../../api/sessionManager.ts';
import { ServicesContext, type Services } from '../../platform/services.ts';

export function AppProviders({
  services,
  children,
}: {
  services: Services;
  children: ReactNode;
}): ReactElement {
  const [sessionManager] = useState(() => createSessionManager(services));
  return (
    <ServicesContext value={services}>
      <SessionManagerContext value={sessionManager}>{children}</SessionManagerContext>
    </ServicesContext>
  );
}
