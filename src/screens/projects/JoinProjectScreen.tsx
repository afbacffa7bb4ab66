import type { ReactNode } from 'react';

import { InviteCodeForm } from '@/components/invites/InviteCodeForm';
import { useAcceptInvite } from '@/hooks/useAcceptInvite';

export function JoinProjectScreen(): ReactNode {
  return <InviteCodeForm submitLabel="Join project" onSubmit={useAcceptInvite()} />;
}
