import notifee, {type Event, EventType, type Notification} from '@notifee/react-native';
import {Platform} from 'react-native';
import {createBufferedEmitter} from '../../utils/bufferedEmitter';
import type {NotificationsAdapter, ReminderPress} from '../notifications';

/**
 * Joins Notifee's three sources of presses, which can report the same one. It registers the only
 * background handler, so it must run once, while the entry point loads.
 */
export function listenToPresses(): NotificationsAdapter['subscribeToPresses'] {
  const presses = createBufferedEmitter<ReminderPress>();
  const pressedDeliveryKeys = new Set<string>();

  function emitPress({id, data}: Notification = {}): void {
    // A rescheduled reminder keeps its id, so the key includes the time of this delivery.
    const deliveryKey = `${id}:${data?.deliveryTime}`;
    if (id && typeof data?.contactId === 'string' && !pressedDeliveryKeys.has(deliveryKey)) {
      pressedDeliveryKeys.add(deliveryKey);
      presses.emit({id, contactId: data.contactId});
    }
  }

  async function handleEvent({type, detail}: Event): Promise<void> {
    if (type === EventType.PRESS) {
      emitPress(detail.notification);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);
  // iOS reports the press of a cold start as an event.
  if (Platform.OS === 'android') {
    notifee.getInitialNotification().then(
      initialNotification => emitPress(initialNotification?.notification),
      error => console.error('Reading the initial notification failed', error),
    );
  }
  return presses.subscribe;
}
