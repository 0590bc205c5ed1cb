import {useEffect, useState, type ReactElement, type Ref} from 'react';
import {TextInput, type TextInputProps} from 'react-native';
import {MAX_FONT_SCALE, typography} from '../constants/theme';
import {createThemedStyles, useTheme} from '../hooks/useTheme';

export interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** A themed TextInput without a frame. */
export function Input({value, onChangeText, style, ...props}: InputProps): ReactElement {
  const styles = useStyles();
  const {colors} = useTheme();
  // Inside an Overlay, `value` arrives one commit after the keystroke. Without pendingText,
  // TextInput would restore the previous text for that commit and move the cursor.
  const [pendingText, setPendingText] = useState<string | null>(null);
  useEffect(() => setPendingText(null), [pendingText]);

  function handleChangeText(text: string): void {
    setPendingText(text);
    onChangeText?.(text);
  }

  return (
    <TextInput
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.textSecondary}
      {...props}
      value={pendingText ?? value}
      onChangeText={handleChangeText}
      style={[styles.input, style]}
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    padding: 0,
    // The surrounding frame draws the focus state.
    outlineStyle: 'solid',
    outlineWidth: 0,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: colors.text,
  },
}));
