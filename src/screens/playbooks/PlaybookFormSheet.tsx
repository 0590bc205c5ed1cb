import {audienceSchema, type Playbook} from '@pitchfolio/domain';
import type {ReactElement} from 'react';
import {Button, Sheet} from '../../components';
import {commonStrings} from '../../constants/strings/common';
import {playbookStrings} from '../../constants/strings/playbooks';
import {type PlaybookFormTarget, usePlaybookForm} from '../../hooks/playbooks/usePlaybookForm';
import {PlaybookFields} from './PlaybookFields';

const COMPANY_AUDIENCES = audienceSchema.exclude(['personal']).options;

const LABELS_BY_MODE = {
  create: {title: playbookStrings.newPlaybook, submit: playbookStrings.create},
  edit: {title: playbookStrings.editDetails, submit: commonStrings.save},
  publishCopy: {title: playbookStrings.publishCopy, submit: playbookStrings.publish},
};

interface PlaybookFormSheetProps {
  target: PlaybookFormTarget;
  /** Called after `onClose`. */
  onSaved?(playbook: Playbook): void;
  onClose(): void;
}

/** Visible for as long as it is mounted. */
export function PlaybookFormSheet({
  target,
  onSaved,
  onClose,
}: PlaybookFormSheetProps): ReactElement {
  const labels = LABELS_BY_MODE[target.mode];
  const isPublishing = target.mode === 'publishCopy';
  const form = usePlaybookForm(target, playbook => {
    onClose();
    onSaved?.(playbook);
  });

  return (
    <Sheet
      isVisible
      title={labels.title}
      subtitle={isPublishing ? playbookStrings.publishCopyDescription : undefined}
      isDirty={form.isDirty}
      footer={<Button label={labels.submit} isBusy={form.isSaving} onPress={form.submitForm} />}
      onClose={onClose}>
      <PlaybookFields
        control={form.control}
        audiences={isPublishing ? COMPANY_AUDIENCES : undefined}
        isNameFocused={target.mode === 'create'}
      />
    </Sheet>
  );
}
