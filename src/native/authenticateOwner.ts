import {
  authenticateAsync,
  getEnrolledLevelAsync,
  SecurityLevel,
  type LocalAuthenticationError,
} from 'expo-local-authentication';

import type { AuthenticationResult } from '../device/ownerAuthentication';

const CANCELLATION_ERRORS: LocalAuthenticationError[] = ['app_cancel', 'system_cancel', 'user_cancel'];

export async function authenticateOwner(promptMessage: string): Promise<AuthenticationResult> {
  try {
    if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) {
      return 'noScreenLock';
    }
    // By default the prompt falls back to the passcode when biometrics are missing or locked out.
    const result = await authenticateAsync({ promptMessage, requireConfirmation: false });
    if (result.success) {
      return 'authenticated';
    }
    return CANCELLATION_ERRORS.includes(result.error) ? 'cancelled' : 'failed';
  } catch {
    // Android rejects while the app has no activity.
    return 'failed';
  }
}
