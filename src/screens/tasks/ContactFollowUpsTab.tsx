import {type ReactElement, useState} from 'react';
import {followUpStrings} from '../../constants/strings/tasks';
import {useScheduledFollowUp} from '../../hooks/tasks/useTasks';
import {ContactTaskList} from './ContactTaskList';
import {FollowUpSheet} from './FollowUpSheet';
import {TabToolbar} from './TabToolbar';

export function ContactFollowUpsTab({contactId}: {contactId: string}): ReactElement {
  const scheduledFollowUp = useScheduledFollowUp(contactId);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <TabToolbar
        icon={scheduledFollowUp ? 'calendar-refresh-outline' : 'plus'}
        label={scheduledFollowUp ? followUpStrings.reset : followUpStrings.add}
        onPress={() => setIsSheetVisible(true)}
      />
      <ContactTaskList collection="followUps" contactId={contactId} />
      {isSheetVisible && (
        <FollowUpSheet contactId={contactId} onClose={() => setIsSheetVisible(false)} />
      )}
    </>
  );
}
