import type {Unsubscribe} from '../utils/emitter';

export type NotificationPermission = 'undetermined' | 'granted' | 'denied';

export interface ReminderNotification {
  id: string;
  contactId: string;
  title: string;
  body: string;
}

export type ReminderPress = Pick<ReminderNotification, 'id' | 'contactId'>;

export interface NotificationsAdapter {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  /** False on Android without "Alarms & reminders", when a notification can be an hour late. */
  hasExactAlarmPermission(): Promise<boolean>;
  openExactAlarmSettings(): Promise<void>;
  /** Replaces a scheduled notification that has the same id. */
  scheduleNotification(notification: ReminderNotification, fireAt: number): Promise<void>;
  /** Shows `notification` now, in place of a scheduled or displayed one with the same id. */
  displayNotification(notification: ReminderNotification): Promise<void>;
  getScheduledIds(): Promise<string[]>;
  /** Cancels the notification, whether it is scheduled or displayed. */
  cancelNotification(id: string): Promise<void>;
  cancelAllNotifications(): Promise<void>;
  /** A press that precedes the subscription, as at a cold start, is delivered once on subscribing. */
  subscribeToPresses(listener: (press: ReminderPress) => void): Unsubscribe;
}
