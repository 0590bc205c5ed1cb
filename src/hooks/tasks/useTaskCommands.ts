import {
  type Contact,
  getDisplayName,
  getTaskCollection,
  isAction,
  type Task,
} from '@pitchfolio/domain';
import {actionStrings, followUpStrings, taskStrings} from '../../constants/strings/tasks';
import type {ServiceContext} from '../../services/context';
import {cancelAction, completeTask} from '../../services/tasks/closeTask';
import {deleteRecord} from '../../services/tasks/deleteRecord';
import {reassignTask} from '../../services/tasks/reassignTask';
import {reopenTask} from '../../services/tasks/reopenTask';
import {confirmDeletion} from '../../store/confirmations';
import {showToast} from '../../store/toasts';
import {useServiceMutation} from '../useServiceMutation';

interface TaskCommands {
  completeTask(): void;
  cancelAction(): void;
  reopenTask(): void;
  reassignTask(contact: Contact): void;
  /** Asks for confirmation first. */
  deleteTask(): Promise<void>;
}

type Command = (context: ServiceContext) => Promise<void>;

/**
 * The one-step edits of `task`. A successful edit calls `onEdited` if the caller is still mounted,
 * and shows its toast in any case.
 */
export function useTaskCommands(task: Task, onEdited?: () => void): TaskCommands {
  const mutation = useServiceMutation((context, command: Command) => command(context));
  const collection = getTaskCollection(task);
  const strings = isAction(task) ? actionStrings : followUpStrings;

  function runCommand(command: Command): void {
    mutation.mutate(command, {onSuccess: () => onEdited?.()});
  }

  function undoClosing(): void {
    runCommand(context => reopenTask(context, collection, task.id));
  }

  function showUndoToast(message: string): void {
    showToast({tone: 'success', message, action: {label: taskStrings.undo, onPress: undoClosing}});
  }

  return {
    completeTask: () =>
      runCommand(async context => {
        await completeTask(context, collection, task.id);
        showUndoToast(strings.completed);
      }),
    cancelAction: () =>
      runCommand(async context => {
        await cancelAction(context, task.id);
        showUndoToast(actionStrings.cancelled);
      }),
    reopenTask: undoClosing,
    reassignTask: contact =>
      runCommand(async context => {
        const {resetCount} = await reassignTask(context, collection, task.id, contact.id);
        const formatMessage =
          resetCount > 0 ? followUpStrings.formatReassignedWithReset : taskStrings.formatReassigned;
        showToast({tone: 'success', message: formatMessage(getDisplayName(contact))});
      }),
    async deleteTask() {
      const isConfirmed = await confirmDeletion(strings.deleteTitle, taskStrings.deleteMessage);
      if (isConfirmed) {
        runCommand(async context => {
          await deleteRecord(context, collection, task.id);
          showToast({tone: 'success', message: strings.deleted});
        });
      }
    },
  };
}
