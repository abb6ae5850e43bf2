import { useEffect, type ReactElement } from 'react';

import { Button } from '../../../src/components/Button';
import { EmptyState } from '../../../src/components/EmptyState';
import type { WebViewProps } from '../../../src/device/webView';
import { getControls } from '../previewControls';

/** A site can forbid framing, which an iframe cannot detect, so the preview opens the page in a new tab. */
export function PreviewWebView({ initialUrl, onLoad, onError }: WebViewProps): ReactElement {
  useEffect(
    () => (getControls().isWebPageFailing ? onError() : onLoad(initialUrl)),
    [initialUrl, onLoad, onError],
  );
  return (
    <EmptyState icon="web" title="This page opens in a new tab" message={initialUrl}>
      <Button
        icon="open-in-new"
        label="Open the page"
        onPress={() => window.open(initialUrl, '_blank', 'noreferrer')}
      />
    </EmptyState>
  );
}
