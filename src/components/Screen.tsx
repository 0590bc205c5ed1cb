import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {useContext, type ReactElement, type ReactNode} from 'react';
import {KeyboardAvoidingView, StatusBar, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createThemedStyles, useTheme} from '../hooks/useTheme';
import {Footer} from './Footer';
import {ScrollBody} from './ScrollBody';

interface ScreenProps {
  /** A TopBar or TabTopBar. Without one the screen has the surface colour, as Sign in does. */
  topBar?: ReactNode;
  /** Strips and banners pinned under the top bar. */
  strips?: ReactNode;
  children: ReactNode;
  /** Pinned above the keyboard and the bottom inset. */
  footer?: ReactNode;
  floatingButton?: ReactNode;
  /** False when `children` is a list that scrolls itself. */
  isScrollable?: boolean;
  /** False for full-width rows. Applies to a scrollable body only. */
  isPadded?: boolean;
}

export function Screen({
  topBar,
  strips,
  children,
  footer,
  floatingButton,
  isScrollable = true,
  isPadded = true,
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const {isDark} = useTheme();
  const insets = useSafeAreaInsets();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = isAboveTabBar ? 0 : insets.bottom;

  // Edge-to-edge Android does not resize the window for the keyboard, so both systems use padding.
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={[
        styles.screen,
        {paddingLeft: insets.left, paddingRight: insets.right},
        !topBar && [styles.plainScreen, {paddingTop: insets.top}],
      ]}>
      {topBar ?? <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />}
      {strips}
      <View style={[styles.body, !footer && {marginBottom: bottomInset}]}>
        {isScrollable ? <ScrollBody isPadded={isPadded}>{children}</ScrollBody> : children}
        {floatingButton}
      </View>
      {footer ? <Footer bottomInset={bottomInset}>{footer}</Footer> : null}
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(colors => ({
  screen: {flex: 1, backgroundColor: colors.background},
  plainScreen: {backgroundColor: colors.surface},
  body: {flex: 1},
}));
