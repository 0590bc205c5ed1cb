import {isAction, isOpenTask} from '@pitchfolio/domain';
import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useState} from 'react';
import {Button, ButtonRow, Sheet, Text} from '../../components';
import {ContactPickerSheet} from '../../components/ContactPickerSheet';
import {commonStrings} from '../../constants/strings/common';
import {actionStrings, followUpStrings, taskStrings} from '../../constants/strings/tasks';
import {useTaskCommands} from '../../hooks/tasks/useTaskCommands';
import {useRescheduleForm} from '../../hooks/tasks/useTaskForms';
import type {TaskEntry} from '../../hooks/tasks/useTasks';
import {useCurrentMinute} from '../../hooks/useCurrentMinute';
import {formatDateTime} from '../../utils/formatTime';
import {DueField} from './DueField';
import {FollowUpNoteField} from './FollowUpNoteField';

interface TaskSheetProps {
  entry: TaskEntry;
  isContactPage?: boolean;
  onClose(): void;
}

function getHeading({task, contactName}: TaskEntry): {title: string; subtitle?: string} {
  return isAction(task)
    ? {title: task.title, subtitle: actionStrings.formatDirection(task.direction, contactName)}
    : {title: followUpStrings.formatTitle(contactName)};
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
  const commands = useTaskCommands(task, onClose);
  const {control, isDirty, isSaving, submitForm} = useRescheduleForm(task, onClose);
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  // Each of these buttons closes the sheet, which would lose an unsaved change.
  const buttonProps = {variant: 'tonal', isCompact: true, isDisabled: isDirty} as const;

  function openContact(): void {
    onClose();
    navigation.navigate('ContactDetail', {contactId: task.contactId, tab: 'history'});
  }

  function openActionEditor(): void {
    onClose();
    navigation.navigate('ActionEditor', {actionId: task.id});
  }

  return (
    <>
      <Sheet
        isVisible
        {...getHeading(entry)}
        isDirty={isDirty}
        onClose={onClose}
        footer={
          isDirty ? (
            <Button label={commonStrings.save} isBusy={isSaving} onPress={submitForm} />
          ) : (
            <Button icon="check" label={taskStrings.complete} onPress={commands.completeTask} />
          )
        }>
        <DueField control={control} name="dueAt" />
        {!isAction(task) && <FollowUpNoteField control={control} />}
        <ButtonRow>
          {entry.hasContact && !isContactPage && (
            <Button
              {...buttonProps}
              icon="account-outline"
              label={taskStrings.openContact}
              onPress={openContact}
            />
          )}
          <Button
            {...buttonProps}
            icon="account-arrow-right-outline"
            label={taskStrings.reassign}
            onPress={() => setIsPickerVisible(true)}
          />
          {isAction(task) && (
            <Button
              {...buttonProps}
              icon="pencil-outline"
              label={actionStrings.editTitle}
              onPress={openActionEditor}
            />
          )}
          {isAction(task) && (
            <Button
              {...buttonProps}
              icon="minus-circle-outline"
              label={actionStrings.cancel}
              onPress={commands.cancelAction}
            />
          )}
          <Button
            {...buttonProps}
            variant="danger"
            icon="trash-can-outline"
            label={commonStrings.delete}
            onPress={commands.deleteTask}
          />
        </ButtonRow>
      </Sheet>
      <ContactPickerSheet
        isVisible={isPickerVisible}
        title={taskStrings.reassignTitle}
        onSelect={commands.reassignTask}
        onClose={() => setIsPickerVisible(false)}
      />
    </>
  );
}

function ClosedTaskSheet({entry, onClose}: TaskSheetProps): ReactElement {
  const {task} = entry;
  const commands = useTaskCommands(task, onClose);
  const now = useCurrentMinute();
  return (
    <Sheet
      isVisible
      {...getHeading(entry)}
      onClose={onClose}
      footer={
        <ButtonRow>
          <Button
            variant="danger"
            icon="trash-can-outline"
            label={commonStrings.delete}
            onPress={commands.deleteTask}
          />
          <Button
            variant="tonal"
            icon="restore"
            label={taskStrings.reopen}
            onPress={commands.reopenTask}
          />
        </ButtonRow>
      }>
      <Text variant="secondary">
        {taskStrings.formatPastDueTime(formatDateTime(task.dueAt, now))}
      </Text>
      {!isAction(task) && task.note ? <Text selectable>{task.note}</Text> : null}
    </Sheet>
  );
}
