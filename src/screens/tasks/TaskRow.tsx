import {isAction, isOpenTask} from '@pitchfolio/domain';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Checkbox, Icon, Row} from '../../components';
import {actionStrings, followUpStrings, taskStrings} from '../../constants/strings/tasks';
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

function describeTask(
  {task, contactName}: TaskEntry,
  isContactPage: boolean,
  now: number,
): {title: string; subtitle: string} {
  if (isAction(task)) {
    return {
      title: task.title,
      subtitle: actionStrings.formatDirection(task.direction, contactName),
    };
  }
  return {
    title: isContactPage ? formatDateTime(task.dueAt, now) : contactName,
    subtitle: task.note ?? followUpStrings.singular,
  };
}

/** An action or follow-up. Its circle completes it, and reopens it once it is done. */
export function TaskRow({entry, isContactPage = false, onPress}: TaskRowProps): ReactElement {
  const {task} = entry;
  const commands = useTaskCommands(task);
  const {title, subtitle} = describeTask(entry, isContactPage, useCurrentMinute());
  const isDone = task.state === 'done';

  return (
    <Row
      title={title}
      titleColor={isOpenTask(task) ? 'text' : 'textSecondary'}
      subtitle={subtitle}
      leadingControl={
        isOpenTask(task) || isDone ? (
          <Checkbox
            label={taskStrings.formatCompleteLabel(title)}
            isLabelHidden
            shape="circle"
            isChecked={isDone}
            onChange={isDone ? commands.reopenTask : commands.completeTask}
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
