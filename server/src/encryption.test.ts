import { describe, expect, it } from 'vitest';

import { createUserCipher } from './encryption';

const SECRET_KEY = '1'.repeat(64);
const cipher = createUserCipher(SECRET_KEY, 'user-1');
const plaintext = Buffer.from('Blood test');
const encrypted = cipher.encrypt(plaintext, 'title');

describe('createUserCipher', () => {
  it('decrypts what it encrypted', () => {
    expect(cipher.decrypt(encrypted, 'title')).toEqual(plaintext);
  });

  it('encrypts equal values differently', () => {
    expect(cipher.encrypt(plaintext, 'title')).not.toEqual(encrypted);
  });

  it.each([
    ['another secret key', '2'.repeat(64), 'user-1', 'title'],
    ['another user', SECRET_KEY, 'user-2', 'title'],
    ['another context', SECRET_KEY, 'user-1', 'note'],
  ])('fails to decrypt with %s', (_case, secretKey, userId, context) => {
    expect(() => createUserCipher(secretKey, userId).decrypt(encrypted, context)).toThrow(
      'unable to authenticate',
    );
  });
});
