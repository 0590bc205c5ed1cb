import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useEffect, useState} from 'react';
import {Button, Row, Sheet} from '../../components';
import {HISTORY_TYPES} from '../../constants/historyTypes';
import {callLogStrings, noteStrings} from '../../constants/strings/notes';
import {followUpStrings} from '../../constants/strings/tasks';
import {useScheduledFollowUp} from '../../hooks/tasks/useTasks';
import {useCurrentMinute} from '../../hooks/useCurrentMinute';
import {useAdapters} from '../../hooks/useEnvironment';
import {clearLastCall, type LastCall, useLastCallStore} from '../../store/lastCall';
import {formatDateTime} from '../../utils/formatTime';
import {FollowUpSheet} from './FollowUpSheet';

/** Opening the app later than this is not a return from the call. */
const MAX_CALL_AGE_MS = 4 * 60 * 60 * 1000;

/** Offers a note and a follow-up when the user returns from a call that was started in the app. */
export function AfterCallPrompt(): ReactElement | null {
  const {clock, foreground} = useAdapters();
  const [endedCall, setEndedCall] = useState<LastCall | null>(null);

  useEffect(() => {
    const unsubscribe = foreground.subscribe(isInForeground => {
      const {lastCall} = useLastCallStore.getState();
      if (isInForeground && lastCall) {
        clearLastCall();
        setEndedCall(clock.getTime() - lastCall.startedAt <= MAX_CALL_AGE_MS ? lastCall : null);
      }
    });
    return () => {
      unsubscribe();
      // The next account must not see this one's call.
      clearLastCall();
    };
  }, [clock, foreground]);

  return endedCall && <AfterCallSheet call={endedCall} onClose={() => setEndedCall(null)} />;
}

function AfterCallSheet({call, onClose}: {call: LastCall; onClose(): void}): ReactElement {
  const {contactId, contactName} = call;
  const navigation = useNavigation();
  const followUp = useScheduledFollowUp(contactId);
  const now = useCurrentMinute();
  const [isFollowUpSheetVisible, setIsFollowUpSheetVisible] = useState(false);

  function openNoteEditor(): void {
    onClose();
    navigation.navigate('NoteEditor', {contactId});
  }

  if (isFollowUpSheetVisible) {
    return <FollowUpSheet contactId={contactId} onClose={() => setIsFollowUpSheetVisible(false)} />;
  }
  return (
    <Sheet
      isVisible
      title={callLogStrings.afterCallTitle}
      subtitle={contactName}
      isPadded={false}
      onClose={onClose}
      footer={<Button variant="tonal" label={callLogStrings.afterCallDismiss} onPress={onClose} />}>
      <Row
        icon={HISTORY_TYPES.note.icon}
        title={noteStrings.add}
        subtitle={callLogStrings.afterCallNoteDescription}
        numberOfLines={2}
        hasChevron
        onPress={openNoteEditor}
      />
      <Row
        icon={HISTORY_TYPES.followup.icon}
        title={followUp ? followUpStrings.reset : followUpStrings.add}
        subtitle={
          followUp
            ? followUpStrings.formatScheduled(formatDateTime(followUp.dueAt, now))
            : callLogStrings.afterCallFollowUpDescription
        }
        numberOfLines={2}
        hasChevron
        hasDivider={false}
        onPress={() => setIsFollowUpSheetVisible(true)}
      />
    </Sheet>
  );
}
