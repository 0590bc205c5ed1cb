import type {ReactElement} from 'react';
import {View, type StyleProp, type ViewStyle} from 'react-native';
import {fonts, radius, spacing} from '../constants/theme';
import {createThemedStyles} from '../hooks/useTheme';
import {formatCappedCount} from '../utils/formatCappedCount';
import {Text} from './Text';

const MAX_DISPLAYED_COUNT = 99;

interface CountBadgeProps {
  count: number;
  style?: StyleProp<ViewStyle>;
}

/** A gold counter. Renders nothing when `count` is 0. */
export function CountBadge({count, style}: CountBadgeProps): ReactElement | null {
  const styles = useStyles();
  if (count === 0) {
    return null;
  }
  return (
    <View style={[styles.badge, style]}>
      <Text variant="tabLabel" color="onAccent" maxFontSizeMultiplier={1.3} style={styles.count}>
        {formatCappedCount(count, MAX_DISPLAYED_COUNT)}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  badge: {
    minWidth: 18,
    minHeight: 18,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
  },
  count: {fontFamily: fonts.bold},
}));
