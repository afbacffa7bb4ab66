import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useEffect } from 'react';

import { readData } from '@/api/client';
import { describeError } from '@/api/errorText';
import { MEASUREMENT_QUERY_KEY } from '@/api/queries';
import { BrowserScreen } from '@/components/measurements/BrowserScreen';
import { ErrorState } from '@/components/ui/ErrorState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useSession } from '@/hooks/useSession';
import type { ScreenProps } from '@/navigation/routes';

const TITLE = 'Connect account';

/** The provider's OAuth sign-in. The redirect is intercepted and never loaded. */
export function MeasurementSignInScreen({
  navigation,
}: ScreenProps<'MeasurementSignIn'>): ReactNode {
  const { api, queryClient } = useSession();
  const { mutate: startAuthorization, ...authorization } = useMutation({
    mutationFn: () => readData(api.POST('/api/v1/measurement/authorization')),
  });
  const connection = useMutation({
    mutationFn: (body: { code: string; state: string }) =>
      api.PUT('/api/v1/measurement/connection', { body }),
    onSuccess: () => {
      void queryClient.resetQueries({ queryKey: MEASUREMENT_QUERY_KEY });
      closeScreen();
    },
  });
  useEffect(() => startAuthorization(), [startAuthorization]);

  function closeScreen(): void {
    if (navigation.isFocused()) navigation.goBack();
  }

  function shouldLoadUrl(url: string): boolean {
    const [address, queryString] = url.split(/[?#]/);
    if (address !== authorization.data?.redirectUri) return true;
    const parameters = new URLSearchParams(queryString);
    const code = parameters.get('code');
    const state = parameters.get('state');
    // Without a code the user denied access, which needs no message.
    if (code && state) connection.mutate({ code, state });
    else closeScreen();
    return false;
  }

  function restartSignIn(): void {
    connection.reset();
    startAuthorization();
  }

  const error = authorization.error ?? connection.error;
  if (error) {
    return (
      <Screen>
        <ScreenHeader dismissal="close" title={TITLE} />
        <ErrorState
          title="Couldn't connect"
          message={describeError(error)}
          onRetry={restartSignIn}
        />
      </Screen>
    );
  }
  return (
    <BrowserScreen
      title={TITLE}
      url={connection.isIdle ? authorization.data?.authorizationUrl : undefined}
      shouldLoadUrl={shouldLoadUrl}
    />
  );
}
