import { MAX_CRASH_TEXT_LENGTH } from '@airfield/domain/system/schemas';
import type { ErrorBoundaryProps } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { createApiClient } from '../../api/apiClient.ts';
import { useSessionManager } from '../../api/sessionContext.ts';
import type { SessionManager } from '../../api/sessionManager.ts';
import { useServices, type Services } from '../../platform/services.ts';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { Column } from '../../ui/layout.tsx';
import { useColors } from '../../ui/theme.ts';

/** Sends the error to the airport's own server. A report that cannot be sent is dropped. */
function reportCrash(services: Services, sessionManager: SessionManager, error: Error): void {
  const { session } = sessionManager.store.getState();
  if (!session) return;

  const body = {
    message: String(error).slice(0, MAX_CRASH_TEXT_LENGTH),
    stack: error.stack?.slice(0, MAX_CRASH_TEXT_LENGTH),
    platform: Platform.OS,
  };
  createApiClient(services, sessionManager, session)
    .request({ method: 'POST', path: '/crash-reports', body })
    .catch(() => undefined);
}

export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  const colors = useColors();
  const services = useServices();
  const sessionManager = useSessionManager();

  useEffect(() => {
    hideSplashScreen();
    reportCrash(services, sessionManager, error);
  }, [services, sessionManager, error]);

  return (
    <Column fill justify="center" style={{ backgroundColor: colors.background }}>
      <EmptyState
        icon={CircleAlert}
        tone="danger"
        title="Something went wrong"
        message="Your saved changes and drafts are safe on this phone."
        action={{ label: 'Try again', onPress: () => void retry() }}
      />
    </Column>
  );
}
