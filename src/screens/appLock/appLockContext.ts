import { createRequiredContext } from '../../context/createRequiredContext';
import type { AppLock } from '../../session/appLock';

export const [AppLockContext, useAppLock] = createRequiredContext<AppLock>('AppLockContext');
