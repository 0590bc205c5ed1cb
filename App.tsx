import type {ReactElement} from 'react';
import type {FirebaseClient} from './src/api/firebaseClient';
import {UiProviders} from './src/components/UiProviders';
import {SessionProvider} from './src/hooks/SessionProvider';
import {EnvironmentContext} from './src/hooks/useEnvironment';
import {useStartedEnvironment} from './src/hooks/useSession';
import {RootNavigator} from './src/navigation/RootNavigator';
import {ThemedNavigationContainer} from './src/navigation/ThemedNavigationContainer';
import type {PlatformAdapters} from './src/platform';

interface AppProps {
  adapters: PlatformAdapters;
  firebase: FirebaseClient;
}

export default function App({adapters, firebase}: AppProps): ReactElement {
  const environment = useStartedEnvironment(adapters, firebase);
  return (
    <EnvironmentContext value={environment}>
      <SessionProvider>
        <UiProviders>
          <ThemedNavigationContainer>
            <RootNavigator />
          </ThemedNavigationContainer>
        </UiProviders>
      </SessionProvider>
    </EnvironmentContext>
  );
}
