import type { ReactElement } from 'react';

import type { MediaDownload } from '../hooks/useMediaDownload';
import { Button } from './Button';
import { Notice } from './Notice';

interface MediaDownloadButtonProps {
  download: MediaDownload;
  label: string;
  /** Replaces the button once every file is cached. */
  successMessage: string;
  failureMessage: string;
}

export function MediaDownloadButton({
  download,
  label,
  successMessage,
  failureMessage,
}: MediaDownloadButtonProps): ReactElement {
  const { isCached, isPending, hasFailed, startDownload } = download;
  if (isCached) {
    return <Notice icon="cloud-check-outline" message={successMessage} />;
  }
  return (
    <>
      {hasFailed && <Notice tone="urgent" message={failureMessage} />}
      <Button
        variant="link"
        icon="tray-arrow-down"
        label={label}
        isBusy={isPending}
        onPress={() => startDownload()}
      />
    </>
  );
}
