import {NavigationContext, NavigationRouteContext} from '@react-navigation/native';
import {
  useCallback,
  useContext,
  useId,
  useLayoutEffect,
  useSyncExternalStore,
  type ReactNode,
} from 'react';
import {Keyboard, Pressable, StyleSheet} from 'react-native';
import {commonStrings} from '../constants/strings/common';
import {useAndroidBack} from '../hooks/useAndroidBack';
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
  if (!setLayer) {
    throw new Error('Overlay must be rendered inside an OverlayHost');
  }

  useLayoutEffect(() => {
    Keyboard.dismiss();
    return () => setLayer(id, null);
  }, [id, setLayer]);

  useLayoutEffect(() => {
    const content = (
      <NavigationContext value={navigation}>
        <NavigationRouteContext value={route}>
          <Pressable
            role="button"
            aria-label={commonStrings.close}
            onPress={() => onDismiss()}
            style={[StyleSheet.absoluteFill, {backgroundColor: colors.scrim}]}
          />
          {children}
        </NavigationRouteContext>
      </NavigationContext>
    );
    setLayer(id, {content, isActive});
  });

  useAndroidBack(isActive, onDismiss);

  return null;
}
