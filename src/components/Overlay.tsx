import {NavigationContext, NavigationRouteContext} from '@react-navigation/native';
import {
  useCallback,
  useContext,
  useEffect,
  useId,
  useLayoutEffect,
  useRef,
  useSyncExternalStore,
  type ReactNode,
} from 'react';
import {BackHandler, Keyboard, Platform, Pressable, StyleSheet} from 'react-native';
import {commonStrings} from '../constants/strings/common';
import {useTheme} from '../hooks/useTheme';
import {OverlayContext} from './OverlayHost';

interface OverlayProps {
  children: ReactNode;
  /** Called for a tap on the scrim and for Android's back button. */
  onDismiss(): void;
}

/** Like useIsFocused, but returns true outside a screen instead of throwing. */
function useIsScreenFocused(): boolean {
  const navigation = useContext(NavigationContext);
  const subscribe = useCallback(
    (listener: () => void) => {
      const unsubscribeFromFocus = navigation?.addListener('focus', listener);
      const unsubscribeFromBlur = navigation?.addListener('blur', listener);
      return () => {
        unsubscribeFromFocus?.();
        unsubscribeFromBlur?.();
      };
    },
    [navigation],
  );
  return useSyncExternalStore(subscribe, () => navigation?.isFocused() ?? true);
}

/**
 * Renders a scrim and `children` in the nearest OverlayHost while its screen is focused.
 * `children` sees the contexts above that host, and that screen's navigation and route.
 */
export function Overlay({children, onDismiss}: OverlayProps): null {
  const id = useId();
  const {colors} = useTheme();
  const navigation = useContext(NavigationContext);
  const route = useContext(NavigationRouteContext);
  const isActive = useIsScreenFocused();
  const setLayer = useContext(OverlayContext);
  const onDismissRef = useRef(onDismiss);
  if (!setLayer) {
    throw new Error('Overlay must be rendered inside an OverlayHost');
  }

  function handleScrimPress(): void {
    onDismiss();
  }

  useLayoutEffect(() => {
    Keyboard.dismiss();
    return () => setLayer(id, null);
  }, [id, setLayer]);

  useLayoutEffect(() => {
    onDismissRef.current = onDismiss;
    const content = (
      <NavigationContext value={navigation}>
        <NavigationRouteContext value={route}>
          <Pressable
            role="button"
            aria-label={commonStrings.close}
            onPress={handleScrimPress}
            style={[StyleSheet.absoluteFill, {backgroundColor: colors.scrim}]}
          />
          {children}
        </NavigationRouteContext>
      </NavigationContext>
    );
    setLayer(id, {content, isActive});
  });

  // BackHandler calls the newest listener first, so subscribing once keeps the top overlay first.
  useEffect(() => {
    if (Platform.OS !== 'android' || !isActive) {
      return undefined;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onDismissRef.current();
      return true;
    });
    return () => subscription.remove();
  }, [isActive]);

  return null;
}
