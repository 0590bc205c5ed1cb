import type {ReactElement, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {spacing} from '../constants/theme';
import {FieldFrame, useFieldStyles, type FieldFrameProps} from './FieldFrame';
import {Icon} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface SelectFieldProps extends FieldFrameProps {
  value: string;
  placeholder?: string;
  /** Secondary text before the value, such as "To". */
  prefix?: string;
  trailing?: ReactNode;
  isDisabled?: boolean;
  onPress(): void;
}

/** A field that shows the selected value and opens a picker. */
export function SelectField({
  value,
  placeholder = '',
  prefix,
  trailing,
  isDisabled,
  onPress,
  ...frameProps
}: SelectFieldProps): ReactElement {
  const fieldStyles = useFieldStyles();
  const text = value || placeholder;
  return (
    <FieldFrame {...frameProps}>
      <Touchable
        aria-label={text ? `${frameProps.label}: ${text}` : frameProps.label}
        disabled={isDisabled}
        onPress={onPress}
        style={[fieldStyles.box, styles.box, Boolean(frameProps.error) && fieldStyles.invalidBox]}>
        {prefix ? <Text color="textSecondary">{prefix}</Text> : null}
        <Text color={value ? 'text' : 'textSecondary'} numberOfLines={1} style={styles.value}>
          {text}
        </Text>
        {trailing}
        <Icon name="chevron-down" size={20} color="text" />
      </Touchable>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  box: {gap: spacing.sm, paddingLeft: spacing.md, paddingRight: spacing.sm},
  value: {flex: 1},
});
