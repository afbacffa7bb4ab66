import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { UnsentWarning } from '@/components/chat/UnsentWarning';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { useSession } from '@/hooks/useSession';
import { useSessionManager } from '@/hooks/useSessionManager';

export function SignOutDialog({ onClose }: { onClose: () => void }): ReactNode {
  const sessionManager = useSessionManager();
  const unsentItems = Object.values(useStore(useSession().stores.outboxes)).flat();
  const hasUnsentItems = unsentItems.length > 0;
  return (
    <ConfirmDialog
      title="Sign out?"
      message="Saved messages, plans and drafts are removed from this phone. Your projects stay in your account."
      confirmLabel={hasUnsentItems ? 'Sign out anyway' : 'Sign out'}
      isDestructive={hasUnsentItems}
      onConfirm={() => sessionManager.signOut()}
      onClose={onClose}
    >
      <UnsentWarning items={unsentItems} />
    </ConfirmDialog>
  );
}
