import { type ReactElement, useEffect, useEffectEvent, useRef, useState } from 'react';

import type { InAppBrowserProps } from '@/services/types';

/**
 * A cross-origin iframe hides its navigations and failures. A page therefore announces a
 * navigation with `parent.postMessage({ navigationUrl }, '*')`, and a probe detects an outage.
 */
export function FakeInAppBrowser({
  url,
  shouldLoadUrl,
  onLoad,
  onError,
}: InAppBrowserProps): ReactElement | null {
  const iframeRef = useRef<HTMLIFrameElement>(null);
  const [reachableUrl, setReachableUrl] = useState<string | null>(null);

  const handleProbeFailure = useEffectEvent(onError);
  useEffect(() => {
    const controller = new AbortController();
    fetch(url, { mode: 'no-cors', signal: controller.signal }).then(
      () => setReachableUrl(url),
      () => {
        if (!controller.signal.aborted) handleProbeFailure();
      },
    );
    return () => controller.abort();
  }, [url]);

  useEffect(() => {
    function handleMessage({ source, data }: MessageEvent): void {
      const navigationUrl: unknown = data?.navigationUrl;
      const isFromIframe = source === iframeRef.current?.contentWindow;
      if (isFromIframe && typeof navigationUrl === 'string' && !shouldLoadUrl(navigationUrl)) {
        // Removing the iframe is the only way to cancel its navigation.
        setReachableUrl(null);
      }
    }
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  }, [shouldLoadUrl]);

  if (reachableUrl !== url) return null;
  return (
    <iframe
      ref={iframeRef}
      title="In-app browser"
      src={url}
      sandbox="allow-forms allow-same-origin allow-scripts"
      style={{ flex: 1, width: '100%', border: 0 }}
      onLoad={() => onLoad(url)}
    />
  );
}
