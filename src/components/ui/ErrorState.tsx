import type { ReactNode } from 'react';

import { useAction } from '@/hooks/useAction';

import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  title: string;
  message?: string;
  onRetry: () => Promise<unknown> | void;
}

/** Fills a screen or tab whose content could not be loaded and is not cached. */
export function ErrorState({
  title,
  message = 'Check your signal and try again.',
  onRetry,
}: ErrorStateProps): ReactNode {
  const retry = useAction(onRetry);
  return (
    <EmptyState icon="cloud-offline" tone="error" title={title} message={message}>
      <Button label="Retry" icon="refresh" isBusy={retry.isPending} onPress={retry.run} />
    </EmptyState>
  );
}
