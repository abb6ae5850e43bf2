import { toLocalDate, type DeletionRequest } from '@sorrel/domain';

import type { Device } from '../device/device';
import type { SharedDownload } from '../device/sharing';
import { fetchAccount, getExportPath, requestDeletion } from '../services/accountApi';
import type { ApiClient } from '../services/apiClient';
import { hasErrorCode } from '../services/requestError';
import type { SessionManager } from './sessionManager';
import type { UserSession } from './userSession';

/** Sends the queued writes, then downloads the export and opens the share sheet. */
export async function shareExport(
  { apiUrl, clock, sharing }: Device,
  { api, outbox, sync }: UserSession,
  controls: Pick<SharedDownload, 'signal' | 'onProgress'>,
): Promise<{ unsentCount: number }> {
  if (outbox.listEntries().length > 0) {
    await sync.requestSync();
  }
  const unsentCount = outbox.listEntries().length;
  await sharing.shareDownload({
    url: apiUrl + getExportPath(Intl.DateTimeFormat().resolvedOptions().timeZone),
    headers: await api.createDownloadHeaders(),
    fileName: `sorrel-export-${toLocalDate(clock.now())}.zip`,
    mimeType: 'application/zip',
    ...controls,
  });
  return { unsentCount };
}

async function isAccountDeleted(api: ApiClient): Promise<boolean> {
  try {
    await fetchAccount(api);
    return false;
  } catch (error) {
    return hasErrorCode(error, 'account_deleted');
  }
}

/** Resolves once the server confirms that the account is gone, also when the reply to the deletion was lost. */
async function eraseOnServer({ api, sync }: UserSession, request: DeletionRequest): Promise<void> {
  try {
    await requestDeletion(api, request);
  } catch (error) {
    if (hasErrorCode(error, 'account_deleted')) {
      return;
    }
    if (hasErrorCode(error, 'unreachable')) {
      if (await isAccountDeleted(api)) {
        return;
      }
      // The outcome is unknown. Sync retries until it reaches the server, and signs out if the account is gone.
      void sync.requestSync();
    }
    throw error;
  }
}

export async function deleteAccount(
  sessionManager: SessionManager,
  session: UserSession,
  request: DeletionRequest,
): Promise<void> {
  await eraseOnServer(session, request);
  await sessionManager.signOut();
}
