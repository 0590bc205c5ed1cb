// The entry point of release builds. Debug builds load dev/index.js.
import './src/platform/native/polyfills';
import {FIREBASE_API_KEY, FIREBASE_APP_ID, FIREBASE_PROJECT_ID} from '@env';
import {getReactNativePersistence} from 'firebase/auth';
import {AppRegistry} from 'react-native';
import App from './App';
import {name as appName} from './app.json';
import {createFirebaseClient} from './src/api/firebaseClient';
import {createNativeAdapters} from './src/platform/native/createNativeAdapters';

const adapters = createNativeAdapters();
const firebase = createFirebaseClient(
  {apiKey: FIREBASE_API_KEY, appId: FIREBASE_APP_ID, projectId: FIREBASE_PROJECT_ID},
  getReactNativePersistence(adapters.secureStorage),
);

function Root() {
  return <App adapters={adapters} firebase={firebase} />;
}

AppRegistry.registerComponent(appName, () => Root);
