import {
  type AccountRefusalReason,
  MIN_PASSWORD_LENGTH,
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_LINK_LIFETIME_MINUTES,
} from '@pitchfolio/domain';
import {formatCount} from '../../utils/formatText';

export const authStrings = {
  tagline: 'The right pitch, to the right person, on time.',
  email: 'Email address',
  emailPlaceholder: 'you@company.com',
  password: 'Password',
  passwordPlaceholder: 'Your password',
  newPassword: 'New password',
  newPasswordPlaceholder: `At least ${MIN_PASSWORD_LENGTH} characters`,
  showPassword: 'Show password',
  hidePassword: 'Hide password',
  linkMethod: 'Email me a link',
  linkMethodHelp: "We'll email you a link and a code. No password needed.",
  sendLink: 'Send link',
  signIn: 'Sign in',
  forgotPassword: 'Forgot password?',
  newHere: 'New here?',
  openSignUp: 'Create an account',

  signUpTitle: 'Create your account',
  signUpMessage: 'Use the address where you want your contacts to reply.',
  signUp: 'Create account',
  haveAccount: 'Already have an account?',
  confirmationNotSent: "We couldn't email your confirmation code. Tap “Send a new code”.",

  resetTitle: 'Reset your password',
  resetMessage: "We'll email you a code, and then you can choose a new password.",
  sendCode: 'Send code',
  backToSignIn: 'Back to sign in',
  newPasswordTitle: 'Choose a new password',
  newPasswordHelp: 'Your other phones will ask you to sign in again.',
  savePassword: 'Save and sign in',

  checkEmailTitle: 'Check your email',
  formatCodeSent: (email: string): string =>
    `We sent a link and a code to ${email}. They work for ${SIGN_IN_LINK_LIFETIME_MINUTES} minutes.`,
  code: 'Code',
  codePlaceholder: `${SIGN_IN_CODE_LENGTH}-digit code`,
  resendCode: 'Send a new code',
  codeResent: 'New code sent. Use the latest email.',
  linkTitle: 'Sign in with your link',
  formatLinkMessage: (email: string): string => `This link is for ${email}.`,
  passwordRemovalWarning:
    "Signing in with this link removes the account's password. To keep it, sign in with your password first, then open the link again.",
  passwordRemoved:
    "Your address wasn't confirmed yet, so we removed the earlier password. Use “Forgot password?” to set a new one.",

  confirmTitle: 'Confirm your email address',
  formatConfirmMessage: (email: string): string =>
    `Enter the code we sent to ${email}. Until then, your emails stay queued.`,
  confirm: 'Confirm',
  confirmed: 'Email address confirmed',

  sessionExpiredTitle: 'Your session has ended',
  sessionExpiredMessage:
    'Your work is safe on this phone. Sign in again to sync it and send email.',
  signInAgain: 'Sign in again',
  signedInAgain: "You're signed in again",
  checkingLink: 'Checking your link',
  linkFailedTitle: "That link didn't work",
  otherAccountTitle: 'This link is for another account',
  formatOtherAccountMessage: (linkEmail: string, accountEmail: string): string =>
    `The link is for ${linkEmail}, and you're signed in as ${accountEmail}.`,
  staySignedIn: 'Stay signed in',
  switchAccount: 'Sign out and switch',

  signOut: 'Sign out',
  signOutTitle: 'Sign out?',
  signOutMessage:
    'Your contacts and playbooks stay in your account. They are removed from this phone, along with any drafts.',
  unsyncedTitle: 'Sign out with unsent work?',
  formatUnsyncedMessage: (changeCount: number): string =>
    `This phone has ${formatCount(changeCount, 'change')} not synced to your account yet. Signing out deletes unsynced work for good.`,
  formatQueuedMessage: (emailCount: number): string =>
    `${formatCount(emailCount, 'queued email')} won't be sent from this phone.`,
};

const WRONG_CREDENTIALS = 'That email address or password is wrong.';

export const NO_CONNECTION_MESSAGE = 'No connection. Check your network and try again.';

/** Keyed by Firebase error code. */
export const accountErrorMessages: Record<string, string | undefined> = {
  'auth/email-already-in-use': 'This address already has an account. Sign in instead.',
  'auth/invalid-credential': WRONG_CREDENTIALS,
  'auth/invalid-email': 'Enter an address like you@company.com.',
  'auth/network-request-failed': NO_CONNECTION_MESSAGE,
  'auth/password-does-not-meet-requirements': 'Choose a stronger password.',
  'auth/too-many-requests': 'Too many attempts. Wait a few minutes and try again.',
  'auth/user-disabled': 'This account has been disabled.',
  'auth/user-not-found': WRONG_CREDENTIALS,
  'auth/wrong-password': WRONG_CREDENTIALS,
  'functions/deadline-exceeded': 'The server is taking too long. Try again in a moment.',
  'functions/internal': NO_CONNECTION_MESSAGE,
  'functions/unauthenticated': 'Your session has ended. Sign in again to continue.',
  'functions/unavailable': NO_CONNECTION_MESSAGE,
};

export const accountRefusalMessages: Record<string, string | undefined> = {
  accountNotFound: 'No account uses this address. Check it, or create an account.',
  codeExpired: 'This code has expired or was already used. Send a new code.',
  emailNotSent: "We couldn't send the email. Check the address and try again.",
  lastAdmin: "You're your company's only admin. Make another member an admin first.",
  linkExpired: 'This link has expired or was already used.',
  profileIncomplete: 'Complete your profile before sharing your vCard.',
  rateLimited: "That's too many emails for one hour. Use the latest one, or try again later.",
  recentSignInRequired: 'Sign in again to continue.',
  senderUnconfirmed: 'Confirm your email address before sharing your vCard.',
  tooManyGuesses: 'Too many wrong codes. Open the link in the email, or send a new code.',
  vcardRunTooSoon: 'You can share your vCard once every 24 hours.',
  wrongCode: "That code isn't right. Check the latest email.",
} satisfies Record<AccountRefusalReason | 'lastAdmin', string>;
