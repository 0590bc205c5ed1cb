import {type DraftMessage, shareMessageSchema} from '@pitchfolio/domain';
import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {shareStatusStrings} from '../../constants/strings/shareStatus';
import {composerStrings} from '../../constants/strings/sharing';
import {requestConfirmation} from '../../store/confirmations';
import {showToast} from '../../store/toasts';
import {createId} from '../../utils/ids';
import {confirmBouncedAddress} from './confirmBouncedAddress';
import {describeUnfilledFields} from './describeUnfilledFields';
import {getShortName} from './getShortName';
import type {ComposerData} from './useComposerData';
import {useQueueWaitReason} from './useQueueWaitReason';
import type {DraftControl} from './useShareDraft';
import {type ShareRequest, useSetIsCopyRequested, useShareMessage} from './useShareMutations';

type FormSheet = 'address' | 'addAddress' | 'addLink' | null;

export type SendErrors = Partial<Record<'address' | 'subject' | 'finalText', string>>;

export interface SendForm {
  /** Empty until the user first presses Send. */
  errors: SendErrors;
  /** Send opens the sheet that supplies a missing address or link. */
  openSheet: FormSheet;
  isCopyRequested: boolean;
  isFollowUpRequested: boolean;
  setOpenSheet(sheet: FormSheet): void;
  setIsCopyRequested(isRequested: boolean): void;
  setIsFollowUpRequested(isRequested: boolean): void;
  submitForm(): Promise<void>;
}

function validateDraft({message, channel, address}: DraftControl): SendErrors {
  const {error} = shareMessageSchema.safeParse({
    subject: channel === 'email' ? message?.subject : null,
    finalText: message?.finalText,
  });
  return {
    ...Object.fromEntries(error?.issues.map(issue => [issue.path[0], issue.message]) ?? []),
    ...(!address && {address: composerStrings.addressRequired[channel]}),
  };
}

async function confirmUnfilledFields(message: DraftMessage): Promise<boolean> {
  const warning = describeUnfilledFields(message);
  return (
    warning === '' ||
    requestConfirmation({
      title: composerStrings.blankFieldsTitle,
      message: warning,
      confirmLabel: composerStrings.sendAnyway,
      cancelLabel: composerStrings.keepEditing,
    })
  );
}

/** The composer's send options, and the checks and questions between Send and the share. */
export function useSendForm(data: ComposerData, draft: DraftControl): SendForm {
  const navigation = useNavigation();
  const waitReason = useQueueWaitReason();
  const shareMessage = useShareMessage();
  const rememberCopyChoice = useSetIsCopyRequested();
  const [shareId] = useState(createId);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [openSheet, setOpenSheet] = useState<FormSheet>(null);
  const [isCopyRequested, setIsCopyRequested] = useState(data.isCopyRequested);
  const [chosenFollowUp, setChosenFollowUp] = useState<ShareRequest['followUp']>(null);

  const errors = validateDraft(draft);
  // The switch turns off when another phone sets a follow-up that the user has not seen.
  const replacedId = data.scheduledFollowUp?.id ?? null;
  const followUp = chosenFollowUp?.replacedId === replacedId ? chosenFollowUp : null;

  function describeResult(): string {
    if (draft.channel === 'sms') {
      return shareStatusStrings.labels.handedOff;
    }
    return waitReason
      ? shareStatusStrings.formatQueued(waitReason)
      : composerStrings.formatSending(getShortName(data.contact));
  }

  function closeComposer(): void {
    draft.stopSaving();
    showToast({tone: 'info', message: describeResult()});
    navigation.goBack();
  }

  async function submitForm(): Promise<void> {
    const {contactId, message, channel, address} = draft;
    setIsSubmitted(true);
    if (!message || !address || message.isLinkMissing) {
      setOpenSheet(address ? 'addLink' : 'address');
      return;
    }
    const [firstError] = Object.values(errors);
    if (firstError) {
      // The field can be scrolled out of view.
      showToast({tone: 'error', message: firstError});
      return;
    }

    const isBounced = data.addresses.emails.some(
      email => email.address === address && email.bounced,
    );
    const isAddressConfirmed = !isBounced || (await confirmBouncedAddress(address));
    if (isAddressConfirmed && (await confirmUnfilledFields(message))) {
      const {item, subject, finalText} = message;
      const request = {
        shareId,
        contactId,
        channel,
        address,
        item,
        subject,
        finalText,
        isCopyRequested,
        followUp,
      };
      await new Promise(resolve =>
        shareMessage.mutate(request, {onSuccess: closeComposer, onSettled: resolve}),
      );
    }
  }

  return {
    errors: isSubmitted ? errors : {},
    openSheet,
    isCopyRequested,
    isFollowUpRequested: followUp !== null,
    setOpenSheet,
    setIsCopyRequested(isRequested) {
      setIsCopyRequested(isRequested);
      rememberCopyChoice.mutate(isRequested);
    },
    setIsFollowUpRequested: isRequested => setChosenFollowUp(isRequested ? {replacedId} : null),
    submitForm,
  };
}
