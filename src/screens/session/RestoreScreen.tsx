import type {ComponentProps, ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Button, EmptyState, ProgressBar, Screen} from '../../components';
import {syncStrings} from '../../constants/strings/sync';
import {spacing} from '../../constants/theme';
import {useSignOut} from '../../hooks/auth/useSignOut';
import {useProfile} from '../../hooks/useProfile';
import {type SyncStatus, useSyncStatus} from '../../hooks/useSyncStatus';

function describeState(state: SyncStatus['state']): ComponentProps<typeof EmptyState> {
  switch (state) {
    case 'offline':
      return {
        icon: 'cloud-off-outline',
        title: syncStrings.restoreOfflineTitle,
        message: syncStrings.restoreOfflineMessage,
      };
    case 'signInRequired':
      return {
        icon: 'lock-outline',
        title: syncStrings.restoreSignedOutTitle,
        message: syncStrings.restoreSignedOutMessage,
      };
    case 'failed':
      return {
        icon: 'cloud-alert-outline',
        title: syncStrings.stateLabels.failed,
        message: syncStrings.openFailureMessage,
      };
    default:
      return {
        icon: 'cloud-download-outline',
        title: syncStrings.restoreTitle,
        message: syncStrings.restoreMessage,
      };
  }
}

/** Shown until an install's first download ends. */
export function RestoreScreen({onDismiss}: {onDismiss(): void}): ReactElement {
  const {state, restoreProgress} = useSyncStatus();
  const {completedCount, totalCount} = restoreProgress;
  const {isOnboarded} = useProfile();
  const signOut = useSignOut();

  return (
    <Screen>
      <EmptyState {...describeState(state)}>
        {totalCount ? (
          <View style={styles.progress}>
            <ProgressBar
              label={syncStrings.restoreProgress}
              completedCount={completedCount}
              totalCount={totalCount}
            />
          </View>
        ) : null}
        {isOnboarded && (
          <Button variant="tonal" label={syncStrings.continueDuringRestore} onPress={onDismiss} />
        )}
        <Button variant="text" label={syncStrings.signOut} onPress={signOut} />
      </EmptyState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  progress: {marginBottom: spacing.lg},
});
