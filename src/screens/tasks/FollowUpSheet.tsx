import type {ReactElement} from 'react';
import {Banner, Button, Sheet} from '../../components';
import {commonStrings} from '../../constants/strings/common';
import {followUpStrings} from '../../constants/strings/tasks';
import {useContactName} from '../../hooks/contacts/useSurvivingContact';
import {useFollowUpForm} from '../../hooks/tasks/useTaskForms';
import {useScheduledFollowUp} from '../../hooks/tasks/useTasks';
import {useCurrentMinute} from '../../hooks/useCurrentMinute';
import {formatDateTime} from '../../utils/formatTime';
import {DueField} from './DueField';
import {FollowUpNoteField} from './FollowUpNoteField';

interface FollowUpSheetProps {
  contactId: string;
  onClose(): void;
}

/** Sets a new follow-up, and says so when that resets an existing one. Visible while mounted. */
export function FollowUpSheet({contactId, onClose}: FollowUpSheetProps): ReactElement {
  const {control, isDirty, isSaving, submitForm} = useFollowUpForm(contactId, onClose);
  const contactName = useContactName(contactId);
  const scheduledFollowUp = useScheduledFollowUp(contactId);
  const now = useCurrentMinute();
  return (
    <Sheet
      isVisible
      title={followUpStrings.newTitle}
      subtitle={contactName}
      isDirty={isDirty}
      onClose={onClose}
      footer={<Button label={commonStrings.save} isBusy={isSaving} onPress={submitForm} />}>
      {scheduledFollowUp && !isSaving && (
        <Banner
          tone="warning"
          message={followUpStrings.formatReplacementWarning(
            formatDateTime(scheduledFollowUp.dueAt, now),
          )}
        />
      )}
      <DueField control={control} name="dueAt" />
      <FollowUpNoteField control={control} />
    </Sheet>
  );
}
