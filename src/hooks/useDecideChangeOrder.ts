import { hasStatus } from '@/api/errors';
import { describeError } from '@/api/errorText';
import type { ChangeOrder } from '@/api/types';
import { playHaptic } from '@/services/haptics';
import { showToast } from '@/store/toastStore';

import { useSession } from './useSession';

interface ChangeOrderDecisions {
  approveOrder: () => Promise<void>;
  rejectOrder: (reason: string) => Promise<void>;
  withdrawOrder: () => Promise<void>;
}

/** Decisions need a live answer, so they bypass the outbox. */
export function useDecideChangeOrder({ id, projectId }: ChangeOrder): ChangeOrderDecisions {
  const { api, sync, handleBackgroundError } = useSession();
  const params = { path: { changeOrderId: id } };

  /** Shows the order's new state, whether this request or someone else's decided it. */
  async function awaitDecision(request: Promise<unknown>): Promise<void> {
    try {
      await request;
    } catch (error) {
      if (!hasStatus(error, 409)) throw error;
      showToast(describeError(error));
    }
    await sync.refreshProject(projectId).catch(handleBackgroundError);
  }

  return {
    approveOrder: () =>
      awaitDecision(
        api
          .POST('/api/v1/change-orders/{changeOrderId}/approve', { params })
          .then(() => playHaptic('approve')),
      ),
    rejectOrder: (reason) =>
      awaitDecision(
        api.POST('/api/v1/change-orders/{changeOrderId}/reject', { params, body: { reason } }),
      ),
    withdrawOrder: () =>
      awaitDecision(api.POST('/api/v1/change-orders/{changeOrderId}/withdraw', { params })),
  };
}
