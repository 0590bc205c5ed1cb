import {startOfMinute} from 'date-fns/startOfMinute';
import {type ReactElement, useState} from 'react';
import {Keyboard, StyleSheet, View} from 'react-native';
import {SelectField} from '../../components';
import {taskStrings} from '../../constants/strings/tasks';
import {spacing} from '../../constants/theme';
import {useCurrentMinute} from '../../hooks/useCurrentMinute';
import {useAdapters} from '../../hooks/useEnvironment';
import type {DateTimePickerProps} from '../../platform';
import {formatDateTime} from '../../utils/formatTime';

interface DateTimeFieldProps extends Omit<DateTimePickerProps, 'onClose'> {
  error?: string;
}

/** A field that opens the system's date and time picker, and reports whole minutes. */
export function DateTimeField({
  label,
  error,
  onChange,
  ...pickerProps
}: DateTimeFieldProps): ReactElement {
  const {DateTimePicker} = useAdapters();
  const now = useCurrentMinute();
  const [isPickerVisible, setIsPickerVisible] = useState(false);

  function togglePicker(): void {
    Keyboard.dismiss();
    setIsPickerVisible(!isPickerVisible);
  }

  return (
    <View style={styles.field}>
      <SelectField
        label={label}
        value={formatDateTime(pickerProps.value, now)}
        error={error}
        onPress={togglePicker}
      />
      {isPickerVisible && (
        <DateTimePicker
          {...pickerProps}
          label={taskStrings.formatPickerLabel(label)}
          onChange={time => onChange(startOfMinute(time).getTime())}
          onClose={() => setIsPickerVisible(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {gap: spacing.sm},
});
