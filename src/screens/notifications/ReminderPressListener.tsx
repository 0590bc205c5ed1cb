import {useEffect} from 'react';
import {useOpenReminder} from '../../hooks/reminders/useInbox';
import {useAdapters} from '../../hooks/useEnvironment';

/** Opens the contact of a tapped notification, including the tap that started the app. */
export function ReminderPressListener(): null {
  const {notifications} = useAdapters();
  const openReminder = useOpenReminder();
  useEffect(() => notifications.subscribeToPresses(openReminder), [notifications, openReminder]);
  return null;
}
