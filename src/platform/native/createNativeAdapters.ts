import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import Clipboard from '@react-native-clipboard/clipboard';
import type {PlatformAdapters} from '../adapters';
import {createDeviceContactsAdapter} from './deviceContacts';
import {filesAdapter} from './files';
import {createForegroundAdapter} from './foreground';
import {handOffAdapter} from './handOff';
import {incomingLinksAdapter} from './incomingLinks';
import {NativeDateTimePicker} from './NativeDateTimePicker';
import {NativeWebView} from './NativeWebView';
import {createNetworkAdapter} from './network';
import {createNotificationsAdapter} from './notifications';
import {regionAdapter} from './region';
import {createSecureStorage} from './secureStorage';
import {shareSheetAdapter} from './shareSheet';
import {sqliteAdapter} from './sqlite';

/** Call it once, while the entry point loads: it registers Notifee's background handler. */
export function createNativeAdapters(): PlatformAdapters {
  // Signing out clears the settings. This store lasts until the app is uninstalled.
  const installStorage = createAsyncStorage('install');
  const foreground = createForegroundAdapter();
  return {
    sqlite: sqliteAdapter,
    deviceContacts: createDeviceContactsAdapter(installStorage),
    notifications: createNotificationsAdapter(installStorage),
    network: createNetworkAdapter(foreground),
    foreground,
    handOff: handOffAdapter,
    incomingLinks: incomingLinksAdapter,
    secureStorage: createSecureStorage(installStorage),
    settingsStorage: createAsyncStorage('settings'),
    clipboard: {copyText: text => Clipboard.setString(text)},
    shareSheet: shareSheetAdapter,
    files: filesAdapter,
    region: regionAdapter,
    clock: {getTime: () => Date.now()},
    DateTimePicker: NativeDateTimePicker,
    WebView: NativeWebView,
  };
}
