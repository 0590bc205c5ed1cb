import {historyStrings} from '../../constants/strings/history';
import {deleteHistoryItems} from '../../services/history/deleteHistoryItems';
import {confirmDeletion} from '../../store/confirmations';
import {showToast} from '../../store/toasts';
import {useServiceMutation} from '../useServiceMutation';

/** Returns a function that asks for confirmation, deletes the items and then calls `onDeleted`. */
export function useHistoryDeletion(onDeleted: () => void): (itemIds: string[]) => Promise<void> {
  const deletion = useServiceMutation(deleteHistoryItems);

  return async itemIds => {
    const isConfirmed = await confirmDeletion(
      historyStrings.formatDeleteTitle(itemIds.length),
      historyStrings.deleteMessage,
    );
    if (isConfirmed) {
      deletion.mutate(itemIds, {
        onSuccess() {
          showToast({tone: 'success', message: historyStrings.formatDeleted(itemIds.length)});
          onDeleted();
        },
      });
    }
  };
}
