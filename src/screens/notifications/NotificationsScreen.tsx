import {isOpenTask, getTaskCollection} from '@pitchfolio/domain';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  Badge,
  Banner,
  Button,
  EmptyState,
  IconTile,
  Row,
  Screen,
  SelectorStrip,
  Text,
  TopBar,
} from '../../components';
import {PagedList} from '../../components/PagedList';
import {reminderStrings} from '../../constants/strings/reminders';
import {TASK_LISTS} from '../../constants/taskLists';
import {spacing} from '../../constants/theme';
import {
  type InboxItem,
  useInbox,
  useMarkAllRemindersRead,
  useOpenReminder,
} from '../../hooks/reminders/useInbox';
import {useNotificationPermission} from '../../hooks/reminders/useNotificationPermission';
import {
  MAX_EXACT_UNREAD_COUNT,
  useUnreadReminderCount,
} from '../../hooks/reminders/useUnreadReminderCount';
import {useCurrentMinute} from '../../hooks/useCurrentMinute';
import type {StackScreenProps} from '../../navigation/types';
import {formatCappedCount} from '../../utils/formatCappedCount';
import {formatRelativeTime} from '../../utils/formatTime';
import {TaskStateBadge} from '../tasks/TaskStateBadge';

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
        header={<PermissionBanner />}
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

function PermissionBanner(): ReactElement | null {
  const {permission, canArriveLate, changePermission, openExactAlarmSettings} =
    useNotificationPermission();
  if (canArriveLate) {
    return (
      <Banner
        icon="alarm"
        message={reminderStrings.lateWarning}
        action={{label: reminderStrings.allowExactAlarms, onPress: openExactAlarmSettings}}
        style={styles.banner}
      />
    );
  }
  if (permission !== 'denied') {
    return null;
  }
  return (
    <Banner
      tone="warning"
      icon="bell-off-outline"
      message={reminderStrings.inboxPermissionDenied}
      action={{label: reminderStrings.openSettings, onPress: changePermission}}
      style={styles.banner}
    />
  );
}

function InboxRow({item, onPress}: {item: InboxItem; onPress(): void}): ReactElement {
  const {task, isUnread} = item;
  const now = useCurrentMinute();
  return (
    <Row
      title={item.title}
      titleColor={isUnread ? 'text' : 'textSecondary'}
      subtitle={item.body}
      numberOfLines={2}
      leading={
        <IconTile
          icon={TASK_LISTS[getTaskCollection(task)].icon}
          tone={isUnread ? 'info' : 'neutral'}
        />
      }
      trailing={
        <View style={styles.status}>
          <Text variant="caption">{formatRelativeTime(item.dueAt, now)}</Text>
          {isUnread && <Badge tone="warning" label={reminderStrings.unread} />}
          {!isOpenTask(task) && <TaskStateBadge task={task} />}
        </View>
      }
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  banner: {marginHorizontal: spacing.lg, marginVertical: spacing.md},
  status: {alignItems: 'flex-end', gap: 2},
});
