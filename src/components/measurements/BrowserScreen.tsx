import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ErrorState } from '@/components/ui/ErrorState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Spinner } from '@/components/ui/Spinner';
import { useServices } from '@/hooks/useServices';

interface BrowserScreenProps {
  title: string;
  /** Undefined while there is no page to show, which looks like loading. */
  url: string | undefined;
  shouldLoadUrl?: (url: string) => boolean;
}

/** The in-app browser with the current host in its header, and its loading and error states. */
export function BrowserScreen({
  title,
  url,
  shouldLoadUrl = () => true,
}: BrowserScreenProps): ReactNode {
  const { InAppBrowser } = useServices();
  const { bottom } = useSafeAreaInsets();
  const [loadedUrl, setLoadedUrl] = useState<string | null>(null);
  const [hasFailed, setHasFailed] = useState(false);
  const currentUrl = loadedUrl ?? url;

  function reloadPage(): void {
    setLoadedUrl(null);
    setHasFailed(false);
  }

  return (
    <Screen>
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottom} style={{ flex: 1 }}>
        <View className="border-b border-border bg-surface">
          <ScreenHeader
            dismissal="close"
            title={title}
            subtitle={currentUrl && new URL(currentUrl).host}
          />
        </View>
        {hasFailed ? (
          <ErrorState title="Can't open this page" onRetry={reloadPage} />
        ) : (
          <View className="flex-1" style={{ marginBottom: bottom }}>
            {url && (
              <InAppBrowser
                url={url}
                shouldLoadUrl={shouldLoadUrl}
                onLoad={setLoadedUrl}
                onError={() => setHasFailed(true)}
              />
            )}
            {(!url || !loadedUrl) && (
              <View className="absolute inset-0 justify-center bg-background">
                <Spinner />
              </View>
            )}
          </View>
        )}
      </KeyboardAvoidingView>
    </Screen>
  );
}
