import {useQuery} from '@tanstack/react-query';
import {useEffect} from 'react';
import type {NotificationPermission} from '../../platform';
import {useAdapters} from '../useEnvironment';
import {useServiceMutation} from '../useServiceMutation';

interface NotificationPermissionState {
  /** Undefined until it has been read. */
  permission: NotificationPermission | undefined;
  /** Shows the system's prompt or, once that has been answered, its settings. */
  changePermission(): void;
}

export function useNotificationPermission(): NotificationPermissionState {
  const {foreground, handOff, notifications} = useAdapters();
  const {data: permission, refetch} = useQuery({
    queryKey: ['notificationPermission'],
    queryFn: () => notifications.getPermission(),
  });
  const change = useServiceMutation(async () => {
    await (permission === 'undetermined'
      ? notifications.requestPermission()
      : handOff.openSystemSettings());
    await refetch();
  });

  useEffect(() => foreground.subscribe(() => refetch()), [foreground, refetch]);

  return {permission, changePermission: change.mutate};
}
