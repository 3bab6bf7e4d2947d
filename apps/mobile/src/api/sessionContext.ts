import { createContext } from 'react';
import { useStore } from 'zustand';
import { useRequiredContext } from '../platform/useRequiredContext.ts';
import type { Session, SessionManager } from './sessionManager.ts';

export const SessionManagerContext = createContext<SessionManager | null>(null);

export function useSessionManager(): SessionManager {
  return useRequiredContext(SessionManagerContext, 'SessionManagerContext');
}

export function useSession(): Session | null {
  return useStore(useSessionManager().store, (state) => state.session);
}
