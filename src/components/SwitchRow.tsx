import type {ReactElement} from 'react';
import {StyleSheet, Switch, View} from 'react-native';
import {sizes, spacing} from '../constants/theme';
import {useTheme} from '../hooks/useTheme';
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
  const {colors} = useTheme();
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
        <Text>{label}</Text>
        {description ? <Text variant="secondary">{description}</Text> : null}
      </View>
      <View aria-hidden style={styles.switch}>
        <Switch
          value={value}
          trackColor={{false: colors.inputBorder, true: colors.primary}}
          thumbColor={colors.onTopBar}
          ios_backgroundColor={colors.inputBorder}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  padded: {paddingHorizontal: spacing.lg, paddingVertical: spacing.sm},
  texts: {flex: 1},
  switch: {pointerEvents: 'none'},
});
