import type {Contact} from '@pitchfolio/domain';
import type {ServiceContext} from '../../../src/services/context';
import type {FakeAdapters} from '../../fakes/createFakeAdapters';
import type {LoginName} from '../../testLogins';

/** A signed-in phone without screens, offline except while it syncs. It is a ServiceContext. */
export interface SeedClient extends ServiceContext {
  adapters: FakeAdapters;
  email: string;
  close(): Promise<void>;
}

export interface SeedContext extends Record<LoginName, SeedClient> {
  /** The real time at which seeding started. */
  now: number;
  /** Returns `timeOfDay`, as `HH:mm`, on the day `dayOffset` days from today. */
  getTime(dayOffset: number, timeOfDay: string): number;
  /** Sets every client's clock until the step ends, so that use cases write past dates. */
  setTime(time: number): void;
  /** Returns the seller's contact named `fullName`. */
  getContact(fullName: string): Promise<Contact>;
  /** Waits until every client has uploaded and downloaded. It also runs after the last step. */
  syncClients(): Promise<void>;
  /** Writes fields that only the server may write. */
  writeServerDocument(collection: string, id: string, fields: object): Promise<void>;
}

/** Each file in dev/seed/ exports one of these as `seedStep`. */
export interface SeedStep {
  /** Steps run in ascending order. */
  order: number;
  run(seed: SeedContext): Promise<void>;
}
