import type {ReactElement} from 'react';
import {radius, shadows, spacing} from '../constants/theme';
import {createThemedStyles} from '../hooks/useTheme';
import type {ButtonAction} from './Button';
import {Icon} from './Icon';
import {Touchable} from './Touchable';

const DIAMETER = 56;

/** The bottom padding that lets a list scroll clear of the button. */
export const FLOATING_BUTTON_INSET = DIAMETER + 2 * spacing.lg;

export function FloatingButton({label, icon = 'plus', onPress}: ButtonAction): ReactElement {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.button}>
      <Icon name={icon} size={26} color="onAccent" />
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  button: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.lg,
    width: DIAMETER,
    height: DIAMETER,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
    boxShadow: shadows.high,
  },
}));
