import type { ComponentProps, ReactNode } from 'react';

import { getApiErrorCode } from '@/api/errors';
import type { ErrorCode } from '@/api/types';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScreenFooter } from '@/components/ui/ScreenFooter';
import { useAction } from '@/hooks/useAction';
import { useAppNavigation } from '@/hooks/useAppNavigation';

interface Problem extends ComponentProps<typeof EmptyState> {
  connectLabel?: string;
  canRetry?: boolean;
}

const UNREACHABLE: Problem = {
  icon: 'cloud-offline',
  tone: 'error',
  title: "Can't reach measurement account",
  message:
    'Check your signal, or try again in a minute. Projects you already shared stay in the chat.',
  canRetry: true,
};

const PROBLEMS: Partial<Record<ErrorCode, Problem>> = {
  measurement_not_configured: {
    icon: 'construct',
    tone: 'neutral',
    title: 'Not set up',
    message:
      "Measurement projects aren't set up on this server. You can still post a measurement as a file.",
  },
  measurement_not_connected: {
    icon: 'link',
    title: 'Bring in your measurements',
    message: 'Connect your measurement account once, then share any of its projects in the chat.',
    connectLabel: 'Connect account',
  },
  measurement_token_rejected: {
    ...UNREACHABLE,
    message: 'Your sign-in has ended. Projects you already shared stay in the chat.',
    connectLabel: 'Reconnect',
  },
};

interface MeasurementProblemProps {
  error: unknown;
  onRetry: () => Promise<unknown>;
}

/** Explains why the picker has no list, with the Connect or Retry button that applies. */
export function MeasurementProblem({ error, onRetry }: MeasurementProblemProps): ReactNode {
  const navigation = useAppNavigation();
  const retry = useAction(onRetry);
  const code = getApiErrorCode(error);
  const { connectLabel, canRetry, ...emptyState } = (code && PROBLEMS[code]) ?? UNREACHABLE;
  return (
    <>
      <EmptyState {...emptyState} />
      <ScreenFooter>
        {connectLabel && (
          <Button label={connectLabel} onPress={() => navigation.navigate('MeasurementSignIn')} />
        )}
        {canRetry && (
          <Button
            label="Retry"
            variant={connectLabel ? 'secondary' : 'primary'}
            isBusy={retry.isPending}
            onPress={retry.run}
          />
        )}
      </ScreenFooter>
    </>
  );
}
