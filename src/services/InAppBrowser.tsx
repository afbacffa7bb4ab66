import { type ReactElement, useEffect, useRef } from 'react';
import { Networking } from 'react-native';
import { WebView } from 'react-native-webview';

import type { InAppBrowserProps } from './types';

declare module 'react-native' {
  /** A public export that only React Native's opt-in strict types declare. */
  export const Networking: { clearCookies(onComplete: (hadCookies: boolean) => void): void };
}

const WEB_URL_PATTERN = /^https?:\/\//i;

export function InAppBrowser({
  url,
  shouldLoadUrl,
  onLoad,
  onError,
}: InAppBrowserProps): ReactElement | null {
  const failedUrlRef = useRef<string>(null);
  // Android does not pass the first URL to `onShouldStartLoadWithRequest`.
  const isWebUrl = WEB_URL_PATTERN.test(url);

  useEffect(() => {
    if (!isWebUrl) onError();
  }, [isWebUrl, onError]);

  // On Android, `incognito` clears the cookies only when the next WebView opens.
  useEffect(() => () => Networking.clearCookies(() => undefined), []);

  function shouldStartLoad(request: { url: string; isTopFrame?: boolean }): boolean {
    // Only iOS sets `isTopFrame`.
    if (request.isTopFrame === false) {
      return WEB_URL_PATTERN.test(request.url) || request.url.startsWith('about:');
    }
    return WEB_URL_PATTERN.test(request.url) && shouldLoadUrl(request.url);
  }

  function handleLoad(pageUrl: string): void {
    // WebView reports the error page of a failed request as loaded.
    if (pageUrl !== failedUrlRef.current) onLoad(pageUrl);
  }

  function handleError(pageUrl: string): void {
    failedUrlRef.current = pageUrl;
    onError();
  }

  if (!isWebUrl) return null;
  return (
    <WebView
      source={{ uri: url }}
      incognito
      // WebView opens any URL outside this list in another app, without `shouldStartLoad`.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={shouldStartLoad}
      // A new window on Android and a link preview on iOS both lead to the system browser.
      setSupportMultipleWindows={false}
      allowsLinkPreview={false}
      // iOS cancels a download when this handler is set. Android has no equivalent.
      onFileDownload={() => onError()}
      onLoad={({ nativeEvent }) => handleLoad(nativeEvent.url)}
      onError={({ nativeEvent }) => handleError(nativeEvent.url)}
      onHttpError={({ nativeEvent }) => {
        // A 4xx page is the provider's own answer, such as its form after a wrong password.
        if (nativeEvent.statusCode >= 500) handleError(nativeEvent.url);
      }}
      onContentProcessDidTerminate={() => onError()}
      onRenderProcessGone={() => onError()}
    />
  );
}
