import { describe, expect, it } from '@jest/globals';
import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

import { authenticateOwner } from './authenticateOwner';

describe('authenticateOwner', () => {
  it.each([
    [{ success: true }, 'authenticated'],
    [{ success: false, error: 'user_cancel' }, 'cancelled'],
    [{ success: false, error: 'lockout' }, 'failed'],
    [{ success: false, error: 'not_available' }, 'failed'],
  ])('maps %j to %s', async (promptResult, expectedResult) => {
    authenticateAsync.mockResolvedValueOnce(promptResult);
    expect(await authenticateOwner('Unlock')).toBe(expectedResult);
  });

  it('reports a phone without a passcode', async () => {
    getEnrolledLevelAsync.mockResolvedValueOnce(SecurityLevel.NONE);
    expect(await authenticateOwner('Unlock')).toBe('noScreenLock');
  });

  it('reports a rejected prompt as failed', async () => {
    authenticateAsync.mockRejectedValueOnce(new Error('Missing activity'));
    expect(await authenticateOwner('Unlock')).toBe('failed');
  });
});
