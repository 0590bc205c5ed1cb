import {DefaultTheme, NavigationContainer, type Theme} from '@react-navigation/native';
import {useMemo, type ReactElement, type ReactNode} from 'react';
import {useTheme} from '../hooks/useTheme';

export function ThemedNavigationContainer({children}: {children: ReactNode}): ReactElement {
  const {isDark, colors} = useTheme();
  const navigationTheme = useMemo<Theme>(
    () => ({
      dark: isDark,
      fonts: DefaultTheme.fonts,
      colors: {
        primary: colors.primary,
        background: colors.background,
        card: colors.surface,
        text: colors.text,
        border: colors.border,
        notification: colors.accent,
      },
    }),
    [isDark, colors],
  );
  return <NavigationContainer theme={navigationTheme}>{children}</NavigationContainer>;
}
