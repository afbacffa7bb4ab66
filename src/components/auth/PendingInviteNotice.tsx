import { type ReactNode, useEffect, useState } from 'react';

import { readData } from '@/api/client';
import { isRefusal } from '@/api/errors';
import { describeError } from '@/api/errorText';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useAuthState, useSessionManager } from '@/hooks/useSessionManager';

function JoinNotice({ prefix = '', name }: { prefix?: string; name: string }): ReactNode {
  return (
    <Notice tone="info" icon="mail-open">
      {`You'll join ${prefix}`}
      <Text variant="secondary" weight="bold" color="link">
        {name}
      </Text>
      {" as soon as you're in."}
    </Notice>
  );
}

function InviteLinkNotice({ token }: { token: string }): ReactNode {
  const { publicApi } = useSessionManager();
  const [projectName, setProjectName] = useState('your project');
  const [problem, setProblem] = useState<string | null>(null);

  useEffect(() => {
    readData(publicApi.POST('/api/v1/invites/preview', { body: { token } })).then(
      (preview) => setProjectName(preview.projectName),
      // Any other failure leaves the invite usable, only without its project's name.
      (error) => isRefusal(error) && setProblem(describeError(error)),
    );
  }, [publicApi, token]);

  if (!problem) return <JoinNotice name={projectName} />;
  return (
    <Notice tone="warning" icon="mail-unread">
      {problem}
    </Notice>
  );
}

/** Tells a signed-out user about the invite that will be accepted after sign-in. */
export function PendingInviteNotice(): ReactNode {
  const { pendingInvite } = useAuthState();
  if (!pendingInvite) return null;
  if ('code' in pendingInvite) return <JoinNotice prefix="with code " name={pendingInvite.code} />;
  return <InviteLinkNotice key={pendingInvite.token} token={pendingInvite.token} />;
}
