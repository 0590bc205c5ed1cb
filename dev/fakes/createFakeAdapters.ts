import type {PlatformAdapters} from '../../src/platform';
import {createFakeClipboardAdapter, type FakeClipboardAdapter} from './clipboard';
import {createFakeClock, type FakeClock} from './clock';
import {createFakeDeviceContactsAdapter, type FakeDeviceContactsAdapter} from './deviceContacts';
import {createFakeFilesAdapter, type FakeFilesAdapter} from './files';
import {createFakeForegroundAdapter, type FakeForegroundAdapter} from './foreground';
import {createFakeHandOffAdapter, type FakeHandOffAdapter} from './handOff';
import {createFakeIncomingLinksAdapter, type FakeIncomingLinksAdapter} from './incomingLinks';
import {createFakeNetworkAdapter, type FakeNetworkAdapter} from './network';
import {createFakeNotificationsAdapter, type FakeNotificationsAdapter} from './notifications';
import {createFakeShareSheetAdapter, type FakeShareSheetAdapter} from './shareSheet';
import {createFakeStorage, type FakeStorage} from './storage';

export interface FakeAdapters extends PlatformAdapters {
  deviceContacts: FakeDeviceContactsAdapter;
  notifications: FakeNotificationsAdapter;
  network: FakeNetworkAdapter;
  foreground: FakeForegroundAdapter;
  handOff: FakeHandOffAdapter;
  incomingLinks: FakeIncomingLinksAdapter;
  secureStorage: FakeStorage;
  settingsStorage: FakeStorage;
  clipboard: FakeClipboardAdapter;
  shareSheet: FakeShareSheetAdapter;
  files: FakeFilesAdapter;
  clock: FakeClock;
}

/** `hostAdapters` are the ones that depend on React, Node or the browser. */
export function createFakeAdapters(
  hostAdapters: Pick<PlatformAdapters, 'sqlite' | 'DateTimePicker' | 'WebView'>,
): FakeAdapters {
  const clock = createFakeClock();
  return {
    ...hostAdapters,
    deviceContacts: createFakeDeviceContactsAdapter(),
    notifications: createFakeNotificationsAdapter(clock),
    network: createFakeNetworkAdapter(),
    foreground: createFakeForegroundAdapter(),
    handOff: createFakeHandOffAdapter(),
    incomingLinks: createFakeIncomingLinksAdapter(),
    secureStorage: createFakeStorage(),
    settingsStorage: createFakeStorage(),
    clipboard: createFakeClipboardAdapter(),
    shareSheet: createFakeShareSheetAdapter(),
    files: createFakeFilesAdapter(),
    region: {getRegionCode: () => 'US'},
    clock,
  };
}
