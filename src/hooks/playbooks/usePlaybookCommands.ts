import type {Playbook} from '@pitchfolio/domain';
import {StackActions, useNavigation} from '@react-navigation/native';
import {commonStrings} from '../../constants/strings/common';
import {playbookStrings} from '../../constants/strings/playbooks';
import {copyPlaybook} from '../../services/playbooks/copyPlaybook';
import {deletePlaybook} from '../../services/playbooks/deletePlaybook';
import {exportPlaybook} from '../../services/playbooks/playbookFiles';
import {requestConfirmation} from '../../store/confirmations';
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
  const duplication = useServiceMutation(context => copyPlaybook(context, playbook.id));
  const exporting = useServiceMutation(exportPlaybook);
  // The deletion unmounts the caller, so an onSuccess passed to `mutate` would not run.
  const deletion = useServiceMutation(async context => {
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
      duplication.mutate(undefined, {
        onSuccess: copy => showCopy(copy, playbookStrings.duplicated),
      }),
    exportPlaybook: () => exporting.mutate(playbook.id),
    async deletePlaybook() {
      const isConfirmed = await requestConfirmation({
        title: playbookStrings.formatDeleteTitle(playbook.name),
        message: playbook.companyId
          ? playbookStrings.deletePublishedMessage
          : playbookStrings.deleteMessage,
        confirmLabel: commonStrings.delete,
        isDestructive: true,
      });
      if (isConfirmed) {
        deletion.mutate();
      }
    },
  };
}
