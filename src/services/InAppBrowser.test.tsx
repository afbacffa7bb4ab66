import { render, screen } from '@testing-library/react-native';
import { Networking } from 'react-native';
import { WebView } from 'react-native-webview';

import { InAppBrowser } from './InAppBrowser';

jest.mock('react-native-webview', () => ({ WebView: jest.fn(() => null) }));

const PAGE_URL = 'https://measure.test/v/m1';
const clearCookies = jest.spyOn(Networking, 'clearCookies').mockImplementation();
const listeners = { shouldLoadUrl: jest.fn(() => true), onLoad: jest.fn(), onError: jest.fn() };

/** Returns the props that WebView receives. */
function renderBrowser(url = PAGE_URL) {
  render(<InAppBrowser url={url} {...listeners} />);
  return (WebView as unknown as jest.Mock).mock.lastCall?.[0];
}

test('loads url in an incognito session', () => {
  expect(renderBrowser()).toMatchObject({ source: { uri: PAGE_URL }, incognito: true });
});

test('clears the cookies when it closes', () => {
  renderBrowser();

  screen.unmount();

  expect(clearCookies).toHaveBeenCalledTimes(1);
});

test('hands no URL to another app', () => {
  expect(renderBrowser()).toMatchObject({
    originWhitelist: ['*'],
    setSupportMultipleWindows: false,
    allowsLinkPreview: false,
  });
});

test.each([true, false])('returns %s from shouldLoadUrl for a navigation', (isAllowed) => {
  listeners.shouldLoadUrl.mockReturnValueOnce(isAllowed);

  expect(renderBrowser().onShouldStartLoadWithRequest({ url: PAGE_URL })).toBe(isAllowed);
});

test('loads a subframe without calling shouldLoadUrl', () => {
  const webViewProps = renderBrowser();

  expect(webViewProps.onShouldStartLoadWithRequest({ url: PAGE_URL, isTopFrame: false })).toBe(
    true,
  );
  expect(listeners.shouldLoadUrl).not.toHaveBeenCalled();
});

test.each(['tel:5550100', 'intent://scan', 'file:///plan.pdf', 'chalkline://invite/a'])(
  'cancels a navigation to %s',
  (url) => {
    expect(renderBrowser().onShouldStartLoadWithRequest({ url })).toBe(false);
  },
);

test('reports an error for a first URL that is not http(s)', () => {
  renderBrowser('file:///plan.pdf');

  expect(WebView).not.toHaveBeenCalled();
  expect(listeners.onError).toHaveBeenCalled();
});

test('reports the URL of a loaded page', () => {
  renderBrowser().onLoad({ nativeEvent: { url: PAGE_URL } });

  expect(listeners.onLoad).toHaveBeenCalledWith(PAGE_URL);
});

test.each(['onError', 'onFileDownload', 'onContentProcessDidTerminate', 'onRenderProcessGone'])(
  'reports %s as an error',
  (eventName) => {
    renderBrowser()[eventName]({ nativeEvent: { url: PAGE_URL } });

    expect(listeners.onError).toHaveBeenCalled();
  },
);

test('reports a 5xx page as an error and not as loaded', () => {
  const webViewProps = renderBrowser();

  webViewProps.onHttpError({ nativeEvent: { url: PAGE_URL, statusCode: 503 } });
  webViewProps.onLoad({ nativeEvent: { url: PAGE_URL } });

  expect(listeners.onError).toHaveBeenCalled();
  expect(listeners.onLoad).not.toHaveBeenCalled();
});

test('shows a 4xx page', () => {
  renderBrowser().onHttpError({ nativeEvent: { url: PAGE_URL, statusCode: 401 } });

  expect(listeners.onError).not.toHaveBeenCalled();
});
