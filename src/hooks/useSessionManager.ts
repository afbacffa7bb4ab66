import { createContext } from 'react';
import { useStore } from 'zustand';

import type { AuthState, SessionManager } from '@/session/SessionManager';

import { useRequiredContext } from './useRequiredContext';

export const SessionManagerContext = createContext<SessionManager | null>(null);

export function useSessionManager(): SessionManager {
  return useRequiredContext(SessionManagerContext, 'SessionManagerContext');
}

export function useAuthState(): AuthState {
  return useStore(useSessionManager().store);
}
