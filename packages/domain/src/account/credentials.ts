import { boolean, object, string, type InferType } from 'yup';

import { countCodePoints } from '../text';

const MIN_PASSWORD_LENGTH = 8;
export const RESET_CODE_LENGTH = 8;
export const RESET_CODE_LIFETIME_MIN = 30;

export function normalizeEmail(email: string): string {
  return email.trim().toLowerCase();
}

export function normalizeResetCode(code: string): string {
  return code.replace(/[\s-]/g, '');
}

const normalizedEmailSchema = string().required().email();

const emailField = string()
  .required()
  .max(254)
  .test({
    name: 'email',
    message: 'email must be an e-mail address',
    skipAbsent: true,
    test: value => normalizedEmailSchema.isValidSync(normalizeEmail(value)),
  });

const passwordField = string().required().max(256);

const newPasswordField = passwordField.test({
  name: 'passwordLength',
  message: `\${path} must have at least ${MIN_PASSWORD_LENGTH} characters`,
  skipAbsent: true,
  test: value => countCodePoints(value) >= MIN_PASSWORD_LENGTH,
});

export const loginSchema = object({ email: emailField, password: passwordField });
export type LoginRequest = InferType<typeof loginSchema>;

export const registrationSchema = object({
  email: emailField,
  password: newPasswordField,
  consent: boolean()
    .required()
    .test('consent', 'consent to store health data must be true', value => value),
});
export type RegistrationRequest = InferType<typeof registrationSchema>;

export const resetRequestSchema = object({ email: emailField });
export type ResetRequest = InferType<typeof resetRequestSchema>;

export const resetConfirmationSchema = object({
  email: emailField,
  code: string()
    .required()
    .max(40)
    .test({
      name: 'resetCode',
      message: `code must have ${RESET_CODE_LENGTH} digits`,
      skipAbsent: true,
      test: value => normalizeResetCode(value).length === RESET_CODE_LENGTH,
    }),
  password: newPasswordField,
});
export type ResetConfirmation = InferType<typeof resetConfirmationSchema>;

export const passwordChangeSchema = object({ currentPassword: passwordField, newPassword: newPasswordField });
export type PasswordChange = InferType<typeof passwordChangeSchema>;

export const deletionRequestSchema = object({ password: passwordField });
export type DeletionRequest = InferType<typeof deletionRequestSchema>;

export const deletionStatusRequestSchema = object({ userId: string().required().uuid() });

export const deletionStatusSchema = object({ isDeleted: boolean().required() });
export type DeletionStatus = InferType<typeof deletionStatusSchema>;

export const refreshRequestSchema = object({ refreshToken: string().required().max(200) });

export const tokenPairSchema = object({
  accessToken: string().required(),
  refreshToken: string().required(),
  userId: string().required(),
});
export type TokenPair = InferType<typeof tokenPairSchema>;
