import type { ReactElement } from 'react';

import { Notice } from './Notice';

/** Says why an action is unavailable without a connection. */
export function OfflineNotice({ title, message }: { title?: string; message: string }): ReactElement {
  return <Notice tone="caution" icon="cloud-off-outline" title={title} message={message} />;
}
