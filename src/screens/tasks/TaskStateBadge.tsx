import type {Task} from '@pitchfolio/domain';
import type {ReactElement} from 'react';
import {Badge} from '../../components';
import {DueBadge} from '../../components/DueBadge';
import {taskStrings} from '../../constants/strings/tasks';

/** When an open task is due, or how a closed one ended. */
export function TaskStateBadge({task: {state, dueAt}}: {task: Task}): ReactElement {
  if (state === 'open' || state === 'scheduled') {
    return <DueBadge dueAt={dueAt} />;
  }
  return (
    <Badge
      tone={state === 'done' ? 'success' : 'neutral'}
      label={taskStrings.closedStates[state]}
    />
  );
}
