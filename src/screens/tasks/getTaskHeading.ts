import {isAction} from '@pitchfolio/domain';
import {actionStrings, followUpStrings} from '../../constants/strings/tasks';
import type {TaskEntry} from '../../hooks/tasks/useTasks';

export function getTaskHeading({task, contactName, contactOrg}: TaskEntry): {
  title: string;
  subtitle: string;
} {
  return isAction(task)
    ? {title: task.title, subtitle: actionStrings.formatDirection(task, contactName)}
    : {title: followUpStrings.formatTitle(contactName), subtitle: contactOrg ?? ''};
}
