import type {HistoryType} from '@pitchfolio/domain';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {spacing, radius} from '../constants/theme';
import {historyStrings} from '../constants/strings/history';
import type {HistoryEntry} from '../hooks/history/useHistory';
import {useHistoryDeletion} from '../hooks/history/useHistoryDeletion';
import {useAdapters} from '../hooks/useEnvironment';
import {createThemedStyles} from '../hooks/useTheme';
import {joinParts} from '../utils/formatText';
import {formatDateTime} from '../utils/formatTime';
import {IconTile} from './IconTile';
import {Row} from './Row';
import {Sheet} from './Sheet';
import {Text} from './Text';

const CONTACT_TABS: Partial<Record<HistoryType, 'actions' | 'followUps'>> = {
  action: 'actions',
  followup: 'followUps',
};

interface HistoryItemSheetProps {
  /** The sheet is hidden while this is null. */
  entry: HistoryEntry | null;
  /** False on the contact's own page. */
  canOpenContact?: boolean;
  onClose(): void;
}

export function HistoryItemSheet({
  entry,
  canOpenContact = true,
  onClose,
}: HistoryItemSheetProps): ReactElement | null {
  const styles = useStyles();
  const navigation = useNavigation();
  const {clock} = useAdapters();
  const deleteItems = useHistoryDeletion(onClose);
  if (!entry) {
    return null;
  }

  function closeAndNavigate(navigate: () => void): void {
    onClose();
    navigate();
  }

  const {contactId, refId} = entry;
  return (
    <Sheet
      isVisible
      title={entry.summary}
      subtitle={joinParts(entry.contactName, formatDateTime(entry.at, clock.getTime()))}
      isPadded={false}
      onClose={onClose}>
      {entry.detail ? (
        <Text selectable variant="compact" style={styles.detail}>
          {entry.detail}
        </Text>
      ) : null}
      {entry.share && refId ? (
        <Row
          icon="send-outline"
          title={historyStrings.openShare}
          hasChevron
          onPress={() =>
            closeAndNavigate(() => navigation.navigate('ShareDetail', {shareId: refId}))
          }
        />
      ) : null}
      {entry.type === 'note' && refId ? (
        <Row
          icon="note-text-outline"
          title={historyStrings.openNote}
          hasChevron
          onPress={() =>
            closeAndNavigate(() => navigation.navigate('NoteEditor', {contactId, noteId: refId}))
          }
        />
      ) : null}
      {canOpenContact && entry.hasContact && (
        <Row
          icon="account-outline"
          title={historyStrings.openContact}
          hasChevron
          onPress={() =>
            closeAndNavigate(() =>
              navigation.navigate('ContactDetail', {
                contactId,
                tab: CONTACT_TABS[entry.type] ?? 'history',
              }),
            )
          }
        />
      )}
      <Row
        leading={<IconTile icon="trash-can-outline" tone="danger" />}
        title={historyStrings.deleteItem}
        titleColor="danger"
        onPress={() => deleteItems([entry.id])}
      />
    </Sheet>
  );
}

const useStyles = createThemedStyles(colors => ({
  detail: {
    marginHorizontal: spacing.lg,
    marginVertical: spacing.sm,
    padding: spacing.md,
    borderRadius: radius.card,
    backgroundColor: colors.tint,
  },
}));
