import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {spacing} from '../constants/theme';
import {createThemedStyles} from '../hooks/useTheme';

interface FooterProps {
  children: ReactNode;
  bottomInset: number;
}

/** The pinned action area of a screen or sheet. */
export function Footer({children, bottomInset}: FooterProps): ReactElement {
  const styles = useStyles();
  return <View style={[styles.footer, {paddingBottom: bottomInset + spacing.md}]}>{children}</View>;
}

const useStyles = createThemedStyles(colors => ({
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
