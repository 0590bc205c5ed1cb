import type {Queryable} from '../../database/database';
import {findDeviceState, storeDeviceState} from '../../database/repositories/deviceState';
import {getUser} from '../../database/repositories/users';
import type {ContactsPermission} from '../../platform';
import {createEmitter} from '../../utils/emitter';
import type {ServiceContext} from '../context';

/** Whether this install applies automatic updates, or why it does not. */
type UpdateState = 'active' | 'notImported' | 'otherInstall' | 'noAccess';

export interface DeviceContactsStatus {
  updateState: UpdateState;
  permission: ContactsPermission;
  isAutoAddEnabled: boolean;
  lastReadAt: number | null;
}

const AUTO_ADD_KEY = 'deviceContacts.isAutoAddEnabled';

/** Emits when a part of the status that is stored outside the database may have changed. */
export const deviceStatusChanges = createEmitter();

// Outside the database, so that reading an unchanged address book commits nothing.
function getLastReadKey(context: ServiceContext): string {
  return `deviceContacts.lastReadAt.${context.installId}`;
}

export function canReadContacts(permission: ContactsPermission): boolean {
  return permission === 'granted' || permission === 'limited';
}

export async function requestContactsPermission(context: ServiceContext): Promise<boolean> {
  const permission = await context.adapters.deviceContacts.requestPermission();
  deviceStatusChanges.emit();
  return canReadContacts(permission);
}

export async function recordDeviceRead(context: ServiceContext): Promise<void> {
  const {clock, settingsStorage} = context.adapters;
  await settingsStorage.setItem(getLastReadKey(context), String(clock.getTime()));
  deviceStatusChanges.emit();
}

export async function readIsAutoAddEnabled(source: Queryable): Promise<boolean> {
  return (await findDeviceState<boolean>(source, AUTO_ADD_KEY)) ?? false;
}

export function setAutoAddEnabled(context: ServiceContext, isEnabled: boolean): Promise<void> {
  return context.database.runTransaction(transaction =>
    storeDeviceState(transaction, AUTO_ADD_KEY, isEnabled),
  );
}

export async function getUpdateState(context: ServiceContext): Promise<UpdateState> {
  const {importInstallId} = await getUser(context.database, context.userId);
  if (importInstallId !== context.installId) {
    return importInstallId ? 'otherInstall' : 'notImported';
  }
  return canReadContacts(await context.adapters.deviceContacts.getPermission())
    ? 'active'
    : 'noAccess';
}

export async function getDeviceContactsStatus(
  context: ServiceContext,
): Promise<DeviceContactsStatus> {
  const lastReadText = await context.adapters.settingsStorage.getItem(getLastReadKey(context));
  return {
    updateState: await getUpdateState(context),
    permission: await context.adapters.deviceContacts.getPermission(),
    isAutoAddEnabled: await readIsAutoAddEnabled(context.database),
    lastReadAt: lastReadText ? Number(lastReadText) : null,
  };
}
