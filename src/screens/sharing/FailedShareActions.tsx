import type {Share} from '@pitchfolio/domain';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {Button, ButtonRow} from '../../components';
import {shareStatusStrings} from '../../constants/strings/shareStatus';
import {confirmBouncedAddress} from '../../hooks/sharing/confirmBouncedAddress';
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

export function FailedShareActions({details, contactId}: FailedShareActionsProps): ReactElement {
  const {share} = details;
  const navigation = useNavigation();
  const retryShare = useRetryShare();
  const dismissFailure = useDismissShareFailure();

  async function handleRetry(): Promise<void> {
    if (await confirmRetry(share)) {
      retryShare.mutate(share.id);
    }
  }

  function openInComposer(): void {
    dismissFailure.mutate(share.id);
    const edits = {subject: share.subject ?? undefined, text: share.finalText};
    navigation.navigate('ShareComposer', {contactId, itemId: share.itemId, edits});
  }

  return (
    <ButtonRow>
      {details.hasItem && (
        <Button variant="tonal" label={shareStatusStrings.editAndResend} onPress={openInComposer} />
      )}
      <Button
        icon="refresh"
        label={shareStatusStrings.retry}
        isBusy={retryShare.isPending}
        onPress={handleRetry}
      />
    </ButtonRow>
  );
}
