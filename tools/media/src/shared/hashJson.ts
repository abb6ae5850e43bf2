import { createHash } from 'node:crypto';

/** The SHA-256 digest of `JSON.stringify(value, replacer)`, in hexadecimal. */
export function hashJson(value: unknown, replacer?: (key: string, value: unknown) => unknown): string {
  return createHash('sha256').update(JSON.stringify(value, replacer)).digest('hex');
}
