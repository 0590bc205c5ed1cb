import type {Locator, Page} from 'playwright-core';
import type {FakeAdapters} from '../fakes/createFakeAdapters';
import type {SeededAccount} from '../seed/runner/accounts';
import type {LoginName} from '../testLogins';

/** A string must equal the whole text or accessible name. */
export type TextMatcher = string | RegExp;

export type Role = Parameters<Page['getByRole']>[0];

/** Acts on the first match that is on the top screen or sheet, and waits for it to appear. */
export interface SceneDriver {
  page: Page;
  /** The scene's account. A `signedOut` scene gets a new, empty one to sign in to. */
  account: SeededAccount;
  getByText(text: TextMatcher): Locator;
  getByRole(role: Role, name: TextMatcher): Locator;
  openTab(name: string): Promise<void>;
  openMenuEntry(name: string): Promise<void>;
  pressButton(name: TextMatcher): Promise<void>;
  pressRole(role: Role, name: TextMatcher): Promise<void>;
  pressText(text: TextMatcher): Promise<void>;
  longPressText(text: TextMatcher): Promise<void>;
  swipeLeft(text: TextMatcher): Promise<void>;
  /** Taps the scrim above the top sheet. */
  closeSheet(): Promise<void>;
  typeText(label: TextMatcher, text: string): Promise<void>;
  waitForText(text: TextMatcher): Promise<void>;
  scrollToText(text: TextMatcher): Promise<void>;
  /** Runs `control` in the page, so it can use no variables except its parameters. */
  controlAdapters<Argument = undefined>(
    control: (adapters: FakeAdapters, argument: Argument) => unknown,
    argument?: Argument,
  ): Promise<void>;
  /** Saves the current state as `name`, which costs much less than another scene. */
  captureScreen(name: string): Promise<void>;
}

/** Each file in dev/screenshots/scenes/ exports a list of these as `scenes`. */
export interface Scene {
  /** The state in which `run` leaves the app is saved under this name. */
  name: string;
  /**
   * Defaults to `seller`. With `empty`, `noProfile`, `unconfirmed` and `signedOut` the scene has a
   * new account to itself.
   */
  login?: LoginName | 'noProfile' | 'unconfirmed' | 'signedOut';
  /** Seeds a private copy of the accounts, for a scene that uploads changes. It takes seconds. */
  isIsolated?: boolean;
  /** Console errors that the scene causes on purpose, such as a refused request. */
  expectedErrors?: RegExp[];
  run(app: SceneDriver): Promise<void>;
}
