import {type ReactElement, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Button, EmptyState} from '../../components';
import {historyStrings} from '../../constants/strings/history';
import {spacing} from '../../constants/theme';
import {useHistorySelection} from '../../hooks/history/useHistorySelection';
import {LogInteractionSheet} from '../tasks/LogInteractionSheet';
import {HistoryList} from './HistoryList';
import {SelectionButtons} from './SelectionButtons';

export function ContactHistoryTab({contactId}: {contactId: string}): ReactElement {
  const selection = useHistorySelection();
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
              onPress={selection.start}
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
      <LogInteractionSheet
        isVisible={isLogSheetVisible}
        contactId={contactId}
        onClose={() => setIsLogSheetVisible(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  toolbar: {paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.xs},
  buttons: {flexDirection: 'row', gap: spacing.sm},
  logButton: {flex: 1},
});
