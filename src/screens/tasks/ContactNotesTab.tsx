import {type Note, truncateText} from '@pitchfolio/domain';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Card, EmptyState, Text} from '../../components';
import {PagedList} from '../../components/PagedList';
import {HISTORY_TYPES} from '../../constants/historyTypes';
import {noteStrings} from '../../constants/strings/notes';
import {spacing} from '../../constants/theme';
import {useHasNoteDraft, useNotes} from '../../hooks/notes/useNotes';
import {useCurrentMinute} from '../../hooks/useCurrentMinute';
import {joinParts} from '../../utils/formatText';
import {formatDateTime} from '../../utils/formatTime';
import {TabToolbar} from './TabToolbar';

const PREVIEW_LINE_COUNT = 6;
/** More than the preview's lines can hold. Laying out a whole long note would be slow. */
const PREVIEW_LENGTH = 1_000;

export function ContactNotesTab({contactId}: {contactId: string}): ReactElement {
  const navigation = useNavigation();
  const notes = useNotes(contactId);
  const hasDraft = useHasNoteDraft(contactId);
  const now = useCurrentMinute();

  function renderNote(note: Note): ReactElement {
    return (
      <Card
        style={styles.card}
        onPress={() => navigation.navigate('NoteEditor', {contactId, noteId: note.id})}>
        <Text variant="label" color="textSecondary">
          {joinParts(
            formatDateTime(note.createdAt, now),
            note.updatedAt > note.createdAt && noteStrings.edited,
          )}
        </Text>
        <Text numberOfLines={PREVIEW_LINE_COUNT}>{truncateText(note.body, PREVIEW_LENGTH)}</Text>
      </Card>
    );
  }

  return (
    <>
      <TabToolbar
        icon={hasDraft ? 'pencil-outline' : 'plus'}
        label={hasDraft ? noteStrings.continueDraft : noteStrings.add}
        onPress={() => navigation.navigate('NoteEditor', {contactId})}
      />
      <PagedList
        query={notes}
        getKey={note => note.id}
        renderItem={renderNote}
        empty={
          <EmptyState
            icon={HISTORY_TYPES.note.icon}
            title={noteStrings.emptyTitle}
            message={noteStrings.emptyMessage}
          />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.xs, marginHorizontal: spacing.lg, marginTop: spacing.sm},
});
