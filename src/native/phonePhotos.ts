import type { ImageSize } from '@sorrel/domain';
import { File } from 'expo-file-system';
import {
  ImageManipulator,
  SaveFormat,
  type ImageManipulatorContext,
  type ImageRef,
} from 'expo-image-manipulator';
import { Linking, Platform } from 'react-native';
import { launchCamera, launchImageLibrary, type ImagePickerResponse } from 'react-native-image-picker';
import { PERMISSIONS, request, RESULTS } from 'react-native-permissions';

import { PhotoError, type Photos, type PhotoSource, type PickedPhoto } from '../device/photos';
import { deleteIfExists, ensureCacheDirectory } from './cacheDirectories';

// What the two libraries write into the cache directory. On iOS the picker uses tmp/, which the system purges.
const TEMPORARY_ENTRY_PATTERN = /^(ImageManipulator$|rn_image_picker_lib_temp_)/;

async function launchPicker(source: PhotoSource): Promise<ImagePickerResponse> {
  if (source === 'gallery') {
    return launchImageLibrary({ mediaType: 'photo' });
  }
  // The picker does not request the permission: without it, Android fails and iOS shows a black viewfinder.
  const status = await request(Platform.OS === 'ios' ? PERMISSIONS.IOS.CAMERA : PERMISSIONS.ANDROID.CAMERA);
  if (status !== RESULTS.GRANTED) {
    throw new PhotoError(status === RESULTS.UNAVAILABLE ? 'cameraUnavailable' : 'cameraDenied');
  }
  return launchCamera({ mediaType: 'photo', saveToPhotos: false, presentationStyle: 'fullScreen' });
}

async function renderBitmap(context: ImageManipulatorContext): Promise<ImageRef> {
  try {
    return await context.renderAsync();
  } finally {
    context.release();
  }
}

async function encodeJpeg(bitmap: ImageRef, size: ImageSize, quality: number): Promise<string> {
  const resized = await renderBitmap(ImageManipulator.manipulate(bitmap).resize(size));
  const { uri } = await resized
    .saveAsync({ format: SaveFormat.JPEG, compress: quality / 100 })
    .finally(() => resized.release());
  const file = new File(uri);
  try {
    return await file.base64();
  } finally {
    deleteIfExists(file);
  }
}

async function pickPhoto(source: PhotoSource): Promise<PickedPhoto | undefined> {
  const { didCancel, errorCode, assets } = await launchPicker(source);
  if (didCancel) {
    return undefined;
  }
  if (errorCode === 'camera_unavailable') {
    throw new PhotoError('cameraUnavailable');
  }
  const uri = assets?.[0]?.uri;
  if (!uri) {
    throw new Error(`The image picker returned no asset (errorCode: ${errorCode})`);
  }
  try {
    // The decoder detects the format from the bytes and applies the EXIF orientation. The picker's own
    // type, width and height are ignored, because they are wrong for a misnamed HEIC or a rotated JPEG.
    const bitmap = await renderBitmap(ImageManipulator.manipulate(uri));
    return {
      width: bitmap.width,
      height: bitmap.height,
      encodeJpeg: (size, quality) => encodeJpeg(bitmap, size, quality),
      release: () => bitmap.release(),
    };
  } finally {
    deleteIfExists(new File(uri));
  }
}

/** The libraries' temporary files hold unencrypted health data, so each is deleted as soon as it is read. */
export function createPhonePhotos(): Photos {
  // Removes the files of a process that was killed while picking.
  ensureCacheDirectory()
    .list()
    .filter(entry => TEMPORARY_ENTRY_PATTERN.test(entry.name))
    .forEach(deleteIfExists);
  return { pickPhoto, openCameraSettings: () => Linking.openSettings() };
}
