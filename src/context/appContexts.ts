import type { Device } from '../device/device';
import type { SessionManager } from '../session/sessionManager';
import type { UserSession } from '../session/userSession';
import { createRequiredContext } from './createRequiredContext';

export const [DeviceContext, useDevice] = createRequiredContext<Device>('DeviceContext');

export const [SessionManagerContext, useSessionManager] =
  createRequiredContext<SessionManager>('SessionManagerContext');

export const [UserSessionContext, useUserSession] = createRequiredContext<UserSession>('UserSessionContext');

export type ShowToast = (message: string, tone?: 'success' | 'error') => void;

export const [ToastContext, useShowToast] = createRequiredContext<ShowToast>('ToastContext');

/** Registers a form with unsaved input, and returns the function that unregisters it. */
export type RegisterUnsavedForm = () => () => void;

export const [UnsavedFormContext, useRegisterUnsavedForm] =
  createRequiredContext<RegisterUnsavedForm>('UnsavedFormContext');
