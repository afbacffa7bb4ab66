import { createContext } from 'react';
import { useStore } from 'zustand';

import type { User } from '@/api/types';
import type { Session } from '@/session/createSession';

import { useRequiredContext } from './useRequiredContext';

export const SessionContext = createContext<Session | null>(null);

export function useSession(): Session {
  return useRequiredContext(SessionContext, 'SessionContext');
}

export function useCurrentUser(): User {
  return useStore(useSession().stores.user);
}

export function useIsOffline(): boolean {
  return useStore(
    useSession().stores.syncStatus,
    (status) => status.reachability === 'unreachable',
  );
}
