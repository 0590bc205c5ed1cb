import type {
  NotificationPermission,
  NotificationsAdapter,
  ReminderNotification,
  ReminderPress,
} from '../../src/platform';
import {createBufferedEmitter} from '../../src/utils/bufferedEmitter';
import type {FakeClock} from './clock';
import {createFakePermission, type FakePermissionControls} from './permission';

const MAX_TIMER_DELAY_MS = 2 ** 31 - 1;

export type ScheduledNotification = ReminderNotification & {fireAt: number};

export interface FakeNotificationsAdapter
  extends NotificationsAdapter, FakePermissionControls<NotificationPermission> {
  /** Returns the notifications that have not fired, earliest first. */
  getScheduledNotifications(): ScheduledNotification[];
  /** Returns the notification tray. Nothing reaches it unless the permission is `granted`. */
  getDisplayedNotifications(): ReminderNotification[];
  /** Taps a displayed notification, which removes it from the tray. */
  pressNotification(id: string): void;
  /** It starts as true, and opening its settings grants it. */
  setExactAlarmPermission(hasPermission: boolean): void;
}

export function createFakeNotificationsAdapter(clock: FakeClock): FakeNotificationsAdapter {
  const scheduledById = new Map<string, ScheduledNotification>();
  const displayedById = new Map<string, ReminderNotification>();
  const presses = createBufferedEmitter<ReminderPress>();
  const permission = createFakePermission<NotificationPermission>();
  let hasExactAlarmPermission = true;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function getScheduledNotifications(): ScheduledNotification[] {
    return [...scheduledById.values()].sort((first, second) => first.fireAt - second.fireAt);
  }

  function showNotification({id, contactId, title, body}: ReminderNotification): void {
    scheduledById.delete(id);
    if (permission.getPermissionSync() === 'granted') {
      displayedById.set(id, {id, contactId, title, body});
    }
  }

  function fireDueNotifications(): void {
    clearTimeout(timer);
    for (const notification of getScheduledNotifications()) {
      const delayMs = notification.fireAt - clock.getTime();
      if (delayMs > 0) {
        timer = setTimeout(fireDueNotifications, Math.min(delayMs, MAX_TIMER_DELAY_MS));
        // A scheduled notification must not keep a test process alive. Browsers have no unref.
        (timer as {unref?(): void}).unref?.();
        return;
      }
      showNotification(notification);
    }
  }

  clock.subscribeToChanges(fireDueNotifications);

  return {
    ...permission,
    hasExactAlarmPermission: async () => hasExactAlarmPermission,
    async openExactAlarmSettings() {
      hasExactAlarmPermission = true;
    },
    async scheduleNotification(notification, fireAt) {
      scheduledById.set(notification.id, {...notification, fireAt});
      fireDueNotifications();
    },
    displayNotification: async notification => showNotification(notification),
    getScheduledIds: async () => [...scheduledById.keys()],
    async cancelNotification(id) {
      scheduledById.delete(id);
      displayedById.delete(id);
      fireDueNotifications();
    },
    async cancelAllNotifications() {
      scheduledById.clear();
      displayedById.clear();
      clearTimeout(timer);
    },
    subscribeToPresses: presses.subscribe,
    getScheduledNotifications,
    getDisplayedNotifications: () => [...displayedById.values()],
    pressNotification(id) {
      const notification = displayedById.get(id);
      if (!notification) {
        throw new Error(`id must identify a displayed notification, got "${id}"`);
      }
      displayedById.delete(id);
      presses.emit({id, contactId: notification.contactId});
    },
    setExactAlarmPermission(hasPermission) {
      hasExactAlarmPermission = hasPermission;
    },
  };
}
