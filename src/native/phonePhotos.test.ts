import { beforeEach, describe, expect, it } from '@jest/globals';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchCamera } from 'react-native-image-picker';
import { request } from 'react-native-permissions';

import { createFakeContext, mockPickedPhoto, writeCacheFile } from '../../test/native/fakePhotoLibraries';
import { ensureCacheDirectory } from './cacheDirectories';
import { createPhonePhotos } from './phonePhotos';

const listCacheNames = () =>
  ensureCacheDirectory()
    .list()
    .map(entry => entry.name);

beforeEach(mockPickedPhoto);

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
