import {useState, type ReactElement, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing, typography} from '../constants/theme';
import {FieldFrame, useFieldStyles, type FieldFrameProps} from './FieldFrame';
import {Input, type InputProps} from './Input';

export interface TextFieldProps extends InputProps, FieldFrameProps {
  /** The initial height of a multiline field. */
  minHeight?: number;
  /** A control inside the frame, after the text. */
  trailing?: ReactNode;
}

export function TextField({
  label,
  isLabelHidden,
  hint,
  helperText,
  error,
  containerStyle,
  minHeight = 96,
  trailing,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const fieldStyles = useFieldStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <FieldFrame {...{label, isLabelHidden, hint, helperText, error, containerStyle}}>
      <View
        style={[
          fieldStyles.box,
          isFocused && fieldStyles.focusedBox,
          Boolean(error) && fieldStyles.invalidBox,
          inputProps.readOnly && fieldStyles.readOnlyBox,
          inputProps.multiline && styles.multilineBox,
        ]}>
        <Input
          aria-label={inputProps.accessibilityLabel ?? label}
          // A multiline field grows, and iOS follows its cursor only if the field does not scroll.
          scrollEnabled={!inputProps.multiline}
          {...inputProps}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && [styles.multiline, {minHeight}], style]}
        />
        {trailing}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  input: {paddingHorizontal: spacing.md - 1},
  multilineBox: {flexGrow: 1},
  multiline: {
    paddingTop: 10,
    paddingBottom: 10,
    lineHeight: typography.body.lineHeight,
    verticalAlign: 'top',
  },
});
