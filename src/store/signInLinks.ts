import type {SignInLink} from '@pitchfolio/domain';
import {create} from 'zustand';

interface SignInLinkState {
  /** A link that has opened the app and that no screen has taken yet. */
  pendingLink: SignInLink | null;
  /** The address whose link may sign in without a question, because the user has just chosen it. */
  expectedEmail: string | null;
}

export const useSignInLinkStore = create<SignInLinkState>(() => ({
  pendingLink: null,
  expectedEmail: null,
}));

export function setPendingLink(pendingLink: SignInLink | null): void {
  useSignInLinkStore.setState({pendingLink});
}

export function setExpectedEmail(expectedEmail: string | null): void {
  useSignInLinkStore.setState({expectedEmail});
}
