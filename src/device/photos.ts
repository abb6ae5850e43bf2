import type { DecodedImage } from '@sorrel/domain';

export type PhotoSource = 'camera' | 'gallery';

export class PhotoError extends Error {
  constructor(readonly code: 'cameraDenied' | 'cameraUnavailable' | 'tooLarge') {
    super(`Picking a photo failed with code ${code}`);
  }
}

export interface PickedPhoto extends DecodedImage {
  /** Frees the bitmap. */
  release(): void;
}

/** The camera and the gallery. The compression policy is applied above this interface, in `compressImage`. */
export interface Photos {
  /**
   * Undefined when the user cancels. Saves nothing to the gallery and leaves no file behind.
   * Rejects with a `PhotoError` when the camera cannot be used, and with another error for an unreadable file.
   */
  pickPhoto(source: PhotoSource): Promise<PickedPhoto | undefined>;
  openCameraSettings(): Promise<void>;
}
