import { millisecondsInMinute } from 'date-fns/constants';
import { File } from 'expo-file-system';
import uniqueId from 'lodash/uniqueId';
import { Platform } from 'react-native';
import Share from 'react-native-share';

import type { SharedFile, Sharing } from '../device/sharing';
import { deleteIfExists, ensureCacheDirectory } from './cacheDirectories';

const SHARED_FILES_DIRECTORY = 'sharedFiles';
const RESERVED_FILE_NAME_CHARACTERS = /[/\\:*?"<>|#%]/g;

// Android resolves when the user selects a target app, before that app has read the file.
const ANDROID_RETENTION_MS = 2 * millisecondsInMinute;

async function shareFile({ fileName, mimeType, content, message }: SharedFile): Promise<void> {
  const directory = ensureCacheDirectory(SHARED_FILES_DIRECTORY, uniqueId());
  try {
    const file = new File(directory, fileName.replace(RESERVED_FILE_NAME_CHARACTERS, '-'));
    file.write(content);
    await Share.open({ url: file.uri, type: mimeType, message, failOnCancel: false });
  } finally {
    if (Platform.OS === 'android') {
      setTimeout(() => deleteIfExists(directory), ANDROID_RETENTION_MS);
    } else {
      deleteIfExists(directory);
    }
  }
}

async function shareText(message: string): Promise<void> {
  await Share.open({ message, failOnCancel: false });
}

/** Shared files hold unencrypted health data, so each is deleted once its recipient has had time to read it. */
export function createPhoneSharing(): Sharing {
  // Removes the files of a process that was killed while sharing.
  ensureCacheDirectory(SHARED_FILES_DIRECTORY).delete();
  return { shareFile, shareText };
}
