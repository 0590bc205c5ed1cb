import type {ReactElement} from 'react';
import {radius, sizes, type ColorName} from '../constants/theme';
import {createThemedStyles} from '../hooks/useTheme';
import {CountBadge} from './CountBadge';
import {Icon, type IconName} from './Icon';
import {Touchable} from './Touchable';

export interface IconAction {
  icon: IconName;
  /** The accessibility label. */
  label: string;
  badgeCount?: number;
  isDisabled?: boolean;
  onPress(): void;
}

interface IconButtonProps extends IconAction {
  variant?: 'plain' | 'tonal';
  color?: ColorName;
}

export function IconButton({
  icon,
  label,
  badgeCount = 0,
  isDisabled,
  onPress,
  variant = 'plain',
  color,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  const isTonal = variant === 'tonal';
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, isTonal && styles.tonal]}>
      <Icon name={icon} size={isTonal ? 20 : 24} color={color} />
      <CountBadge count={badgeCount} style={styles.badge} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  tonal: {borderRadius: radius.pill, backgroundColor: colors.tint},
  badge: {position: 'absolute', top: 3, right: 2},
}));
