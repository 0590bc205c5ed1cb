import type {ReactElement} from 'react';
import {Button, EmptyState, Screen, SelectorStrip, TopBar} from '../../components';
import {PagedList} from '../../components/PagedList';
import {reminderStrings} from '../../constants/strings/reminders';
import {useInbox, useMarkAllRemindersRead, useOpenReminder} from '../../hooks/reminders/useInbox';
import {
  MAX_EXACT_UNREAD_COUNT,
  useUnreadReminderCount,
} from '../../hooks/reminders/useUnreadReminderCount';
import type {StackScreenProps} from '../../navigation/types';
import {formatCappedCount} from '../../utils/formatCappedCount';
import {InboxRow} from './InboxRow';
import {NotificationPermissionBanner} from './NotificationPermissionBanner';

export function NotificationsScreen({navigation}: StackScreenProps<'Notifications'>): ReactElement {
  const inbox = useInbox();
  const unreadCount = useUnreadReminderCount();
  const markAllRead = useMarkAllRemindersRead();
  const openReminder = useOpenReminder();

  return (
    <Screen
      topBar={<TopBar title={reminderStrings.inboxTitle} />}
      strips={
        unreadCount > 0 && (
          <SelectorStrip
            icon="bell-ring-outline"
            label={reminderStrings.formatUnreadCount(
              formatCappedCount(unreadCount, MAX_EXACT_UNREAD_COUNT),
            )}
            trailing={
              <Button variant="text" label={reminderStrings.markAllRead} onPress={markAllRead} />
            }
          />
        )
      }
      isScrollable={false}>
      <PagedList
        query={inbox}
        header={<NotificationPermissionBanner />}
        getKey={item => item.id}
        renderItem={item => <InboxRow item={item} onPress={() => openReminder(item)} />}
        empty={
          <EmptyState
            icon="bell-outline"
            title={reminderStrings.emptyTitle}
            message={reminderStrings.emptyMessage}
            action={{
              label: reminderStrings.viewFollowUps,
              onPress: () => navigation.navigate('TaskList', {listName: 'followUps'}),
            }}
          />
        }
      />
    </Screen>
  );
}
