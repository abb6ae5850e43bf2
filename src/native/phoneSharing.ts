import { millisecondsInMinute } from 'date-fns/constants';
import { File } from 'expo-file-system';
import uniqueId from 'lodash/uniqueId';
import { Platform } from 'react-native';
import Share from 'react-native-share';

import type { SharedDownload, SharedFile, Sharing } from '../device/sharing';
import { deleteIfExists, ensureCacheDirectory } from './cacheDirectories';

const SHARED_FILES_DIRECTORY = 'sharedFiles';
const RESERVED_FILE_NAME_CHARACTERS = /[/\\:*?"<>|#%]/g;

// Android resolves when the user selects a target app, before that app has read the file.
const ANDROID_RETENTION_MS = 2 * millisecondsInMinute;

async function withTemporaryFile(fileName: string, work: (file: File) => Promise<void>): Promise<void> {
  const directory = ensureCacheDirectory(SHARED_FILES_DIRECTORY, uniqueId());
  try {
    await work(new File(directory, fileName.replace(RESERVED_FILE_NAME_CHARACTERS, '-')));
  } finally {
    if (Platform.OS === 'android') {
      setTimeout(() => deleteIfExists(directory), ANDROID_RETENTION_MS);
    } else {
      deleteIfExists(directory);
    }
  }
}

function shareFile({ fileName, mimeType, content, message }: SharedFile): Promise<void> {
  return withTemporaryFile(fileName, async file => {
    file.write(content);
    await Share.open({ url: file.uri, type: mimeType, message, failOnCancel: false });
  });
}

function shareDownload({
  url,
  headers,
  fileName,
  mimeType,
  signal,
  onProgress,
}: SharedDownload): Promise<void> {
  return withTemporaryFile(fileName, async file => {
    await File.downloadFileAsync(url, file, {
      headers,
      signal,
      onProgress: ({ bytesWritten }) => onProgress(bytesWritten),
    });
    await Share.open({ url: file.uri, type: mimeType, failOnCancel: false });
  });
}

async function shareText(message: string): Promise<void> {
  await Share.open({ message, failOnCancel: false });
}

/** Shared files hold unencrypted health data, so each is deleted once its recipient has had time to read it. */
export function createPhoneSharing(): Sharing {
  // Removes the files of a process that was killed while sharing.
  ensureCacheDirectory(SHARED_FILES_DIRECTORY).delete();
  return { shareDownload, shareFile, shareText };
}
