import { compressImage, type CompressedImage } from '@sorrel/domain';

import { PhotoError, type Photos, type PhotoSource } from '../../../device/photos';

/** Undefined when the user cancels. */
export async function pickImage(photos: Photos, source: PhotoSource): Promise<CompressedImage | undefined> {
  const photo = await photos.pickPhoto(source);
  if (!photo) {
    return undefined;
  }
  const image = await compressImage(photo).finally(() => photo.release());
  if (!image) {
    throw new PhotoError('tooLarge');
  }
  return image;
}
