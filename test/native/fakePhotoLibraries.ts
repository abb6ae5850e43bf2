import { File } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';

import { ensureCacheDirectory } from '../../src/native/cacheDirectories';

export function writeCacheFile(name, content) {
  const file = new File(ensureCacheDirectory(), name);
  file.write(content);
  return file;
}

/** A manipulator context whose saved file describes how it was encoded. */
export function createFakeContext(size) {
  const saveAsync = async ({ format, compress }) => ({
    uri: writeCacheFile('encoded.jpg', `${format} ${size.width}x${size.height} ${compress}`).uri,
  });
  const release = () => undefined;
  return { resize: createFakeContext, renderAsync: async () => ({ ...size, saveAsync, release }), release };
}

/** The picker returns a HEIC named .jpg and reports it as 400 x 300. It decodes to 300 x 400. */
export function mockPickedPhoto() {
  const pickFile = async () => ({
    assets: [{ uri: writeCacheFile('picked.jpg', 'heic').uri, type: 'image/jpg', width: 400, height: 300 }],
  });
  launchCamera.mockImplementation(pickFile);
  launchImageLibrary.mockImplementation(pickFile);
  ImageManipulator.manipulate.mockImplementation(() => createFakeContext({ width: 300, height: 400 }));
}
