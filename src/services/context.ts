import type {FirebaseClient} from '../api/firebaseClient';
import type {Database} from '../database/database';
import type {PlatformAdapters} from '../platform';
import type {SyncControl} from '../sync/syncStatus';

/** A message that the app shows as a toast. */
export interface Notice {
  tone: 'success' | 'info' | 'error';
  message: string;
}

/** What every use case receives: one open account on one install. */
export interface ServiceContext {
  userId: string;
  /** Identifies this account's database file. Signing out and in again makes a new one. */
  installId: string;
  database: Database;
  adapters: PlatformAdapters;
  firebase: FirebaseClient;
  sync: SyncControl;
  showNotice(notice: Notice): void;
}
