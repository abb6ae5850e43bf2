import type { Finding } from '@sorrel/domain';

import { createUserCipher, type Cipher } from '../../encryption';
import type { StoredFinding } from './findingStore';

export type EncryptedFinding = Pick<StoredFinding, 'id' | 'encryptedDetails' | 'encryptedThumbnail'>;

export function getFindingContext(id: string, field: 'details' | 'thumbnail' | 'image'): string {
  return `findings/${id}/${field}`;
}

/** Converts between one user's findings and their encrypted columns. */
export class FindingCipher {
  private readonly cipher: Cipher;

  constructor(secretKey: string, userId: string) {
    this.cipher = createUserCipher(secretKey, userId);
  }

  encryptFinding({ id, thumbnailData, ...details }: Finding): EncryptedFinding {
    return {
      id,
      encryptedDetails: this.cipher.encrypt(
        Buffer.from(JSON.stringify(details)),
        getFindingContext(id, 'details'),
      ),
      encryptedThumbnail: this.cipher.encrypt(
        Buffer.from(thumbnailData, 'base64'),
        getFindingContext(id, 'thumbnail'),
      ),
    };
  }

  /** Undefined for a deleted finding. */
  decryptFinding({ id, encryptedDetails, encryptedThumbnail }: EncryptedFinding): Finding | undefined {
    if (!encryptedDetails || !encryptedThumbnail) {
      return undefined;
    }
    const detailsJson = this.cipher.decrypt(encryptedDetails, getFindingContext(id, 'details')).toString();
    return {
      id,
      ...(JSON.parse(detailsJson) as Omit<Finding, 'id' | 'thumbnailData'>),
      thumbnailData: this.cipher
        .decrypt(encryptedThumbnail, getFindingContext(id, 'thumbnail'))
        .toString('base64'),
    };
  }

  encryptImage(id: string, jpeg: Buffer): Buffer {
    return this.cipher.encrypt(jpeg, getFindingContext(id, 'image'));
  }

  decryptImage(id: string, encryptedImage: Buffer): Buffer {
    return this.cipher.decrypt(encryptedImage, getFindingContext(id, 'image'));
  }
}
