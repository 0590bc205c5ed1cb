import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {Button} from '../../components';
import {shareStatusStrings} from '../../constants/strings/shareStatus';
import {useCancelShare} from '../../hooks/sharing/useShareMutations';
import type {ShareDetails} from '../../hooks/sharing/useShareRecords';
import {requestConfirmation} from '../../store/confirmations';
import {showToast} from '../../store/toasts';

export function CancelShareButton({details}: {details: ShareDetails}): ReactElement {
  const navigation = useNavigation();
  const cancelShare = useCancelShare(({mayHaveBeenSent}) => {
    const {cancelled, cancelledUnresolved} = shareStatusStrings;
    showToast({tone: 'info', message: mayHaveBeenSent ? cancelledUnresolved : cancelled});
    navigation.goBack();
  });

  async function confirmCancellation(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      ...shareStatusStrings.cancelConfirmation,
      ...(details.hasUnresolvedAttempt && {message: shareStatusStrings.cancelUnresolvedMessage}),
      isDestructive: true,
    });
    if (isConfirmed) {
      cancelShare.mutate(details.share.id);
    }
  }

  return (
    <Button
      variant="danger"
      label={shareStatusStrings.cancel}
      isBusy={cancelShare.isPending}
      onPress={confirmCancellation}
    />
  );
}
