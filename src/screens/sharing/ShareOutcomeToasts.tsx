import {getDisplayStatus} from '@pitchfolio/domain';
import {useNavigation} from '@react-navigation/native';
import {useCallback} from 'react';
import {shareStatusStrings} from '../../constants/strings/shareStatus';
import {type ShareRecord, useShareOutcomes} from '../../hooks/sharing/useShareRecords';
import {showToast} from '../../store/toasts';

/** Announces each email that is sent or fails, on whichever screen is open. */
export function ShareOutcomeToasts(): null {
  const navigation = useNavigation();

  useShareOutcomes(
    useCallback(
      ({share, recipientName}: ShareRecord) => {
        const message = shareStatusStrings.notices[getDisplayStatus(share)]?.(recipientName);
        if (!message) {
          return;
        }
        const openShare = (): void => navigation.navigate('ShareDetail', {shareId: share.id});
        showToast(
          share.status === 'sent'
            ? {tone: 'success', message}
            : {
                tone: 'error',
                message,
                action: {label: shareStatusStrings.view, onPress: openShare},
              },
        );
      },
      [navigation],
    ),
  );
  return null;
}
