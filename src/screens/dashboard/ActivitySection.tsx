import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useState} from 'react';
import {Row, SectionTitle} from '../../components';
import {HistoryItemSheet} from '../../components/HistoryItemSheet';
import {HistoryRow} from '../../components/HistoryRow';
import {HISTORY_TYPES} from '../../constants/historyTypes';
import {dashboardStrings} from '../../constants/strings/dashboard';
import type {HistoryEntry} from '../../hooks/history/useHistory';
import {useCurrentMinute} from '../../hooks/useCurrentMinute';
import {formatRelativeTime} from '../../utils/formatTime';

export function ActivitySection({entries}: {entries: HistoryEntry[]}): ReactElement {
  const navigation = useNavigation();
  const now = useCurrentMinute();
  const [selectedEntry, setSelectedEntry] = useState<HistoryEntry | null>(null);
  const recentsLink = {
    label: dashboardStrings.recents,
    accessibilityLabel: dashboardStrings.recentsLabel,
    onPress: () => navigation.navigate('Tabs', {screen: 'Recents', params: {filter: {}}}),
  };

  return (
    <>
      <SectionTitle
        icon="history"
        title={dashboardStrings.latestActivity}
        link={entries.length > 0 ? recentsLink : undefined}
      />
      {entries.map(entry => (
        <HistoryRow
          key={entry.id}
          entry={entry}
          timeLabel={formatRelativeTime(entry.at, now)}
          onPress={() => setSelectedEntry(entry)}
        />
      ))}
      {entries.length === 0 && (
        <Row
          icon={HISTORY_TYPES.share.icon}
          title={dashboardStrings.noActivityTitle}
          subtitle={dashboardStrings.noActivityMessage}
          numberOfLines={0}
          hasChevron
          onPress={() => navigation.navigate('Tabs', {screen: 'Contacts'})}
        />
      )}
      <HistoryItemSheet entry={selectedEntry} onClose={() => setSelectedEntry(null)} />
    </>
  );
}
