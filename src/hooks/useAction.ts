import { useRef, useState } from 'react';

import { RequestError } from '@/api/errors';
import { describeError } from '@/api/errorText';
import { showToast } from '@/store/toastStore';

import { useServices } from './useServices';

export interface UserAction<Args extends unknown[] = []> {
  /** Ignored while a run is pending. */
  run: (...args: Args) => void;
  isPending: boolean;
}

interface ActionOptions {
  showError?: (message: string, error: unknown) => void;
}

/** Runs something that the user asked for, and tells the user, by default in a toast, if it fails. */
export function useAction<Args extends unknown[]>(
  action: (...args: Args) => Promise<unknown> | void,
  { showError = showToast }: ActionOptions = {},
): UserAction<Args> {
  const { crashReporter } = useServices();
  const [isPending, setIsPending] = useState(false);
  // State would miss a second tap that lands before the next render.
  const isPendingRef = useRef(false);

  async function runAction(...args: Args): Promise<void> {
    if (isPendingRef.current) return;
    isPendingRef.current = true;
    setIsPending(true);
    try {
      await action(...args);
    } catch (error) {
      if (!(error instanceof RequestError)) crashReporter.reportError(error);
      showError(describeError(error), error);
    } finally {
      isPendingRef.current = false;
      setIsPending(false);
    }
  }

  return { run: (...args) => void runAction(...args), isPending };
}
