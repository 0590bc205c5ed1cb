import {isAction, isOpenTask} from '@pitchfolio/domain';
import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useState} from 'react';
import {Button, Sheet, type SheetAction} from '../../components';
import {ContactPickerSheet} from '../../components/ContactPickerSheet';
import {commonStrings} from '../../constants/strings/common';
import {actionStrings, taskStrings} from '../../constants/strings/tasks';
import {useTaskCommands} from '../../hooks/tasks/useTaskCommands';
import {useRescheduleForm} from '../../hooks/tasks/useTaskForms';
import type {TaskEntry} from '../../hooks/tasks/useTasks';
import {ClosedTaskSheet} from './ClosedTaskSheet';
import {CommandBar} from './CommandBar';
import {DueField} from './DueField';
import {FollowUpNoteField} from './FollowUpNoteField';
import {getTaskHeading} from './getTaskHeading';

interface TaskSheetProps {
  entry: TaskEntry;
  isContactPage?: boolean;
  onClose(): void;
}

/** The edit sheet of an action or follow-up. Visible while mounted. */
export function TaskSheet(props: TaskSheetProps): ReactElement {
  return isOpenTask(props.entry.task) ? (
    <OpenTaskSheet {...props} />
  ) : (
    <ClosedTaskSheet {...props} />
  );
}

function OpenTaskSheet({entry, isContactPage = false, onClose}: TaskSheetProps): ReactElement {
  const {task} = entry;
  const navigation = useNavigation();
  const {completeTask, cancelAction, reassignTask, deleteTask} = useTaskCommands(task, onClose);
  const {control, isDirty, isSaving, submitForm} = useRescheduleForm(task, onClose);
  const [isPickerVisible, setIsPickerVisible] = useState(false);

  function openContact(): void {
    onClose();
    navigation.navigate('ContactDetail', {contactId: task.contactId, tab: 'history'});
  }

  function openActionEditor(): void {
    onClose();
    navigation.navigate('ActionEditor', {actionId: task.id});
  }

  const contactCommand: SheetAction = {
    icon: 'account-outline',
    label: taskStrings.openContact,
    onPress: openContact,
  };
  const actionCommands: SheetAction[] = [
    {icon: 'pencil-outline', label: actionStrings.edit, onPress: openActionEditor},
    {icon: 'minus-circle-outline', label: actionStrings.cancel, onPress: cancelAction},
  ];
  const commands: SheetAction[] = [
    ...(entry.hasContact && !isContactPage ? [contactCommand] : []),
    {
      icon: 'account-arrow-right-outline',
      label: taskStrings.reassign,
      onPress: () => setIsPickerVisible(true),
    },
    ...(isAction(task) ? actionCommands : []),
    {
      icon: 'trash-can-outline',
      label: commonStrings.delete,
      isDestructive: true,
      onPress: deleteTask,
    },
  ];

  return (
    <>
      <Sheet
        isVisible
        {...getTaskHeading(entry)}
        isDirty={isDirty}
        onClose={onClose}
        footer={
          isDirty ? (
            <Button label={commonStrings.save} isBusy={isSaving} onPress={submitForm} />
          ) : (
            <Button icon="check" label={taskStrings.complete} onPress={completeTask} />
          )
        }>
        <DueField control={control} name="dueAt" />
        {!isAction(task) && <FollowUpNoteField control={control} />}
        {/* Each command closes the sheet, which would lose an unsaved change. */}
        <CommandBar commands={commands} isDisabled={isDirty} />
      </Sheet>
      <ContactPickerSheet
        isVisible={isPickerVisible}
        title={taskStrings.reassignTitle}
        onSelect={reassignTask}
        onClose={() => setIsPickerVisible(false)}
      />
    </>
  );
}
