import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

import { useDevice, useUserSession } from '../../../context/appContexts';
import { shareExport } from '../../../session/accountActions';

const BYTES_PER_MEGABYTE = 1_000_000;

interface ExportControls {
  status: 'idle' | 'pending' | 'success' | 'error';
  error: Error | null;
  downloadedMegabytes: number;
  /** The export lacks queued writes that could not be sent. */
  isIncomplete: boolean;
  startExport: () => void;
  cancelExport: () => void;
}

export function useExport(): ExportControls {
  const device = useDevice();
  const session = useUserSession();
  const abortController = useRef<AbortController>(undefined);
  const [downloadedMegabytes, setDownloadedMegabytes] = useState(0);
  const { status, error, data, mutate, reset } = useMutation({
    mutationFn: (signal: AbortSignal) =>
      shareExport(device, session, {
        signal,
        onProgress: byteCount => setDownloadedMegabytes(Math.floor(byteCount / BYTES_PER_MEGABYTE)),
      }),
  });

  // The system suspends the download when the screen turns off.
  useEffect(() => (status === 'pending' ? device.keepScreenAwake() : undefined), [status, device]);
  // Otherwise the share sheet would open over another screen.
  useEffect(() => () => abortController.current?.abort(), []);

  function startExport(): void {
    abortController.current = new AbortController();
    setDownloadedMegabytes(0);
    mutate(abortController.current.signal);
  }

  function cancelExport(): void {
    abortController.current?.abort();
    reset();
  }

  const isIncomplete = (data?.unsentCount ?? 0) > 0;
  return { status, error, downloadedMegabytes, isIncomplete, startExport, cancelExport };
}
