import {NavigationContext, NavigationRouteContext} from '@react-navigation/native';
import {useContext, useEffect, useId, useLayoutEffect, useRef, type ReactNode} from 'react';
import {BackHandler, Keyboard, Platform, Pressable, StyleSheet} from 'react-native';
import {commonStrings} from '../constants/strings/common';
import {useTheme} from '../hooks/useTheme';
import {OverlayContext} from './OverlayHost';

interface OverlayProps {
  children: ReactNode;
  /** Called for a tap on the scrim and for Android's back button. */
  onDismiss(): void;
}

/**
 * While mounted, renders a scrim and `children` in the nearest OverlayHost. `children` sees the
 * contexts above that host and the navigation and route of the screen that opened it.
 */
export function Overlay({children, onDismiss}: OverlayProps): null {
  const id = useId();
  const {colors} = useTheme();
  const navigation = useContext(NavigationContext);
  const route = useContext(NavigationRouteContext);
  const setLayer = useContext(OverlayContext);
  const onDismissRef = useRef(onDismiss);
  if (!setLayer) {
    throw new Error('Overlay must be rendered inside an OverlayHost');
  }

  useLayoutEffect(() => {
    Keyboard.dismiss();
    return () => setLayer(id, null);
  }, [id, setLayer]);

  useLayoutEffect(() => {
    onDismissRef.current = onDismiss;
    setLayer(
      id,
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
      </NavigationContext>,
    );
  });

  // BackHandler calls the newest listener first, so subscribing once keeps the top overlay first.
  useEffect(() => {
    if (Platform.OS !== 'android') {
      return undefined;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onDismissRef.current();
      return true;
    });
    return () => subscription.remove();
  }, []);

  return null;
}
