import type {ReactElement} from 'react';
import {EmptyState, Screen, TabTopBar, TopBar} from '../../components';
import {historyStrings} from '../../constants/strings/history';
import {useHasHistory} from '../../hooks/history/useHistory';
import {useHistorySelection} from '../../hooks/history/useHistorySelection';
import {useRecentsFilter} from '../../hooks/history/useRecentsFilter';
import type {TabScreenProps} from '../../navigation/types';
import {HistoryList} from './HistoryList';
import {RecentsFilterStrips} from './RecentsFilterStrips';
import {SelectionButtons} from './SelectionButtons';

export function RecentsScreen({navigation, route}: TabScreenProps<'Recents'>): ReactElement {
  const [filter, setFilter] = useRecentsFilter(route.params?.filter);
  const hasItems = useHasHistory(filter);
  const selection = useHistorySelection();
  const {selectedIds} = selection;

  const topBar = selectedIds ? (
    <TopBar
      title={historyStrings.formatSelectedCount(selectedIds.length)}
      leadingAction={{
        icon: 'close',
        label: historyStrings.cancelSelection,
        onPress: selection.cancelSelection,
      }}
    />
  ) : (
    <TabTopBar
      title={historyStrings.title}
      actions={[
        {
          icon: 'checkbox-multiple-outline',
          label: historyStrings.selectItems,
          isDisabled: !hasItems,
          onPress: selection.startSelection,
        },
      ]}
    />
  );

  const empty = Object.values(filter).some(Boolean) ? (
    <EmptyState
      icon="magnify"
      title={historyStrings.noMatchTitle}
      message={historyStrings.noMatchMessage}
      secondaryAction={{label: historyStrings.clearFilters, onPress: () => setFilter({})}}
    />
  ) : (
    <EmptyState
      icon="history"
      title={historyStrings.emptyTitle}
      message={historyStrings.emptyMessage}
      action={{
        label: historyStrings.openContacts,
        onPress: () => navigation.navigate('Contacts'),
      }}
    />
  );

  return (
    <Screen
      topBar={topBar}
      strips={<RecentsFilterStrips filter={filter} onChange={setFilter} />}
      footer={selectedIds && <SelectionButtons selection={selection} />}
      isScrollable={false}>
      <HistoryList filter={filter} selection={selection} empty={empty} />
    </Screen>
  );
}
