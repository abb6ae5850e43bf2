/** Every error of the API, by `code`. The app translates the code; `message` is for other clients. */
export const API_ERRORS = {
  invalid_request: { status: 400, message: 'The request is invalid' },
  reset_code_invalid: { status: 400, message: 'The reset code is wrong or has expired' },
  code_invalid: { status: 400, message: 'Code not recognised' },
  image_invalid: { status: 400, message: 'imageData must be a complete JPEG image as base64' },
  unauthenticated: { status: 401, message: 'A valid access token is required' },
  wrong_credentials: { status: 401, message: 'Wrong e-mail address or password' },
  session_ended: { status: 401, message: 'The refresh token is no longer valid' },
  account_deleted: { status: 401, message: 'The account no longer exists' },
  licence_required: { status: 403, message: 'An activation code is required' },
  licence_expired: { status: 403, message: 'The licence has expired' },
  wrong_password: { status: 403, message: 'Wrong password' },
  not_found: { status: 404, message: 'Not found' },
  email_taken: { status: 409, message: 'An account with this e-mail address exists' },
  nickname_taken: { status: 409, message: 'The nickname is taken' },
  profile_required: { status: 409, message: 'The profile has not been created' },
  own_message: { status: 409, message: 'Members cannot report or block themselves' },
  unit_locked: { status: 409, message: 'The course unit in contentId is locked' },
  code_used: { status: 409, message: 'Code already used' },
  wallet_full: { status: 409, message: 'The wallet holds the maximum number of findings' },
  finding_deleted: { status: 410, message: 'The finding has been deleted' },
  code_expired: { status: 410, message: 'Code expired' },
  image_too_large: { status: 413, message: 'Image too large' },
  payload_too_large: { status: 413, message: 'The request body is too large' },
  unsupported_media_type: { status: 415, message: 'Content-Type must be application/json' },
  rate_limited: { status: 429, message: 'Too many attempts. Retry after the time in Retry-After' },
  internal_error: { status: 500, message: 'Internal server error' },
  server_busy: { status: 503, message: 'The request was not processed. Retry after the time in Retry-After' },
} as const;

export type ApiErrorCode = keyof typeof API_ERRORS;

export interface ApiErrorBody {
  code: ApiErrorCode;
  message: string;
}
