import type {Playbook, PlaybookItem} from '@pitchfolio/domain';
import {commonStrings} from '../../constants/strings/common';
import {itemStrings, playbookStrings} from '../../constants/strings/playbooks';
import {duplicatePlaybookItem} from '../../services/playbooks/addPlaybookItem';
import {deletePlaybookItem} from '../../services/playbooks/deletePlaybookItem';
import {movePlaybookItem, reorderPlaybookItem} from '../../services/playbooks/movePlaybookItem';
import {requestConfirmation} from '../../store/confirmations';
import {showToast} from '../../store/toasts';
import {useServiceMutation} from '../useServiceMutation';

interface ItemCommands {
  duplicateItem(item: PlaybookItem): void;
  reorderItem(item: PlaybookItem, offset: number): void;
  moveItem(item: PlaybookItem, destination: Playbook): void;
  /** Asks for confirmation first. */
  deleteItem(item: PlaybookItem, onDeleted?: () => void): Promise<void>;
}

export function useItemCommands(): ItemCommands {
  const duplication = useServiceMutation(duplicatePlaybookItem);
  const deletion = useServiceMutation(deletePlaybookItem);
  const reordering = useServiceMutation((context, input: {itemId: string; offset: number}) =>
    reorderPlaybookItem(context, input.itemId, input.offset),
  );
  // The calling sheet closes first, so an onSuccess passed to `mutate` would not run.
  const moving = useServiceMutation(
    async (context, input: {itemId: string; destination: Playbook}) => {
      await movePlaybookItem(context, input.itemId, input.destination.id);
      showToast({tone: 'success', message: itemStrings.formatMoved(input.destination.name)});
    },
  );

  return {
    duplicateItem: item => duplication.mutate(item.id),
    reorderItem: (item, offset) => reordering.mutate({itemId: item.id, offset}),
    moveItem: (item, destination) => moving.mutate({itemId: item.id, destination}),
    async deleteItem(item, onDeleted) {
      const isConfirmed = await requestConfirmation({
        title: playbookStrings.formatDeleteTitle(item.title),
        message: itemStrings.deleteMessage,
        confirmLabel: commonStrings.delete,
        isDestructive: true,
      });
      if (isConfirmed) {
        deletion.mutate(item.id, {onSuccess: onDeleted});
      }
    },
  };
}
