import type {FirebaseClient} from '../api/firebaseClient';
import type {Database} from '../database/database';
import type {NetworkAdapter} from '../platform';

export interface SyncContext {
  userId: string;
  installId: string;
  database: Database;
  firebase: FirebaseClient;
  network: NetworkAdapter;
  /** Runs after each complete download, and never during one. */
  reconcile(): Promise<void>;
  /** Tells the user that one of their edits was dropped. */
  reportDroppedEdit(message: string): void;
  reportError(error: unknown): void;
}
