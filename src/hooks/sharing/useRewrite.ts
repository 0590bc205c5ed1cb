import type {RewriteTone} from '@pitchfolio/domain';
import {useLayoutEffect, useRef, useState} from 'react';
import {aiStrings} from '../../constants/strings/sharing';
import {personaliseMessage} from '../../services/sharing/personaliseMessage';
import {requestConfirmation} from '../../store/confirmations';
import {getErrorMessage, useServiceMutation} from '../useServiceMutation';
import type {DraftControl} from './useShareDraft';

type RewriteOutcome =
  | {isApplied: true; previousText: string; rewrittenText: string}
  | {isApplied: false; reason: string};

export interface RewriteControl {
  isPending: boolean;
  outcome: RewriteOutcome | null;
  startRewrite(tone: RewriteTone, isUsingNotes: boolean): void;
  undoRewrite(): Promise<void>;
  dismissOutcome(): void;
}

/** Rewrites `text` in `draft`. A reply that arrives after the caller unmounts is ignored. */
export function useRewrite(draft: DraftControl, text: string): RewriteControl {
  const mutation = useServiceMutation(personaliseMessage, {isErrorInline: true});
  const [outcome, setOutcome] = useState<RewriteOutcome | null>(null);
  const latestTextRef = useRef(text);
  useLayoutEffect(() => {
    latestTextRef.current = text;
  }, [text]);

  function applyRewrite(previousText: string, rewrittenText: string): void {
    if (latestTextRef.current !== previousText) {
      setOutcome({isApplied: false, reason: aiStrings.superseded});
      return;
    }
    draft.editMessage({text: rewrittenText});
    setOutcome({isApplied: true, previousText, rewrittenText});
  }

  return {
    isPending: mutation.isPending,
    outcome,
    startRewrite(tone, isUsingNotes) {
      mutation.mutate(
        {contactId: draft.contactId, channel: draft.channel, text, tone, isUsingNotes},
        {
          onSuccess: rewrittenText => applyRewrite(text, rewrittenText),
          onError: error => setOutcome({isApplied: false, reason: getErrorMessage(error)}),
        },
      );
    },
    async undoRewrite() {
      if (!outcome?.isApplied) {
        return;
      }
      const confirmation = {...aiStrings.undoConfirmation, isDestructive: true};
      if (text === outcome.rewrittenText || (await requestConfirmation(confirmation))) {
        draft.editMessage({text: outcome.previousText});
        setOutcome(null);
      }
    },
    dismissOutcome: () => setOutcome(null),
  };
}
