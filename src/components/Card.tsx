import type {ReactElement, ReactNode} from 'react';
import {View, type StyleProp, type ViewStyle} from 'react-native';
import {radius, spacing} from '../constants/theme';
import {createThemedStyles} from '../hooks/useTheme';
import {Touchable} from './Touchable';

interface CardProps {
  children: ReactNode;
  /** False for a card that contains rows. */
  isPadded?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
  onPress?(): void;
}

export function Card({
  children,
  isPadded = true,
  accessibilityLabel,
  style,
  onPress,
}: CardProps): ReactElement {
  const styles = useStyles();
  const cardStyle = [styles.card, isPadded && styles.padded, style];
  return onPress ? (
    <Touchable aria-label={accessibilityLabel} onPress={onPress} style={cardStyle}>
      {children}
    </Touchable>
  ) : (
    <View aria-label={accessibilityLabel} style={cardStyle}>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  padded: {padding: spacing.lg},
}));
