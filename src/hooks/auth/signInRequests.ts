import type {
  EmailCredential,
  PasswordCredential,
  ResetPasswordRequest,
  SignInLinkRequest,
} from '@pitchfolio/domain';
import {
  confirmEmail,
  requestSignInLink,
  resetPassword,
  signInWithEmailCredential,
  signInWithPassword,
} from '../../api/auth';
import {authStrings} from '../../constants/strings/auth';
import {commonStrings} from '../../constants/strings/common';
import {signUp} from '../../services/auth/signUp';
import {showToast} from '../../store/toasts';
import {type AuthRequest, useAuthRequest} from './useAuthRequest';

export function usePasswordSignIn(): AuthRequest<PasswordCredential> {
  return useAuthRequest(signInWithPassword);
}

export function useSignUp(): AuthRequest<PasswordCredential> {
  return useAuthRequest(signUp, ({isConfirmationSent}) => {
    if (!isConfirmationSent) {
      showToast({tone: 'error', message: authStrings.confirmationNotSent});
    }
  });
}

export function useSignInLinkRequest(): AuthRequest<SignInLinkRequest> {
  return useAuthRequest(requestSignInLink);
}

export function useEmailSignIn(successMessage?: string): AuthRequest<EmailCredential> {
  return useAuthRequest(signInWithEmailCredential, ({isPasswordRemoved}) => {
    if (isPasswordRemoved) {
      // A toast with an action stays for longer, and the action closes it.
      const action = {label: commonStrings.dismiss, onPress: () => {}};
      showToast({tone: 'info', message: authStrings.passwordRemoved, action});
    } else if (successMessage) {
      showToast({tone: 'success', message: successMessage});
    }
  });
}

export function usePasswordReset(): AuthRequest<ResetPasswordRequest> {
  return useAuthRequest(resetPassword);
}

export function useEmailConfirmation(): AuthRequest<EmailCredential> {
  return useAuthRequest(confirmEmail, () =>
    showToast({tone: 'success', message: authStrings.confirmed}),
  );
}
