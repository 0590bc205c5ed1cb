import type {ReactElement} from 'react';
import {View} from 'react-native';
import {radius, sizes, spacing} from '../constants/theme';
import {createThemedStyles} from '../hooks/useTheme';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface SwitchRowProps {
  label: string;
  description?: string;
  icon?: IconName;
  value: boolean;
  isDisabled?: boolean;
  /** Adds the screen margin, for use among full-width rows. */
  isPadded?: boolean;
  onValueChange(value: boolean): void;
}

/** A labelled switch. The whole row is the touch target. */
export function SwitchRow({
  label,
  description,
  icon,
  value,
  isDisabled,
  isPadded = false,
  onValueChange,
}: SwitchRowProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={description}
      disabled={isDisabled}
      onPress={() => onValueChange(!value)}
      style={[styles.row, isPadded && styles.padded]}>
      {icon && <Icon name={icon} size={20} />}
      <View style={styles.texts}>
        <Text variant={description ? 'bodyStrong' : 'body'}>{label}</Text>
        {description ? <Text variant="secondary">{description}</Text> : null}
      </View>
      <View style={[styles.track, value && styles.checkedTrack]}>
        <View style={styles.thumb} />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  padded: {paddingHorizontal: spacing.lg, paddingVertical: spacing.sm},
  texts: {flex: 1},
  track: {width: 44, padding: 3, borderRadius: radius.pill, backgroundColor: colors.inputBorder},
  checkedTrack: {alignItems: 'flex-end', backgroundColor: colors.primary},
  thumb: {width: 20, height: 20, borderRadius: radius.pill, backgroundColor: colors.onPrimary},
}));
