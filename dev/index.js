// The entry point of debug builds: the phone's own adapters, and the emulators of `npm run dev`.
import '../src/platform/native/polyfills';
import {getReactNativePersistence} from 'firebase/auth';
import {AppRegistry, NativeModules} from 'react-native';
import App from '../App';
import {name as appName} from '../app.json';
import {createNativeAdapters} from '../src/platform/native/createNativeAdapters';
import {createEmulatorClient} from './emulatorClient';

// The emulators run beside Metro, so the host that served this bundle reaches them too.
const {scriptURL} = NativeModules.SourceCode.getConstants();
const host = /^https?:\/\/([^:/]+)/.exec(scriptURL)?.[1];
if (!host) {
  throw new Error(`A debug build must load from Metro, got "${scriptURL}". Start "npm run dev".`);
}

const adapters = createNativeAdapters();
const firebase = createEmulatorClient({
  host,
  persistence: getReactNativePersistence(adapters.secureStorage),
});

function Root() {
  return <App adapters={adapters} firebase={firebase} />;
}

AppRegistry.registerComponent(appName, () => Root);
