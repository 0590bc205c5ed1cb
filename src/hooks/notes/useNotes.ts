import type {Note} from '@pitchfolio/domain';
import type {UseInfiniteQueryResult, UseQueryResult} from '@tanstack/react-query';
import {useId} from 'react';
import {buildPage, PAGE_SIZE} from '../../database/pages';
import {listRecentNotes, type NoteCursor} from '../../database/repositories/notes';
import {type NoteDraft, openNoteDraft} from '../../services/notes/noteDrafts';
import {useDatabasePages, useDatabaseQuery} from '../useDatabaseQuery';

export type {NoteDraft};

export function useNotes(contactId: string): UseInfiniteQueryResult<Note[]> {
  return useDatabasePages<Note, NoteCursor>({
    key: ['notes', contactId],
    tables: ['notes'],
    async read(context, cursor) {
      const notes = await listRecentNotes(context.database, contactId, PAGE_SIZE, cursor);
      return buildPage(notes, ({createdAt, id}) => ({createdAt, id}));
    },
  });
}

/** Reads once for each mounted editor, so that neither typing nor a download replaces its text. */
export function useNoteDraft(contactId: string, noteId?: string): UseQueryResult<NoteDraft | null> {
  return useDatabaseQuery({
    key: ['noteDraft', useId(), contactId, noteId],
    tables: [],
    read: context => openNoteDraft(context, contactId, noteId),
  });
}

export function useHasNoteDraft(contactId: string): boolean {
  const query = useDatabaseQuery({
    key: ['hasNoteDraft', contactId],
    tables: ['drafts', 'contacts'],
    read: async context => Boolean((await openNoteDraft(context, contactId))?.restoredBody),
  });
  return query.data ?? false;
}
