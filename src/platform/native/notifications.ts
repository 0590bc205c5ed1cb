import notifee, {
  AlarmType,
  AndroidCategory,
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
  type Notification,
  TriggerType,
} from '@notifee/react-native';
import escapeHtml from 'escape-html';
import {Platform} from 'react-native';
import {notificationChannelStrings} from '../../constants/strings/notificationChannel';
import {lightTheme} from '../../constants/theme';
import type {KeyValueStorage} from '../adapters';
import type {
  NotificationPermission,
  NotificationsAdapter,
  ReminderNotification,
} from '../notifications';
import {listenToPresses} from './notificationPresses';
import {createPromptRecord} from './promptRecord';

const CHANNEL_ID = 'reminders';
// Notifee rejects a past time, and iOS cuts a time to the second and then may never fire it.
const MIN_LEAD_TIME_MS = 3_000;
const FIRST_ANDROID_API_LEVEL_WITH_PROMPT = 33;

/** Android renders a notification's text as HTML. */
function encodeText(text: string): string {
  return Platform.OS === 'android' ? escapeHtml(text) : text;
}

function buildNotification(reminder: ReminderNotification, deliveryTime: number): Notification {
  return {
    id: reminder.id,
    title: encodeText(reminder.title),
    body: encodeText(reminder.body),
    data: {contactId: reminder.contactId, deliveryTime: String(deliveryTime)},
    android: {
      channelId: CHANNEL_ID,
      category: AndroidCategory.REMINDER,
      smallIcon: 'ic_notification',
      color: lightTheme.colors.primary,
      // Without it a tap does not open the app.
      pressAction: {id: 'default'},
    },
    ios: {sound: 'default'},
  };
}

async function createChannel(): Promise<void> {
  await notifee.createChannel({
    id: CHANNEL_ID,
    ...notificationChannelStrings,
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
}

async function hasExactAlarmPermission(): Promise<boolean> {
  const settings = await notifee.getNotificationSettings();
  return settings.android.alarm !== AndroidNotificationSetting.DISABLED;
}

async function scheduleNotification(reminder: ReminderNotification, fireAt: number): Promise<void> {
  await createChannel();
  // Notifee silently drops an exact alarm that the app may not set.
  const alarmType = (await hasExactAlarmPermission())
    ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
    : AlarmType.SET_AND_ALLOW_WHILE_IDLE;
  const timestamp = Math.max(fireAt, Date.now() + MIN_LEAD_TIME_MS);
  await notifee.createTriggerNotification(buildNotification(reminder, timestamp), {
    type: TriggerType.TIMESTAMP,
    timestamp,
    alarmManager: {type: alarmType},
  });
}

async function displayNotification(reminder: ReminderNotification): Promise<void> {
  await createChannel();
  await notifee.cancelTriggerNotification(reminder.id);
  await notifee.displayNotification(buildNotification(reminder, Date.now()));
}

export function createNotificationsAdapter(installStorage: KeyValueStorage): NotificationsAdapter {
  const promptRecord = createPromptRecord(installStorage, 'notifications');

  async function getPermission(): Promise<NotificationPermission> {
    const {authorizationStatus} = await notifee.getNotificationSettings();
    if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) {
      return 'undetermined';
    }
    const isGranted = authorizationStatus !== AuthorizationStatus.DENIED;
    if (Platform.OS === 'android' && Platform.Version >= FIRST_ANDROID_API_LEVEL_WITH_PROMPT) {
      return promptRecord.getPermission(isGranted);
    }
    return isGranted ? 'granted' : 'denied';
  }

  return {
    getPermission,
    async requestPermission() {
      await notifee.requestPermission();
      await promptRecord.recordPrompt();
      return getPermission();
    },
    hasExactAlarmPermission,
    openExactAlarmSettings: () => notifee.openAlarmPermissionSettings(),
    scheduleNotification,
    displayNotification,
    getScheduledIds: () => notifee.getTriggerNotificationIds(),
    cancelNotification: id => notifee.cancelNotification(id),
    cancelAllNotifications: () => notifee.cancelAllNotifications(),
    subscribeToPresses: listenToPresses(),
  };
}
