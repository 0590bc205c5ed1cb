import {create} from 'zustand';
import {commonStrings} from '../constants/strings/common';

export interface ConfirmationRequest {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface ConfirmationState {
  pending: {request: ConfirmationRequest; resolve(isConfirmed: boolean): void} | null;
}

export const useConfirmationStore = create<ConfirmationState>(() => ({pending: null}));

/** Closes the open dialog, if any, and resolves its request with `isConfirmed`. */
export function resolveConfirmation(isConfirmed: boolean): void {
  const {pending} = useConfirmationStore.getState();
  if (pending) {
    useConfirmationStore.setState({pending: null});
    pending.resolve(isConfirmed);
  }
}

/** Opens a dialog and resolves with the user's answer. A newer request cancels an open one. */
export function requestConfirmation(request: ConfirmationRequest): Promise<boolean> {
  resolveConfirmation(false);
  return new Promise(resolve => useConfirmationStore.setState({pending: {request, resolve}}));
}

/** Resolves with true when the user agrees to lose unsaved input. */
export function confirmDiscard(): Promise<boolean> {
  return requestConfirmation({...commonStrings.discardConfirmation, isDestructive: true});
}

/** Resolves with true when the user agrees to a deletion. */
export function confirmDeletion(title: string, message: string): Promise<boolean> {
  return requestConfirmation({
    title,
    message,
    confirmLabel: commonStrings.delete,
    isDestructive: true,
  });
}
