// The preview's entry point. Each value of `?phone=` is a separate install of the app.
import {browserLocalPersistence} from 'firebase/auth';
import {doc, getDocFromServer, terminate} from 'firebase/firestore';
import {createRoot} from 'react-dom/client';
import App from '../../App';
import {signInWithPassword} from '../../src/api/auth';
import {createEmulatorClient} from '../emulatorClient';
import {createFakeAdapters, type FakeAdapters} from '../fakes/createFakeAdapters';
import {FakeDateTimePicker} from '../fakes/FakeDateTimePicker';
import {FakeWebView} from '../fakes/FakeWebView';
import {TEST_PASSWORD} from '../testLogins';
import {createActivityMonitor} from './activityMonitor';
import {SAMPLE_ADDRESS_BOOK} from './addressBook';
import {createBrowserStorage} from './browserStorage';
import {createWasmSqliteAdapter} from './wasmSqlite';

const STATUS_BAR_INTERVAL_MS = 30_000;

const installName = `phone-${new URLSearchParams(window.location.search).get('phone') ?? '1'}`;
const rootElement = document.getElementById('root')!;

function updateStatusBar(): void {
  const time = new Date().toLocaleTimeString('en-GB', {timeStyle: 'short'});
  document.getElementById('status-bar')!.dataset.time = time;
}

async function startApp(): Promise<void> {
  const activityMonitor = createActivityMonitor();
  const adapters: FakeAdapters = {
    ...createFakeAdapters({
      sqlite: createWasmSqliteAdapter(installName, activityMonitor),
      DateTimePicker: FakeDateTimePicker,
      WebView: FakeWebView,
    }),
    settingsStorage: createBrowserStorage(`${installName}:`),
  };
  adapters.deviceContacts.setRecords(SAMPLE_ADDRESS_BOOK);
  const firebase = createEmulatorClient({
    persistence: browserLocalPersistence,
    appName: installName,
  });

  await Promise.all([...document.fonts].map(font => font.load()));
  const root = createRoot(rootElement);
  root.render(<App adapters={adapters} firebase={firebase} />);

  async function disconnect(): Promise<void> {
    root.unmount();
    await activityMonitor.waitUntilIdle();
    // The stream is ordered, so the denial of this read follows the removal of the listeners.
    await Promise.allSettled([getDocFromServer(doc(firebase.firestore, 'denied/denied'))]);
    await terminate(firebase.firestore);
  }

  window.previewPhone = {
    adapters,
    firebase,
    signIn: email => signInWithPassword(firebase, {email, password: TEST_PASSWORD}),
    disconnect,
    waitUntilIdle: activityMonitor.waitUntilIdle,
  };
}

updateStatusBar();
setInterval(updateStatusBar, STATUS_BAR_INTERVAL_MS);

// Only one tab can open an install's database files. The lock is held until the tab closes.
rootElement.textContent = 'Waiting for another tab to close this phone.';
void navigator.locks.request(installName, async () => {
  rootElement.textContent = '';
  await startApp();
  await new Promise(() => {});
});
