import {type ReactElement, useState} from 'react';
import {Button, type ButtonAction, EmptyState, Screen, TopBar} from '../../components';
import {PagedList} from '../../components/PagedList';
import {actionStrings, followUpStrings} from '../../constants/strings/tasks';
import {TASK_LISTS} from '../../constants/taskLists';
import {type TaskEntry, useOpenTasks} from '../../hooks/tasks/useTasks';
import type {StackScreenProps} from '../../navigation/types';
import {NewFollowUpSheets} from './NewFollowUpSheets';
import {TaskRow} from './TaskRow';
import {TaskSheet} from './TaskSheet';

/** All the open tasks behind one of the Dashboard's counts or sections. */
export function TaskListScreen({navigation, route}: StackScreenProps<'TaskList'>): ReactElement {
  const {listName} = route.params;
  const {icon, strings} = TASK_LISTS[listName];
  const query = useOpenTasks(listName);
  const [selectedEntry, setSelectedEntry] = useState<TaskEntry | null>(null);
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const addAction: ButtonAction =
    listName === 'actions'
      ? {label: actionStrings.add, onPress: () => navigation.navigate('ActionEditor', {})}
      : {label: followUpStrings.add, onPress: () => setIsPickerVisible(true)};

  return (
    <Screen
      topBar={<TopBar title={strings.title} />}
      isScrollable={false}
      footer={<Button icon="plus" {...addAction} />}>
      <PagedList
        query={query}
        getKey={entry => entry.task.id}
        renderItem={entry => <TaskRow entry={entry} onPress={setSelectedEntry} />}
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
