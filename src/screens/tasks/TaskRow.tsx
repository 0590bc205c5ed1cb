import {isAction, isOpenTask} from '@pitchfolio/domain';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Checkbox, Icon, Row, Text} from '../../components';
import {actionStrings, taskStrings} from '../../constants/strings/tasks';
import {sizes} from '../../constants/theme';
import {useTaskCommands} from '../../hooks/tasks/useTaskCommands';
import type {TaskEntry} from '../../hooks/tasks/useTasks';
import {useCurrentMinute} from '../../hooks/useCurrentMinute';
import {formatDateTime} from '../../utils/formatTime';
import {TaskStateBadge} from './TaskStateBadge';

interface TaskRowProps {
  entry: TaskEntry;
  /** On its contact's own page a follow-up shows its time in place of the name. */
  isContactPage?: boolean;
  onPress(entry: TaskEntry): void;
}

/** An action or follow-up. Its circle completes it, and reopens it once it is done. */
export function TaskRow({entry, isContactPage = false, onPress}: TaskRowProps): ReactElement {
  const {task, contactName, contactOrg} = entry;
  const {completeTask, reopenTask} = useTaskCommands(task);
  const now = useCurrentMinute();
  const followUpTitle = isContactPage ? formatDateTime(task.dueAt, now) : contactName;
  const title = isAction(task) ? task.title : followUpTitle;
  const isDone = task.state === 'done';

  return (
    <Row
      title={title}
      titleColor={isOpenTask(task) ? 'text' : 'textSecondary'}
      subtitle={
        isAction(task) ? (
          // Cutting a long name in the middle keeps "owes you" visible.
          <Text variant="secondary" numberOfLines={1} ellipsizeMode="middle">
            {actionStrings.formatDirection(task, contactName)}
          </Text>
        ) : (
          (task.note ?? contactOrg)
        )
      }
      leadingControl={
        isOpenTask(task) || isDone ? (
          <Checkbox
            label={taskStrings.formatCompleteLabel(title)}
            isLabelHidden
            shape="circle"
            isChecked={isDone}
            onChange={isDone ? reopenTask : completeTask}
          />
        ) : (
          <View style={styles.closedMark}>
            <Icon name="minus-circle-outline" size={24} color="textSecondary" />
          </View>
        )
      }
      trailing={<TaskStateBadge task={task} />}
      onPress={() => onPress(entry)}
    />
  );
}

const styles = StyleSheet.create({
  closedMark: {width: sizes.touchTarget, alignItems: 'center'},
});
