import {isAction} from '@pitchfolio/domain';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Button, ButtonRow, Sheet, Text} from '../../components';
import {commonStrings} from '../../constants/strings/common';
import {taskStrings} from '../../constants/strings/tasks';
import {spacing} from '../../constants/theme';
import {useTaskCommands} from '../../hooks/tasks/useTaskCommands';
import type {TaskEntry} from '../../hooks/tasks/useTasks';
import {useCurrentMinute} from '../../hooks/useCurrentMinute';
import {formatDateTime} from '../../utils/formatTime';
import {getTaskHeading} from './getTaskHeading';
import {TaskStateBadge} from './TaskStateBadge';

interface ClosedTaskSheetProps {
  entry: TaskEntry;
  onClose(): void;
}

/** A task that is done, cancelled or reset, which can be reopened or deleted. */
export function ClosedTaskSheet({entry, onClose}: ClosedTaskSheetProps): ReactElement {
  const {task} = entry;
  const {deleteTask, reopenTask} = useTaskCommands(task, onClose);
  const now = useCurrentMinute();
  return (
    <Sheet
      isVisible
      {...getTaskHeading(entry)}
      onClose={onClose}
      footer={
        <ButtonRow>
          <Button
            variant="danger"
            icon="trash-can-outline"
            label={commonStrings.delete}
            onPress={deleteTask}
          />
          <Button variant="tonal" icon="restore" label={taskStrings.reopen} onPress={reopenTask} />
        </ButtonRow>
      }>
      {!isAction(task) && task.note ? <Text selectable>{task.note}</Text> : null}
      <View style={styles.outcome}>
        <TaskStateBadge task={task} />
        <Text variant="secondary">
          {taskStrings.formatPastDueTime(formatDateTime(task.dueAt, now))}
        </Text>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  outcome: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm},
});
