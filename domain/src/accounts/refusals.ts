/** Why an account or vCard function refused a request. It is sent as the error's `details.reason`. */
export type AccountRefusalReason =
  | 'rateLimited'
  | 'emailNotSent'
  | 'linkExpired'
  | 'codeExpired'
  | 'wrongCode'
  | 'tooManyGuesses'
  | 'accountNotFound'
  | 'recentSignInRequired'
  | 'senderUnconfirmed'
  | 'profileIncomplete'
  | 'vcardRunTooSoon';
