import type { AuthenticationResult } from '../../../src/device/ownerAuthentication';

/** A browser dialog in place of the biometric prompt. */
export async function confirmOwner(promptMessage: string): Promise<AuthenticationResult> {
  const isConfirmed = window.confirm(`${promptMessage}\n\nOK stands in for a recognised fingerprint.`);
  return isConfirmed ? 'authenticated' : 'cancelled';
}
