import {isSameDay} from 'date-fns/isSameDay';
import {type ReactElement, useState} from 'react';
import {SectionTitle} from '../../components';
import {HistoryItemSheet} from '../../components/HistoryItemSheet';
import {HistoryRow} from '../../components/HistoryRow';
import {PagedList} from '../../components/PagedList';
import {
  type HistoryEntry,
  type HistoryFilter,
  useHistoryPages,
} from '../../hooks/history/useHistory';
import type {HistorySelection} from '../../hooks/history/useHistorySelection';
import {useCurrentMinute} from '../../hooks/useCurrentMinute';
import {formatDayHeading, formatTime} from '../../utils/formatTime';

interface HistoryListProps {
  filter: HistoryFilter;
  selection: HistorySelection;
  /** True on a contact's own page. */
  isContactPage?: boolean;
  empty: ReactElement;
}

/** The history that matches `filter`, by day. A tap opens an item, and a long press selects it. */
export function HistoryList({
  filter,
  selection,
  isContactPage = false,
  empty,
}: HistoryListProps): ReactElement {
  const query = useHistoryPages(filter);
  const now = useCurrentMinute();
  const [openedEntry, setOpenedEntry] = useState<HistoryEntry | null>(null);
  const {selectedIds, toggleItem} = selection;

  function renderEntry(entry: HistoryEntry, previousEntry?: HistoryEntry): ReactElement {
    const isFirstOfDay = !previousEntry || !isSameDay(previousEntry.at, entry.at);
    return (
      <>
        {isFirstOfDay && (
          <SectionTitle icon="calendar-blank-outline" title={formatDayHeading(entry.at, now)} />
        )}
        <HistoryRow
          entry={entry}
          timeLabel={formatTime(entry.at)}
          hasContactName={!isContactPage}
          isSelected={selectedIds?.includes(entry.id)}
          onPress={() => (selectedIds ? toggleItem(entry.id) : setOpenedEntry(entry))}
          onLongPress={() => toggleItem(entry.id)}
        />
      </>
    );
  }

  return (
    <>
      <PagedList
        query={query}
        scrollResetKey={JSON.stringify(filter)}
        empty={empty}
        getKey={entry => entry.id}
        renderItem={renderEntry}
      />
      <HistoryItemSheet
        entry={openedEntry}
        canOpenContact={!isContactPage}
        onClose={() => setOpenedEntry(null)}
      />
    </>
  );
}
