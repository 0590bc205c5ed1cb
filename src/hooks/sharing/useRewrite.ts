import type {RewriteTone} from '@pitchfolio/domain';
import {useLayoutEffect, useRef, useState} from 'react';
import {aiStrings} from '../../constants/strings/sharing';
import {personaliseMessage} from '../../services/sharing/personaliseMessage';
import {requestConfirmation} from '../../store/confirmations';
import {getErrorMessage, useServiceMutation} from '../useServiceMutation';
import type {DraftControl} from './useShareDraft';

interface AppliedRewrite {
  previousText: string;
  rewrittenText: string;
}

export interface RewriteControl {
  isPending: boolean;
  /** Stays true when a later rewrite fails. */
  canUndo: boolean;
  failureMessage: string | null;
  startRewrite(tone: RewriteTone, isUsingNotes: boolean): void;
  undoRewrite(): Promise<void>;
  dismissFailure(): void;
}

/** Rewrites `text` in `draft`. A reply that arrives after the caller unmounts is ignored. */
export function useRewrite(draft: DraftControl, text: string): RewriteControl {
  const mutation = useServiceMutation(personaliseMessage, {isErrorInline: true});
  const [appliedRewrite, setAppliedRewrite] = useState<AppliedRewrite | null>(null);
  const [failureMessage, setFailureMessage] = useState<string | null>(null);
  const latestTextRef = useRef(text);
  useLayoutEffect(() => {
    latestTextRef.current = text;
  }, [text]);

  function applyRewrite(previousText: string, rewrittenText: string): void {
    if (latestTextRef.current !== previousText) {
      setFailureMessage(aiStrings.superseded);
      return;
    }
    draft.editMessage({text: rewrittenText});
    setAppliedRewrite({previousText, rewrittenText});
  }

  return {
    isPending: mutation.isPending,
    canUndo: appliedRewrite !== null,
    failureMessage,
    startRewrite(tone, isUsingNotes) {
      setFailureMessage(null);
      mutation.mutate(
        {contactId: draft.contactId, channel: draft.channel, text, tone, isUsingNotes},
        {
          onSuccess: rewrittenText => applyRewrite(text, rewrittenText),
          onError: error => setFailureMessage(getErrorMessage(error)),
        },
      );
    },
    async undoRewrite() {
      if (!appliedRewrite) {
        return;
      }
      const confirmation = {...aiStrings.undoConfirmation, isDestructive: true};
      if (text === appliedRewrite.rewrittenText || (await requestConfirmation(confirmation))) {
        draft.editMessage({text: appliedRewrite.previousText});
        setAppliedRewrite(null);
        setFailureMessage(null);
      }
    },
    dismissFailure: () => setFailureMessage(null),
  };
}
