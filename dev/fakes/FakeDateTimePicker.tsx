import {format} from 'date-fns/format';
import {isValid} from 'date-fns/isValid';
import {parse} from 'date-fns/parse';
import {type ReactElement, useState} from 'react';
import {StyleSheet, Text, TextInput, View} from 'react-native';
import type {DateTimePickerProps} from '../../src/platform';
import {useSystemColors} from './useSystemColors';

const INPUT_FORMAT = 'yyyy-MM-dd HH:mm';

/** Returns the text that selects `time` in the fake picker. */
export function formatPickerInput(time: number): string {
  return format(time, INPUT_FORMAT);
}

/**
 * A text field, labelled `label`, that takes a local time as `yyyy-MM-dd HH:mm`. Like the iOS
 * picker it reports each valid change, clamped to the bounds. Submitting it calls `onClose`.
 */
export function FakeDateTimePicker(props: DateTimePickerProps): ReactElement {
  const {label, value, minimumValue = -Infinity, maximumValue = Infinity} = props;
  const colors = useSystemColors();
  const [incompleteText, setIncompleteText] = useState<string | null>(null);

  function handleChangeText(text: string): void {
    const date = parse(text, INPUT_FORMAT, value);
    if (text.length !== INPUT_FORMAT.length || !isValid(date)) {
      setIncompleteText(text);
      return;
    }
    setIncompleteText(null);
    props.onChange(Math.min(Math.max(date.getTime(), minimumValue), maximumValue));
  }

  return (
    <View style={[styles.container, {backgroundColor: colors.fill}]}>
      <TextInput
        accessibilityLabel={label}
        value={incompleteText ?? formatPickerInput(value)}
        onChangeText={handleChangeText}
        onSubmitEditing={props.onClose}
        style={[styles.input, {color: colors.text}]}
      />
      <Text style={[styles.hint, {color: colors.secondaryText}]}>year-month-day hour:minute</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {borderRadius: 8, paddingHorizontal: 12, paddingBottom: 12, paddingTop: 4},
  input: {minHeight: 44, fontFamily: 'Roboto-Medium', fontSize: 20, textAlign: 'center'},
  hint: {fontFamily: 'Roboto-Regular', fontSize: 12, textAlign: 'center'},
});
