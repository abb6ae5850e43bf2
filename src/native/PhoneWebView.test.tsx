import { expect, it, jest } from '@jest/globals';
import { act, render, screen } from '@testing-library/react-native';
import { WebView } from 'react-native-webview';

import { PhoneWebView } from './PhoneWebView';

const INITIAL_URL = 'https://example.org/sleep';

const getWebViewProps = () => screen.UNSAFE_getByType(WebView).props;

function renderWebView(onError = jest.fn()) {
  render(<PhoneWebView initialUrl={INITIAL_URL} onLoad={jest.fn()} onError={onError} />);
  return getWebViewProps();
}

it('loads the page in incognito mode', () => {
  expect(renderWebView()).toMatchObject({ source: { uri: INITIAL_URL }, incognito: true });
});

it('whitelists every origin, so that the library passes no URL to another app', () => {
  expect(renderWebView().originWhitelist).toEqual(['*']);
});

it.each([
  ['https://example.org/next', true],
  ['http://example.org/next', false],
  ['mailto:help@example.org', false],
])('answers a navigation to %s with %s', (url, expectedResult) => {
  expect(renderWebView().onShouldStartLoadWithRequest({ url })).toBe(expectedResult);
});

it.each([
  ['https://example.org/next', 'https://example.org/next'],
  ['http://example.org/next', INITIAL_URL],
])('after a request for a new window at %s shows %s', (targetUrl, expectedUrl) => {
  const { onOpenWindow } = renderWebView();
  act(() => onOpenWindow({ nativeEvent: { targetUrl } }));
  expect(getWebViewProps().source.uri).toBe(expectedUrl);
});

it.each(['onError', 'onHttpError', 'onRenderProcessGone', 'onContentProcessDidTerminate'])(
  'reports %s as an error',
  eventName => {
    const onError = jest.fn();
    renderWebView(onError)[eventName]({ nativeEvent: {} });
    expect(onError).toHaveBeenCalledTimes(1);
  },
);
