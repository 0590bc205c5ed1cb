import {getDueStatus} from '@pitchfolio/domain';
import {type ReactElement, useState} from 'react';
import {
  Button,
  type ButtonAction,
  EmptyState,
  Screen,
  SectionTitle,
  TopBar,
} from '../../components';
import {PagedList} from '../../components/PagedList';
import {actionStrings, followUpStrings, taskStrings} from '../../constants/strings/tasks';
import {TASK_LISTS} from '../../constants/taskLists';
import {type TaskEntry, useOpenTasks} from '../../hooks/tasks/useTasks';
import {useCurrentMinute} from '../../hooks/useCurrentMinute';
import type {StackScreenProps} from '../../navigation/types';
import {NewFollowUpSheets} from './NewFollowUpSheets';
import {TaskRow} from './TaskRow';
import {TaskSheet} from './TaskSheet';

const SECTION_ICONS = {
  overdue: 'clock-alert-outline',
  today: 'calendar-today-outline',
  upcoming: 'calendar-month-outline',
} as const;

/** All the open tasks behind one of the Dashboard's counts or sections. */
export function TaskListScreen({navigation, route}: StackScreenProps<'TaskList'>): ReactElement {
  const {listName} = route.params;
  const {icon, strings} = TASK_LISTS[listName];
  const query = useOpenTasks(listName);
  const now = useCurrentMinute();
  const [selectedEntry, setSelectedEntry] = useState<TaskEntry | null>(null);
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const addAction: ButtonAction =
    listName === 'actions'
      ? {label: actionStrings.add, onPress: () => navigation.navigate('ActionEditor', {})}
      : {label: followUpStrings.add, onPress: () => setIsPickerVisible(true)};

  function renderEntry(entry: TaskEntry, previousEntry: TaskEntry | undefined): ReactElement {
    const status = getDueStatus(entry.task.dueAt, now);
    // The top bar already names the only section of the overdue and today lists.
    const previousStatus = previousEntry ? getDueStatus(previousEntry.task.dueAt, now) : listName;
    return (
      <>
        {status !== previousStatus && (
          <SectionTitle icon={SECTION_ICONS[status]} title={taskStrings.dueSections[status]} />
        )}
        <TaskRow entry={entry} onPress={setSelectedEntry} />
      </>
    );
  }

  return (
    <Screen
      topBar={<TopBar title={strings.title} />}
      isScrollable={false}
      footer={<Button icon="plus" {...addAction} />}>
      <PagedList
        query={query}
        getKey={entry => entry.task.id}
        renderItem={renderEntry}
        empty={<EmptyState icon={icon} title={strings.emptyTitle} message={strings.emptyMessage} />}
      />
      {selectedEntry && <TaskSheet entry={selectedEntry} onClose={() => setSelectedEntry(null)} />}
      <NewFollowUpSheets
        isPickerVisible={isPickerVisible}
        onPickerClose={() => setIsPickerVisible(false)}
      />
    </Screen>
  );
}
