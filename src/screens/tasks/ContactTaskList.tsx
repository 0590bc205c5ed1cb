import {isOpenTask, type TaskCollection} from '@pitchfolio/domain';
import {type ReactElement, useState} from 'react';
import {EmptyState, SectionTitle} from '../../components';
import {PagedList} from '../../components/PagedList';
import {TASK_LISTS} from '../../constants/taskLists';
import {type TaskEntry, useContactTasks} from '../../hooks/tasks/useTasks';
import {TaskRow} from './TaskRow';
import {TaskSheet} from './TaskSheet';

interface ContactTaskListProps {
  collection: TaskCollection;
  contactId: string;
}

/** A contact's open actions or follow-ups, followed by the past ones. */
export function ContactTaskList({collection, contactId}: ContactTaskListProps): ReactElement {
  const query = useContactTasks(collection, contactId);
  const [selectedEntry, setSelectedEntry] = useState<TaskEntry | null>(null);
  const {icon, strings} = TASK_LISTS[collection];

  function renderEntry(entry: TaskEntry, previousEntry: TaskEntry | undefined): ReactElement {
    const isOpen = isOpenTask(entry.task);
    const isFirstInSection = !previousEntry || isOpenTask(previousEntry.task) !== isOpen;
    return (
      <>
        {isFirstInSection && (
          <SectionTitle
            icon={isOpen ? icon : 'history'}
            title={isOpen ? strings.openSection : strings.closedSection}
          />
        )}
        <TaskRow entry={entry} isContactPage onPress={setSelectedEntry} />
      </>
    );
  }

  return (
    <>
      <PagedList
        query={query}
        getKey={entry => entry.task.id}
        renderItem={renderEntry}
        empty={<EmptyState icon={icon} title={strings.emptyTitle} message={strings.emptyMessage} />}
      />
      {selectedEntry && (
        <TaskSheet entry={selectedEntry} isContactPage onClose={() => setSelectedEntry(null)} />
      )}
    </>
  );
}
