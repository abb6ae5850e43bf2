import type { ComponentType } from 'react';

export interface WebViewProps {
  /** An https URL. */
  initialUrl: string;
  /** Reports the URL of the page that is showing, also after a link or a redirect. */
  onLoad: (url: string) => void;
  /** A network failure, an HTTP error status or a crash of the page. */
  onError: () => void;
}

/** Shows an external page in incognito mode and fills its parent. It follows https links only. */
export type WebView = ComponentType<WebViewProps>;
