import {z} from 'zod';
import {isValidEmailAddress, normalizeEmailAddress} from '../contacts/emailAddress';
import {buildTextSchema} from '../model';

export const SIGN_IN_APP_URL = 'pitchfolio://sign-in';
export const SIGN_IN_CODE_LENGTH = 8;
export const SIGN_IN_LINK_LIFETIME_MINUTES = 15;
export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 200;

const accountEmailSchema = z
  .string()
  .overwrite(normalizeEmailAddress)
  .min(1, 'Enter your email address.')
  .refine(isValidEmailAddress, 'Enter an address like you@company.com.');

const newPasswordSchema = buildTextSchema(MAX_PASSWORD_LENGTH).min(
  MIN_PASSWORD_LENGTH,
  `Use at least ${MIN_PASSWORD_LENGTH} characters.`,
);

const codeSchema = z
  .string()
  .overwrite(text => text.replace(/[\s-]/g, ''))
  .regex(
    new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`),
    `Enter the ${SIGN_IN_CODE_LENGTH}-digit code from the email.`,
  );

export const accountEmailFormSchema = z.object({email: accountEmailSchema});

export const newPasswordFormSchema = z.object({password: newPasswordSchema});

export const signInFormSchema = accountEmailFormSchema
  .extend({method: z.enum(['password', 'link']), password: z.string()})
  .refine(({method, password}) => method === 'link' || password !== '', {
    path: ['password'],
    message: 'Enter your password.',
  });

export const signUpFormSchema = accountEmailFormSchema.extend(newPasswordFormSchema.shape);

export const signInCodeSchema = accountEmailFormSchema.extend({code: codeSchema});

const signInTokenSchema = accountEmailFormSchema.extend({token: z.string().regex(/^[\w-]{1,64}$/)});

/** Proof that the caller can read the mail sent to `email`. */
export const emailCredentialSchema = z.union([signInTokenSchema, signInCodeSchema]);

export const signInLinkRequestSchema = accountEmailFormSchema.extend({
  /** Selects the email's wording and the screen that its link opens. */
  purpose: z.enum(['signIn', 'confirmEmail', 'resetPassword']),
});

const signInLinkSchema = signInLinkRequestSchema.extend(signInTokenSchema.shape);

export const resetPasswordRequestSchema = newPasswordFormSchema.extend({
  credential: emailCredentialSchema,
});

export type PasswordCredential = z.infer<typeof signUpFormSchema>;
export type SignInLink = z.infer<typeof signInLinkSchema>;
export type EmailCredential = z.infer<typeof emailCredentialSchema>;
export type SignInLinkRequest = z.infer<typeof signInLinkRequestSchema>;
export type ResetPasswordRequest = z.infer<typeof resetPasswordRequestSchema>;

export interface MintTokenResponse {
  customToken: string;
  isPasswordRemoved: boolean;
}

/** Returns the credential in `url`, or null when `url` is not a sign-in link of this app. */
export function parseSignInLink(url: string): SignInLink | null {
  const prefix = `${SIGN_IN_APP_URL}?`;
  if (!url.startsWith(prefix)) {
    return null;
  }
  const parameters = new URLSearchParams(url.slice(prefix.length));
  return signInLinkSchema.safeParse(Object.fromEntries(parameters)).data ?? null;
}
