import type {ReactElement, ReactNode} from 'react';
import {StatusBar} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {initialWindowMetrics, SafeAreaProvider} from 'react-native-safe-area-context';
import {ConfirmationHost} from './ConfirmationHost';
import {ErrorBoundary} from './ErrorBoundary';
import {OverlayHost} from './OverlayHost';
import {ToastHost} from './ToastHost';

/** The providers and hosts that the shared components need. */
export function UiProviders({children}: {children: ReactNode}): ReactElement {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StatusBar barStyle="light-content" />
        <ErrorBoundary>
          <OverlayHost>
            {children}
            <ConfirmationHost />
          </OverlayHost>
        </ErrorBoundary>
        <ToastHost />
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
