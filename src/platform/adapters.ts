import type {ComponentType} from 'react';
import type {Unsubscribe} from '../utils/emitter';
import type {DeviceContactsAdapter} from './deviceContacts';
import type {FilesAdapter} from './files';
import type {NotificationsAdapter} from './notifications';
import type {SqliteAdapter} from './sqlite';
import type {DateTimePickerProps, WebViewProps} from './views';

export interface NetworkAdapter {
  /** True while the state is unknown, so that a request is tried. */
  isOnline(): boolean;
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface ForegroundAdapter {
  isInForeground(): boolean;
  subscribe(listener: (isInForeground: boolean) => void): Unsubscribe;
}

/** Opens another app. Each method rejects when that app cannot be opened. */
export interface HandOffAdapter {
  openSmsComposer(e164: string, text: string): Promise<void>;
  openDialer(phoneNumber: string, extension: string | null): Promise<void>;
  openMailComposer(address: string): Promise<void>;
  openBrowser(url: string): Promise<void>;
  openSystemSettings(): Promise<void>;
}

export interface IncomingLinksAdapter {
  /** The link that started the app, if any. */
  getInitialUrl(): Promise<string | null>;
  subscribe(listener: (url: string) => void): Unsubscribe;
}

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface SettingsStorage extends KeyValueStorage {
  clear(): Promise<void>;
}

export interface ClipboardAdapter {
  copyText(text: string): void;
}

export interface ShareSheetAdapter {
  /** Also resolves when the user dismisses the sheet. */
  shareContent(content: {title: string; message?: string; url?: string}): Promise<void>;
}

export interface RegionAdapter {
  /** A region that isSupportedRegion accepts. */
  getRegionCode(): string;
}

export interface Clock {
  /** Milliseconds since the Unix epoch. */
  getTime(): number;
}

/** Everything that the app needs from the device. An entry point hands these to App. */
export interface PlatformAdapters {
  sqlite: SqliteAdapter;
  deviceContacts: DeviceContactsAdapter;
  notifications: NotificationsAdapter;
  network: NetworkAdapter;
  foreground: ForegroundAdapter;
  handOff: HandOffAdapter;
  incomingLinks: IncomingLinksAdapter;
  secureStorage: KeyValueStorage;
  settingsStorage: SettingsStorage;
  clipboard: ClipboardAdapter;
  shareSheet: ShareSheetAdapter;
  files: FilesAdapter;
  region: RegionAdapter;
  clock: Clock;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  WebView: ComponentType<WebViewProps>;
}
