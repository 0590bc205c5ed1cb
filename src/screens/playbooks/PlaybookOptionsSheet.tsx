import type {Playbook} from '@pitchfolio/domain';
import {type ReactElement, useState} from 'react';
import {ActionSheet, type SheetAction} from '../../components';
import {playbookStrings} from '../../constants/strings/playbooks';
import {usePlaybookCommands} from '../../hooks/playbooks/usePlaybookCommands';
import {useProfile} from '../../hooks/useProfile';
import {PlaybookFormSheet} from './PlaybookFormSheet';

interface PlaybookOptionsSheetProps {
  isVisible: boolean;
  playbook: Playbook;
  onClose(): void;
}

export function PlaybookOptionsSheet({
  isVisible,
  playbook,
  onClose,
}: PlaybookOptionsSheetProps): ReactElement {
  const commands = usePlaybookCommands(playbook);
  const canPublishCopy = useProfile().role === 'admin' && playbook.audience === 'personal';
  const [formMode, setFormMode] = useState<'edit' | 'publishCopy' | null>(null);

  const optionalActions: (SheetAction | false)[] = [
    {
      icon: 'pencil-outline',
      label: playbookStrings.editDetails,
      onPress: () => setFormMode('edit'),
    },
    {icon: 'content-copy', label: playbookStrings.duplicate, onPress: commands.duplicatePlaybook},
    canPublishCopy && {
      icon: 'office-building-outline',
      label: playbookStrings.publishCopy,
      onPress: () => setFormMode('publishCopy'),
    },
    {icon: 'tray-arrow-up', label: playbookStrings.export, onPress: commands.exportPlaybook},
    {
      icon: 'delete-outline',
      label: playbookStrings.delete,
      isDestructive: true,
      onPress: commands.deletePlaybook,
    },
  ];

  function handleSaved(savedPlaybook: Playbook): void {
    if (formMode === 'publishCopy') {
      commands.showCopy(savedPlaybook, playbookStrings.published);
    }
  }

  return (
    <>
      <ActionSheet
        isVisible={isVisible}
        title={playbook.name}
        actions={optionalActions.filter(action => action !== false)}
        onClose={onClose}
      />
      {formMode && (
        <PlaybookFormSheet
          target={{mode: formMode, playbook}}
          onSaved={handleSaved}
          onClose={() => setFormMode(null)}
        />
      )}
    </>
  );
}
