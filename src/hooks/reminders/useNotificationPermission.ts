import {useQuery} from '@tanstack/react-query';
import type {NotificationPermission} from '../../platform';
import {useAdapters} from '../useEnvironment';
import {useRefetchOnForeground} from '../useRefetchOnForeground';
import {useServiceMutation} from '../useServiceMutation';

interface NotificationPermissionState {
  /** Undefined until it has been read. */
  permission: NotificationPermission | undefined;
  /** True when notifications are allowed but Android's exact alarms are not. */
  canArriveLate: boolean;
  /** Shows the system's prompt or, once that has been answered, its settings. */
  changePermission(): void;
  openExactAlarmSettings(): void;
}

export function useNotificationPermission(): NotificationPermissionState {
  const {handOff, notifications} = useAdapters();
  const {data, refetch} = useQuery({
    queryKey: ['notificationPermission'],
    queryFn: async () => ({
      permission: await notifications.getPermission(),
      hasExactAlarms: await notifications.hasExactAlarmPermission(),
    }),
  });
  const permissionChange = useServiceMutation(async () => {
    await (data?.permission === 'undetermined'
      ? notifications.requestPermission()
      : handOff.openSystemSettings());
    await refetch();
  });
  const alarmSettings = useServiceMutation(() => notifications.openExactAlarmSettings());

  useRefetchOnForeground({refetch});

  return {
    permission: data?.permission,
    canArriveLate: data?.permission === 'granted' && !data.hasExactAlarms,
    changePermission: permissionChange.mutate,
    openExactAlarmSettings: alarmSettings.mutate,
  };
}
