import { beforeEach, describe, expect, it } from '@jest/globals';
import { File } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { request } from 'react-native-permissions';

import { ensureCacheDirectory } from './cacheDirectories';
import { createPhonePhotos } from './phonePhotos';

function writeCacheFile(name, content) {
  const file = new File(ensureCacheDirectory(), name);
  file.write(content);
  return file;
}

const listCacheNames = () =>
  ensureCacheDirectory()
    .list()
    .map(entry => entry.name);

/** A manipulator context whose saved file describes how it was encoded. */
function createFakeContext(size) {
  const saveAsync = async ({ format, compress }) => ({
    uri: writeCacheFile('encoded.jpg', `${format} ${size.width}x${size.height} ${compress}`).uri,
  });
  const release = () => undefined;
  return { resize: createFakeContext, renderAsync: async () => ({ ...size, saveAsync, release }), release };
}

beforeEach(() => {
  const pickFile = async () => ({
    assets: [{ uri: writeCacheFile('picked.jpg', 'heic').uri, type: 'image/jpg', width: 400, height: 300 }],
  });
  launchCamera.mockImplementation(pickFile);
  launchImageLibrary.mockImplementation(pickFile);
  ImageManipulator.manipulate.mockImplementation(() => createFakeContext({ width: 300, height: 400 }));
});

describe('createPhonePhotos', () => {
  it('converts a HEIC named .jpg to JPEG', async () => {
    const photo = await createPhonePhotos().pickPhoto('gallery');
    expect(atob(await photo.encodeJpeg({ width: 150, height: 200 }, 80))).toBe('jpeg 150x200 0.8');
  });

  it("reports the upright bitmap's size, not the picker's", async () => {
    expect(await createPhonePhotos().pickPhoto('camera')).toMatchObject({ width: 300, height: 400 });
  });

  it('does not save a capture to the gallery', async () => {
    await createPhonePhotos().pickPhoto('camera');
    expect(launchCamera).toHaveBeenCalledWith(expect.objectContaining({ saveToPhotos: false }));
  });

  it("deletes the picker's and the manipulator's files", async () => {
    const photo = await createPhonePhotos().pickPhoto('camera');
    await photo.encodeJpeg({ width: 150, height: 200 }, 80);
    expect(listCacheNames()).toEqual([]);
  });

  it('deletes a file that cannot be decoded', async () => {
    ImageManipulator.manipulate.mockReturnValueOnce({
      ...createFakeContext(),
      renderAsync: () => Promise.reject(new Error('Corrupt')),
    });
    await expect(createPhonePhotos().pickPhoto('gallery')).rejects.toThrow('Corrupt');
    expect(listCacheNames()).toEqual([]);
  });

  it('deletes the temporary files of an earlier launch and no others', () => {
    writeCacheFile('rn_image_picker_lib_temp_1.jpg', 'photo');
    ensureCacheDirectory('ImageManipulator');
    const otherFile = writeCacheFile('other.webp', 'picture');
    createPhonePhotos();
    expect(listCacheNames()).toEqual(['other.webp']);
    otherFile.delete();
  });

  it('resolves to undefined when the user cancels', async () => {
    launchCamera.mockResolvedValueOnce({ didCancel: true });
    expect(await createPhonePhotos().pickPhoto('camera')).toBeUndefined();
  });

  it.each([
    ['denied', 'cameraDenied'],
    ['blocked', 'cameraDenied'],
    ['unavailable', 'cameraUnavailable'],
  ])('rejects the permission status %s with the code %s', async (status, code) => {
    request.mockResolvedValueOnce(status);
    await expect(createPhonePhotos().pickPhoto('camera')).rejects.toMatchObject({ code });
  });
});
