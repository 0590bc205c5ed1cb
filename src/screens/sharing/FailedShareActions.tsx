import type {Share} from '@pitchfolio/domain';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {Button, ButtonRow} from '../../components';
import {shareStatusStrings} from '../../constants/strings/shareStatus';
import {confirmBouncedAddress} from '../../hooks/sharing/confirmBouncedAddress';
import type {ComposerStart} from '../../hooks/sharing/useShareDraft';
import {useDismissShareFailure, useRetryShare} from '../../hooks/sharing/useShareMutations';
import type {ShareDetails} from '../../hooks/sharing/useShareRecords';
import {requestConfirmation} from '../../store/confirmations';

interface FailedShareActionsProps {
  details: ShareDetails;
  contactId: string;
}

async function confirmRetry(share: Share): Promise<boolean> {
  switch (share.failureReason) {
    case 'unknownOutcome':
      return requestConfirmation(shareStatusStrings.resendConfirmation);
    case 'addressFailure':
      return confirmBouncedAddress(share.address);
    default:
      return true;
  }
}

/** Keeps the share's address unless it caused the failure; the composer then picks the best one. */
function buildComposerStart(share: Share): ComposerStart {
  return {
    itemId: share.itemId,
    edits: {subject: share.subject ?? undefined, text: share.finalText},
    emailAddress: share.failureReason === 'addressFailure' ? undefined : share.address,
  };
}

export function FailedShareActions({details, contactId}: FailedShareActionsProps): ReactElement {
  const {share} = details;
  const navigation = useNavigation();
  const retryShare = useRetryShare();
  const dismissFailure = useDismissShareFailure();
  const isEditPreferred = details.hasItem && share.failureReason === 'addressFailure';

  async function handleRetry(): Promise<void> {
    if (await confirmRetry(share)) {
      retryShare.mutate(share.id);
    }
  }

  async function openInComposer(): Promise<void> {
    // The composer asks about a bounced address itself, but does not know of an unconfirmed email.
    if (share.failureReason !== 'unknownOutcome' || (await confirmRetry(share))) {
      dismissFailure.mutate(share.id);
      navigation.navigate('ShareComposer', {contactId, ...buildComposerStart(share)});
    }
  }

  return (
    <ButtonRow>
      {details.hasItem && (
        <Button
          variant={isEditPreferred ? 'primary' : 'tonal'}
          label={shareStatusStrings.editAndResend}
          onPress={openInComposer}
        />
      )}
      <Button
        variant={isEditPreferred ? 'tonal' : 'primary'}
        icon="refresh"
        label={shareStatusStrings.retry}
        isBusy={retryShare.isPending}
        onPress={handleRetry}
      />
    </ButtonRow>
  );
}
