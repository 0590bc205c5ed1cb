import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useState} from 'react';
import {StyleSheet} from 'react-native';
import {
  Banner,
  Button,
  ButtonRow,
  type IconAction,
  RecordFallbackScreen,
  Screen,
  SelectorStrip,
  TextField,
  TopBar,
} from '../../components';
import {commonStrings} from '../../constants/strings/common';
import {noteStrings} from '../../constants/strings/notes';
import {followUpStrings} from '../../constants/strings/tasks';
import {TASK_LISTS} from '../../constants/taskLists';
import {useNoteEditor} from '../../hooks/notes/useNoteEditor';
import {type NoteDraft, useNoteDraft} from '../../hooks/notes/useNotes';
import {useScheduledFollowUp} from '../../hooks/tasks/useTasks';
import {useCurrentMinute} from '../../hooks/useCurrentMinute';
import type {StackScreenProps} from '../../navigation/types';
import {formatDateTime} from '../../utils/formatTime';
import {FollowUpSheet} from './FollowUpSheet';

export function NoteEditorScreen({route}: StackScreenProps<'NoteEditor'>): ReactElement {
  const {contactId, noteId} = route.params;
  const draft = useNoteDraft(contactId, noteId);
  const title = noteId ? noteStrings.editTitle : noteStrings.newTitle;
  return draft.data ? (
    <NoteEditor title={title} draft={draft.data} />
  ) : (
    <RecordFallbackScreen
      title={title}
      query={draft}
      missingIcon="text-box-remove-outline"
      missingTitle={noteStrings.missingTitle}
      missingMessage={noteStrings.missingMessage}
    />
  );
}

function NoteEditor({title, draft}: {title: string; draft: NoteDraft}): ReactElement {
  const {note, contactId, contactName} = draft;
  const navigation = useNavigation();
  const editor = useNoteEditor(draft, navigation.goBack);
  const topBarActions: IconAction[] = note
    ? [
        {
          icon: 'trash-can-outline',
          label: noteStrings.delete,
          onPress: () => editor.deleteNote(note.id),
        },
      ]
    : [];

  return (
    <Screen
      topBar={<TopBar title={title} actions={topBarActions} />}
      strips={!note && <FollowUpStrip contactId={contactId} />}
      footer={
        <ButtonRow>
          <Button
            variant="tonal"
            label={editor.isDirty ? noteStrings.discard : commonStrings.cancel}
            onPress={editor.discardChanges}
          />
          <Button label={commonStrings.save} isBusy={editor.isSaving} onPress={editor.saveNote} />
        </ButtonRow>
      }>
      <TextField
        label={noteStrings.formatBodyLabel(contactName)}
        hint={editor.isDirty ? noteStrings.draftKept : undefined}
        placeholder={noteStrings.bodyPlaceholder}
        value={editor.body}
        onChangeText={editor.changeBody}
        error={editor.errorMessage}
        multiline
        autoFocus={!note}
        autoCapitalize="sentences"
        autoComplete="off"
        containerStyle={styles.field}
      />
      <Banner icon="microphone-outline" message={noteStrings.dictationHint} />
    </Screen>
  );
}

function FollowUpStrip({contactId}: {contactId: string}): ReactElement {
  const followUp = useScheduledFollowUp(contactId);
  const now = useCurrentMinute();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <SelectorStrip
        icon={TASK_LISTS.followUps.icon}
        label={
          followUp
            ? followUpStrings.formatScheduled(formatDateTime(followUp.dueAt, now))
            : followUpStrings.add
        }
        onPress={() => setIsSheetVisible(true)}
      />
      {isSheetVisible && (
        <FollowUpSheet contactId={contactId} onClose={() => setIsSheetVisible(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  field: {flexGrow: 1},
});
