import {format} from 'date-fns';
import type {ReactElement} from 'react';
import type {FakeAdapters} from '../../fakes/createFakeAdapters';
import {Select} from './controls';

export function NotificationsSection({notifications}: FakeAdapters): ReactElement {
  const scheduledNotifications = notifications.getScheduledNotifications();
  const [nextNotification] = scheduledNotifications;
  return (
    <section>
      <h2>Notifications</h2>
      <Select
        label="Permission"
        options={['undetermined', 'granted', 'denied']}
        value={notifications.getPermissionSync()}
        onChange={notifications.setPermission}
      />
      <p>
        {scheduledNotifications.length} scheduled
        {nextNotification && `, the next on ${format(nextNotification.fireAt, 'd MMM HH:mm')}`}
      </p>
      {notifications.getDisplayedNotifications().map(({id, title, body}) => (
        <button key={id} onClick={() => notifications.pressNotification(id)}>
          <b>{title}</b> {body}
        </button>
      ))}
    </section>
  );
}
