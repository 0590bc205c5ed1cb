import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {sizes, spacing} from '../constants/theme';
import {Icon} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

const ICONS = {
  square: {checked: 'checkbox-marked', unchecked: 'checkbox-blank-outline'},
  circle: {checked: 'check-circle', unchecked: 'circle-outline'},
} as const;

interface CheckMarkProps {
  isChecked: boolean;
  shape?: keyof typeof ICONS;
}

/** The mark alone, for a Row that is itself the checkbox. */
export function CheckMark({isChecked, shape = 'square'}: CheckMarkProps): ReactElement {
  const {checked, unchecked} = ICONS[shape];
  return (
    <Icon
      name={isChecked ? checked : unchecked}
      size={24}
      color={isChecked ? 'primary' : 'textSecondary'}
    />
  );
}

interface CheckboxProps extends CheckMarkProps {
  label: string;
  isLabelHidden?: boolean;
  onChange(isChecked: boolean): void;
}

export function Checkbox({
  label,
  isLabelHidden = false,
  isChecked,
  shape,
  onChange,
}: CheckboxProps): ReactElement {
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      style={styles.checkbox}>
      <CheckMark isChecked={isChecked} shape={shape} />
      {!isLabelHidden && <Text style={styles.label}>{label}</Text>}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  checkbox: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  label: {flex: 1},
});
