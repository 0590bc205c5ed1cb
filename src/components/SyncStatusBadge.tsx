import {type ReactElement, useState} from 'react';
import {StyleSheet} from 'react-native';
import {syncStrings} from '../constants/strings/sync';
import {sizes} from '../constants/theme';
import {useSyncStatus} from '../hooks/useSyncStatus';
import {Badge} from './Badge';
import {describeSyncStatus} from './describeSyncStatus';
import {Sheet} from './Sheet';
import {SyncSummary} from './SyncSummary';
import {Touchable} from './Touchable';

/** The sync state and the count of waiting changes. A tap explains them. */
export function SyncStatusBadge(): ReactElement {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const {label, tone} = describeSyncStatus(useSyncStatus());
  return (
    <>
      <Touchable
        aria-label={syncStrings.formatStatusLabel(label)}
        onPress={() => setIsSheetVisible(true)}
        style={styles.button}>
        <Badge label={label} tone={tone} />
      </Touchable>
      <Sheet
        isVisible={isSheetVisible}
        title={syncStrings.title}
        isPadded={false}
        onClose={() => setIsSheetVisible(false)}>
        <SyncSummary />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  button: {minHeight: sizes.touchTarget, flexShrink: 1, justifyContent: 'center'},
});
