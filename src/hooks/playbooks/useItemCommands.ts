import type {Playbook, PlaybookItem} from '@pitchfolio/domain';
import {itemStrings, playbookStrings} from '../../constants/strings/playbooks';
import {duplicatePlaybookItem} from '../../services/playbooks/addPlaybookItem';
import {deletePlaybookItem} from '../../services/playbooks/deletePlaybookItem';
import {movePlaybookItem, reorderPlaybookItem} from '../../services/playbooks/movePlaybookItem';
import {updatePlaybookItem} from '../../services/playbooks/updatePlaybookItem';
import {confirmDeletion} from '../../store/confirmations';
import {showToast} from '../../store/toasts';
import {useServiceMutation} from '../useServiceMutation';

interface ItemCommands {
  setItemLink(item: PlaybookItem, mediaUrl: string): void;
  duplicateItem(item: PlaybookItem): void;
  reorderItem(item: PlaybookItem, offset: number): void;
  moveItem(item: PlaybookItem, destination: Playbook): void;
  /** Asks for confirmation first. */
  deleteItem(item: PlaybookItem, onDeleted?: () => void): Promise<void>;
}

export function useItemCommands(): ItemCommands {
  const linkMutation = useServiceMutation((context, input: {itemId: string; mediaUrl: string}) =>
    updatePlaybookItem(context, input.itemId, {mediaUrl: input.mediaUrl}),
  );
  const duplicateMutation = useServiceMutation(duplicatePlaybookItem);
  const deleteMutation = useServiceMutation(deletePlaybookItem);
  const reorderMutation = useServiceMutation((context, input: {itemId: string; offset: number}) =>
    reorderPlaybookItem(context, input.itemId, input.offset),
  );
  // The calling sheet closes first, so an onSuccess passed to `mutate` would not run.
  const moveMutation = useServiceMutation(
    async (context, input: {itemId: string; destination: Playbook}) => {
      await movePlaybookItem(context, input.itemId, input.destination.id);
      showToast({tone: 'success', message: itemStrings.formatMoved(input.destination.name)});
    },
  );

  return {
    setItemLink: (item, mediaUrl) => linkMutation.mutate({itemId: item.id, mediaUrl}),
    duplicateItem: item => duplicateMutation.mutate(item.id),
    reorderItem: (item, offset) => reorderMutation.mutate({itemId: item.id, offset}),
    moveItem: (item, destination) => moveMutation.mutate({itemId: item.id, destination}),
    async deleteItem(item, onDeleted) {
      const title = playbookStrings.formatDeleteTitle(item.title);
      if (await confirmDeletion(title, itemStrings.deleteMessage)) {
        deleteMutation.mutate(item.id, {onSuccess: onDeleted});
      }
    },
  };
}
