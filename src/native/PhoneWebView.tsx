import { isHttpsUrl } from '@sorrel/domain';
import { useState, type ReactElement } from 'react';
import { WebView } from 'react-native-webview';

import type { WebViewProps } from '../device/webView';

// The library passes a URL outside originWhitelist to Linking, which would open http pages and other apps.
// Allowing every origin here leaves the decision to onShouldStartLoadWithRequest.
const ALL_ORIGINS = ['*'];

export function PhoneWebView({ initialUrl, onLoad, onError }: WebViewProps): ReactElement {
  const [source, setSource] = useState({ uri: initialUrl });

  function loadInSameWindow(url: string): void {
    if (isHttpsUrl(url)) {
      setSource({ uri: url });
    }
  }

  return (
    <WebView
      source={source}
      incognito
      thirdPartyCookiesEnabled={false}
      mixedContentMode="never"
      mediaCapturePermissionGrantType="deny"
      allowsLinkPreview={false}
      allowsBackForwardNavigationGestures
      originWhitelist={ALL_ORIGINS}
      onShouldStartLoadWithRequest={({ url }) => isHttpsUrl(url)}
      onOpenWindow={({ nativeEvent }) => loadInSameWindow(nativeEvent.targetUrl)}
      onLoad={({ nativeEvent }) => onLoad(nativeEvent.url)}
      onError={onError}
      onHttpError={onError}
      onRenderProcessGone={onError}
      onContentProcessDidTerminate={onError}
    />
  );
}
