import {zodResolver} from '@hookform/resolvers/zod';
import {noteFormSchema} from '@pitchfolio/domain';
import {useController, useForm} from 'react-hook-form';
import {noteStrings} from '../../constants/strings/notes';
import {
  discardNoteDraft,
  type NoteDraft,
  storeNoteDraft,
  submitNoteDraft,
} from '../../services/notes/noteDrafts';
import {deleteRecord} from '../../services/tasks/deleteRecord';
import {confirmDeletion, confirmDiscard} from '../../store/confirmations';
import {showToast} from '../../store/toasts';
import {useServiceMutation} from '../useServiceMutation';

interface NoteEditorState {
  body: string;
  errorMessage?: string;
  /** True while `body` differs from the saved note, and is therefore kept as a draft. */
  isDirty: boolean;
  isSaving: boolean;
  changeBody(body: string): void;
  saveNote(): Promise<void>;
  discardChanges(): Promise<void>;
  deleteNote(noteId: string): Promise<void>;
}

export function useNoteEditor(draft: NoteDraft, onClose: () => void): NoteEditorState {
  const savedBody = draft.note?.body ?? '';
  const form = useForm({
    resolver: zodResolver(noteFormSchema),
    defaultValues: {body: draft.restoredBody ?? savedBody},
  });
  const {field, fieldState} = useController({control: form.control, name: 'body'});
  const storing = useServiceMutation((context, body: string) =>
    storeNoteDraft(context, draft, body),
  );
  const saving = useServiceMutation((context, body: string) =>
    submitNoteDraft(context, draft, body),
  );
  const discarding = useServiceMutation(context => discardNoteDraft(context, draft));
  const deletion = useServiceMutation((context, noteId: string) =>
    deleteRecord(context, 'notes', noteId),
  );
  const isDirty = field.value.trim() !== savedBody;
  const isSaving = saving.isPending || saving.isSuccess;

  function closeWithToast(message: string): void {
    showToast({tone: 'success', message});
    onClose();
  }

  return {
    body: field.value,
    errorMessage: fieldState.error?.message,
    isDirty,
    isSaving,
    changeBody(body) {
      // Dictation can report text after Save, which would bring the draft back.
      if (!isSaving) {
        field.onChange(body);
        storing.mutate(body);
      }
    },
    saveNote: form.handleSubmit(({body}) =>
      saving.mutate(body, {onSuccess: () => closeWithToast(noteStrings.saved)}),
    ),
    async discardChanges() {
      if (!isDirty || (await confirmDiscard())) {
        discarding.mutate(undefined, {onSuccess: () => onClose()});
      }
    },
    async deleteNote(noteId) {
      const isConfirmed = await confirmDeletion(noteStrings.deleteTitle, noteStrings.deleteMessage);
      if (isConfirmed) {
        deletion.mutate(noteId, {onSuccess: () => closeWithToast(noteStrings.deleted)});
      }
    },
  };
}
