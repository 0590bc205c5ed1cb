import type {TaskCollection} from '@pitchfolio/domain';
import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useState} from 'react';
import {Row, SectionTitle} from '../../components';
import {dashboardStrings} from '../../constants/strings/dashboard';
import {TASK_LISTS} from '../../constants/taskLists';
import {type Dashboard, MAX_EXACT_COUNT} from '../../hooks/dashboard/useDashboard';
import type {TaskEntry} from '../../hooks/tasks/useTasks';
import {formatCappedCount} from '../../utils/formatCappedCount';
import {TaskRow} from '../tasks/TaskRow';
import {TaskSheet} from '../tasks/TaskSheet';

interface TaskSectionProps {
  collection: TaskCollection;
  dashboard: Dashboard;
  onAdd(): void;
}

/** The follow-ups or actions that are due first. */
export function TaskSection({collection, dashboard, onAdd}: TaskSectionProps): ReactElement {
  const navigation = useNavigation();
  const [selectedEntry, setSelectedEntry] = useState<TaskEntry | null>(null);
  const {icon, strings} = TASK_LISTS[collection];
  const entries = dashboard.tasks[collection];
  const seeAllLink = {
    label: dashboardStrings.seeAll,
    accessibilityLabel: dashboardStrings.formatSeeAllLabel(strings.title),
    onPress: () => navigation.navigate('TaskList', {listName: collection}),
  };

  return (
    <>
      <SectionTitle
        icon={icon}
        title={`${strings.title} (${formatCappedCount(dashboard.counts[collection], MAX_EXACT_COUNT)})`}
        link={entries.length > 0 ? seeAllLink : undefined}
      />
      {entries.map(entry => (
        <TaskRow key={entry.task.id} entry={entry} onPress={setSelectedEntry} />
      ))}
      {entries.length === 0 && (
        <Row
          icon="plus"
          title={strings.add}
          subtitle={strings.emptyMessage}
          numberOfLines={0}
          hasChevron
          onPress={onAdd}
        />
      )}
      {selectedEntry && <TaskSheet entry={selectedEntry} onClose={() => setSelectedEntry(null)} />}
    </>
  );
}
