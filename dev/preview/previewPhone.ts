import type {FirebaseClient} from '../../src/api/firebaseClient';
import type {FakeAdapters} from '../fakes/createFakeAdapters';

/** What phone.html offers to the control panel and to screenshot scenes. */
export interface PreviewPhone {
  adapters: FakeAdapters;
  firebase: FirebaseClient;
  /** Signs in to a test login. */
  signIn(email: string): Promise<void>;
  /**
   * Stops the app and removes its Firestore listeners. The emulator keeps the listeners of a
   * closed browser stream for ever, and reruns their queries after every write.
   */
  disconnect(): Promise<void>;
  waitUntilIdle(): Promise<void>;
}

declare global {
  interface Window {
    previewPhone?: PreviewPhone;
  }
}
