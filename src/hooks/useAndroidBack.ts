import {useEffect, useLayoutEffect, useRef} from 'react';
import {BackHandler, Platform} from 'react-native';

/** Calls `onBack` instead of navigating when Android's back button is pressed while `isEnabled`. */
export function useAndroidBack(isEnabled: boolean, onBack: () => void): void {
  const onBackRef = useRef(onBack);
  useLayoutEffect(() => {
    onBackRef.current = onBack;
  });

  // BackHandler calls the newest listener first, so subscribing once keeps the latest caller first.
  useEffect(() => {
    if (Platform.OS !== 'android' || !isEnabled) {
      return undefined;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBackRef.current();
      return true;
    });
    return () => subscription.remove();
  }, [isEnabled]);
}
