import type {UseMutationResult, UseQueryResult} from '@tanstack/react-query';
import {useEffect, useId} from 'react';
import {
  type DeviceContactsStatus,
  deviceStatusChanges,
  getDeviceContactsStatus,
  requestContactsPermission,
  setAutoAddEnabled,
} from '../../services/deviceContacts/deviceSettings';
import {
  type DeviceImportResult,
  type DeviceImportScope,
  importDeviceContacts,
} from '../../services/deviceContacts/importDeviceContacts';
import {
  type DeviceContactOption,
  listDeviceContactOptions,
} from '../../services/deviceContacts/listDeviceContactOptions';
import {startDeviceContactUpdates} from '../../services/deviceContacts/startDeviceContactUpdates';
import {type ContactImport, useContactImport} from '../contactImport/useContactImport';
import {useDatabaseQuery} from '../useDatabaseQuery';
import {useRefetchOnForeground} from '../useRefetchOnForeground';
import {useServiceContext} from '../useServiceContext';
import {useServiceMutation} from '../useServiceMutation';

export type {DeviceContactOption, DeviceContactsStatus, DeviceImportResult};

/** Keeps contacts up to date with the address book, from when the calling component is drawn. */
export function useDeviceContactUpdates(): void {
  const context = useServiceContext();
  useEffect(() => startDeviceContactUpdates(context), [context]);
}

/** Undefined while it loads. */
export function useDeviceContactsStatus(): DeviceContactsStatus | undefined {
  const {data, refetch} = useDatabaseQuery({
    key: ['deviceContactsStatus'],
    tables: ['deviceState', 'users'],
    read: getDeviceContactsStatus,
  });
  useEffect(() => {
    void refetch();
    return deviceStatusChanges.subscribe(() => refetch());
  }, [refetch]);
  return data;
}

/** Reads the address book on mount, and on each return to the app, which can bring more access. */
export function useDeviceContactOptions(): UseQueryResult<DeviceContactOption[]> {
  const query = useDatabaseQuery({
    key: ['deviceContactOptions', useId()],
    tables: [],
    read: listDeviceContactOptions,
  });
  useRefetchOnForeground(query);
  return query;
}

export function useDeviceImport(): ContactImport<DeviceImportScope, DeviceImportResult> {
  return useContactImport(importDeviceContacts);
}

/** Shows the system's prompt if it can, and resolves with whether contacts can be read. */
export function useRequestContactsPermission(): UseMutationResult<boolean, Error, void> {
  return useServiceMutation(requestContactsPermission);
}

export function useSetAutoAddEnabled(): UseMutationResult<void, Error, boolean> {
  return useServiceMutation(setAutoAddEnabled);
}

export function useOpenSystemSettings(): () => void {
  const {mutate} = useServiceMutation(context => context.adapters.handOff.openSystemSettings());
  return () => mutate();
}
