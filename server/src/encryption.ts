import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';

import { deriveKey } from './keys';

const ALGORITHM = 'aes-256-gcm';
const NONCE_LENGTH_BYTES = 12;
const TAG_LENGTH_BYTES = 16;

/** `context` names the row and field. It is authenticated, so a value copied elsewhere fails to decrypt. */
export interface Cipher {
  encrypt(plaintext: Buffer, context: string): Buffer;
  decrypt(encrypted: Buffer, context: string): Buffer;
}

/** Encrypts with a key of the user's own. The stored format is nonce, ciphertext, authentication tag. */
export function createUserCipher(secretKey: string, userId: string): Cipher {
  const key = deriveKey(secretKey, `user-data:${userId}`);
  return {
    encrypt(plaintext, context) {
      const nonce = randomBytes(NONCE_LENGTH_BYTES);
      const cipher = createCipheriv(ALGORITHM, key, nonce).setAAD(Buffer.from(context));
      return Buffer.concat([nonce, cipher.update(plaintext), cipher.final(), cipher.getAuthTag()]);
    },
    decrypt(encrypted, context) {
      const nonce = encrypted.subarray(0, NONCE_LENGTH_BYTES);
      const ciphertext = encrypted.subarray(NONCE_LENGTH_BYTES, -TAG_LENGTH_BYTES);
      const decipher = createDecipheriv(ALGORITHM, key, nonce, { authTagLength: TAG_LENGTH_BYTES })
        .setAAD(Buffer.from(context))
        .setAuthTag(encrypted.subarray(-TAG_LENGTH_BYTES));
      return Buffer.concat([decipher.update(ciphertext), decipher.final()]);
    },
  };
}
