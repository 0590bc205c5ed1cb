import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Banner} from '../../components';
import {reminderStrings} from '../../constants/strings/reminders';
import {spacing} from '../../constants/theme';
import {useNotificationPermission} from '../../hooks/reminders/useNotificationPermission';

export function NotificationPermissionBanner(): ReactElement | null {
  const {permission, canArriveLate, changePermission, openExactAlarmSettings} =
    useNotificationPermission();
  if (canArriveLate) {
    return (
      <Banner
        icon="alarm"
        message={reminderStrings.lateWarning}
        action={{label: reminderStrings.allowExactAlarms, onPress: openExactAlarmSettings}}
        style={styles.banner}
      />
    );
  }
  if (permission !== 'denied') {
    return null;
  }
  return (
    <Banner
      tone="warning"
      icon="bell-off-outline"
      message={reminderStrings.inboxPermissionDenied}
      action={{label: reminderStrings.openSettings, onPress: changePermission}}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({
  banner: {marginHorizontal: spacing.lg, marginVertical: spacing.md},
});
