/** `noScreenLock`: the phone has no passcode, and therefore no biometrics. */
export type AuthenticationResult = 'authenticated' | 'cancelled' | 'failed' | 'noScreenLock';

/** Shows the system's prompt for biometrics or the phone's passcode. Never rejects. */
export type AuthenticateOwner = (promptMessage: string) => Promise<AuthenticationResult>;
