import {render, screen} from '@testing-library/react-native';
import App from '../../App';
import {createFakeAdapters, type FakeAdapters} from '../../dev/fakes/createFakeAdapters';
import {FakeDateTimePicker} from '../../dev/fakes/FakeDateTimePicker';
import {FakeWebView} from '../../dev/fakes/FakeWebView';
import {createNodeSqliteAdapter} from '../../dev/fakes/nodeSqlite';
import type {FirebaseClient} from '../../src/api/firebaseClient';
import {createTemporaryDirectory, registerCleanup} from './cleanup';
import {createTestAccount, type TestAccount} from './server';
import {
  connectFirebase,
  createTestClient,
  disconnectFirebase,
  syncClients,
  type TestClient,
  type TestClientOptions,
} from './testClient';

export * from './interactions';

interface PhoneOptions extends Pick<TestClientOptions, 'ports'> {
  /** Sets up the fakes before the app starts. */
  configureAdapters?(adapters: FakeAdapters): void;
}

interface RenderAppOptions extends PhoneOptions {
  /** Defaults to a new account with a complete profile. */
  account?: TestAccount;
  /** Creates the account's data on another phone, which is closed before the app starts. */
  prepare?(client: TestClient): Promise<unknown>;
}

export interface RenderedApp {
  adapters: FakeAdapters;
  firebase: FirebaseClient;
  databaseDirectory: string;
  /** Ends the app and starts it again, with its files and its session. */
  restart(): Promise<void>;
}

async function renderPhone(
  account: TestAccount | null,
  options: PhoneOptions,
): Promise<RenderedApp> {
  const databaseDirectory = createTemporaryDirectory();
  const adapters = createFakeAdapters({
    sqlite: createNodeSqliteAdapter(databaseDirectory),
    DateTimePicker: FakeDateTimePicker,
    WebView: FakeWebView,
  });
  options.configureAdapters?.(adapters);
  const firebase = await connectFirebase(account, options.ports);

  let view = render(<App adapters={adapters} firebase={firebase} />);
  registerCleanup(async () => {
    await view.unmountAsync();
    await disconnectFirebase(firebase);
  });

  async function restart() {
    await view.unmountAsync();
    view = render(<App adapters={adapters} firebase={firebase} />);
  }
  return {adapters, firebase, databaseDirectory, restart};
}

/** Starts the real App on a new phone that nobody has signed in to. */
export function renderSignedOutApp(options: PhoneOptions = {}) {
  return renderPhone(null, options);
}

/** Starts the real App, signed in, on a new phone, and waits for its Dashboard. */
export async function renderApp(options: RenderAppOptions = {}) {
  const account = options.account ?? (await createTestAccount());
  if (options.prepare) {
    const client = await createTestClient(account);
    await options.prepare(client);
    await syncClients(client);
    await client.close();
  }

  const app = await renderPhone(account, options);
  await screen.findByRole('tab', {name: 'Dashboard'});
  return {...app, account};
}
