import {type ReactElement, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Button, EmptyState} from '../../components';
import {historyStrings} from '../../constants/strings/history';
import {spacing} from '../../constants/theme';
import {useHasHistory} from '../../hooks/history/useHistory';
import {useHistorySelection} from '../../hooks/history/useHistorySelection';
import {LogInteractionSheet} from '../tasks/LogInteractionSheet';
import {HistoryList} from './HistoryList';
import {SelectionButtons} from './SelectionButtons';

export function ContactHistoryTab({contactId}: {contactId: string}): ReactElement {
  const selection = useHistorySelection();
  const hasItems = useHasHistory({contactId});
  const [isLogSheetVisible, setIsLogSheetVisible] = useState(false);

  return (
    <>
      <View style={styles.toolbar}>
        {selection.selectedIds ? (
          <SelectionButtons selection={selection} isCompact />
        ) : (
          <View style={styles.buttons}>
            <Button
              variant="tonal"
              isCompact
              icon="plus"
              label={historyStrings.logInteraction}
              style={styles.logButton}
              onPress={() => setIsLogSheetVisible(true)}
            />
            <Button
              variant="tonal"
              isCompact
              label={historyStrings.select}
              isDisabled={!hasItems}
              onPress={selection.startSelection}
            />
          </View>
        )}
      </View>
      <HistoryList
        filter={{contactId}}
        selection={selection}
        isContactPage
        empty={
          <EmptyState
            icon="history"
            title={historyStrings.emptyTitle}
            message={historyStrings.emptyContactMessage}
          />
        }
      />
      {isLogSheetVisible && (
        <LogInteractionSheet contactId={contactId} onClose={() => setIsLogSheetVisible(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  toolbar: {paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.xs},
  buttons: {flexDirection: 'row', gap: spacing.sm},
  logButton: {flex: 1},
});
