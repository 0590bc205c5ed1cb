import type {Playbook} from '@pitchfolio/domain';
import {StackActions, useNavigation} from '@react-navigation/native';
import {playbookStrings} from '../../constants/strings/playbooks';
import {copyPlaybook} from '../../services/playbooks/copyPlaybook';
import {deletePlaybook} from '../../services/playbooks/deletePlaybook';
import {exportPlaybook} from '../../services/playbooks/playbookFiles';
import {confirmDeletion} from '../../store/confirmations';
import {showToast} from '../../store/toasts';
import {useServiceMutation} from '../useServiceMutation';

interface PlaybookCommands {
  duplicatePlaybook(): void;
  exportPlaybook(): void;
  /** Asks for confirmation first, and leaves the screen afterwards. */
  deletePlaybook(): Promise<void>;
  /** Replaces the current screen with `copy`, and shows `message`. */
  showCopy(copy: Playbook, message: string): void;
}

export function usePlaybookCommands(playbook: Playbook): PlaybookCommands {
  const navigation = useNavigation();
  const duplicateMutation = useServiceMutation(context => copyPlaybook(context, playbook.id));
  const exportMutation = useServiceMutation(exportPlaybook);
  // The deletion unmounts the caller, so an onSuccess passed to `mutate` would not run.
  const deleteMutation = useServiceMutation(async context => {
    await deletePlaybook(context, playbook.id);
    navigation.goBack();
  });

  function showCopy(copy: Playbook, message: string): void {
    navigation.dispatch(StackActions.replace('PlaybookDetail', {playbookId: copy.id}));
    showToast({tone: 'success', message});
  }

  return {
    showCopy,
    duplicatePlaybook: () =>
      duplicateMutation.mutate(undefined, {
        onSuccess: copy => showCopy(copy, playbookStrings.duplicated),
      }),
    exportPlaybook: () => exportMutation.mutate(playbook.id),
    async deletePlaybook() {
      const message = playbook.companyId
        ? playbookStrings.deletePublishedMessage
        : playbookStrings.deleteMessage;
      if (await confirmDeletion(playbookStrings.formatDeleteTitle(playbook.name), message)) {
        deleteMutation.mutate();
      }
    },
  };
}
