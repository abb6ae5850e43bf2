import type { PasswordChange } from '@sorrel/domain';

import type { Dependencies } from '../../dependencies';
import { ApiError } from '../../http/apiError';
import type { Caller } from '../sessions/sessionStore';
import { confirmPassword } from './accounts';
import { hashPassword } from './passwords';

/** Ends the user's other sessions. The caller keeps its tokens, so a lost reply does not sign it out. */
export async function changePassword(
  dependencies: Dependencies,
  { userId, sessionId }: Caller,
  { currentPassword, newPassword }: PasswordChange,
): Promise<void> {
  await confirmPassword(dependencies, userId, currentPassword);
  const passwordHash = await hashPassword(newPassword);
  await dependencies.stores.runTransaction(`user:${userId}`, async ({ passwordResets, sessions, users }) => {
    // A concurrent reset or change has ended this session, and its password must not be overwritten.
    if (!(await sessions.findCaller(sessionId))) {
      throw new ApiError('unauthenticated');
    }
    await users.updatePasswordHash(userId, passwordHash);
    await passwordResets.deleteByUser(userId);
    await sessions.deleteOthers(userId, sessionId);
  });
}
