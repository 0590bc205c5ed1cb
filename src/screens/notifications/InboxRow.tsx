import {isOpenTask, getTaskCollection} from '@pitchfolio/domain';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Badge, IconTile, Row, Text} from '../../components';
import {reminderStrings} from '../../constants/strings/reminders';
import {TASK_LISTS} from '../../constants/taskLists';
import {type InboxItem} from '../../hooks/reminders/useInbox';
import {useCurrentMinute} from '../../hooks/useCurrentMinute';
import {formatRelativeTime} from '../../utils/formatTime';
import {TaskStateBadge} from '../tasks/TaskStateBadge';

export function InboxRow({item, onPress}: {item: InboxItem; onPress(): void}): ReactElement {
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
  status: {alignItems: 'flex-end', gap: 2},
});
