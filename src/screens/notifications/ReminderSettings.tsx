import type {ReactElement} from 'react';
import {Badge, Row, SectionTitle} from '../../components';
import {reminderStrings} from '../../constants/strings/reminders';
import {useNotificationPermission} from '../../hooks/reminders/useNotificationPermission';

/** The Settings section that shows and changes the notification permission. */
export function ReminderSettings(): ReactElement {
  const {permission, canArriveLate, changePermission, openExactAlarmSettings} =
    useNotificationPermission();
  const isGranted = permission === 'granted';
  return (
    <>
      <SectionTitle icon="bell-outline" title={reminderStrings.settingsTitle} />
      <Row
        title={reminderStrings.permissionTitle}
        subtitle={permission && reminderStrings.permissionDescriptions[permission]}
        numberOfLines={0}
        trailing={
          permission && (
            <Badge
              tone={isGranted ? 'success' : 'warning'}
              label={isGranted ? reminderStrings.on : reminderStrings.off}
            />
          )
        }
        hasChevron
        onPress={changePermission}
      />
      {canArriveLate && (
        <Row
          title={reminderStrings.allowExactAlarms}
          subtitle={reminderStrings.lateWarning}
          numberOfLines={0}
          hasChevron
          onPress={openExactAlarmSettings}
        />
      )}
    </>
  );
}
