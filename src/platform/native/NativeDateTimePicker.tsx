import DateTimePicker, {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {type ReactElement, useEffect, useEffectEvent} from 'react';
import {Platform, StyleSheet} from 'react-native';
import type {DateTimePickerProps} from '../views';

function getDateBounds({minimumValue, maximumValue}: DateTimePickerProps): {
  minimumDate?: Date;
  maximumDate?: Date;
} {
  return {
    minimumDate: minimumValue === undefined ? undefined : new Date(minimumValue),
    maximumDate: maximumValue === undefined ? undefined : new Date(maximumValue),
  };
}

/** Android has no combined picker, so a time dialog follows a date dialog. */
function AndroidDialogs(props: DateTimePickerProps): null {
  const closePicker = useEffectEvent(() => props.onClose());

  const reportTime = useEffectEvent((date: Date) => {
    // The time dialog ignores the bounds.
    const {minimumValue = -Infinity, maximumValue = Infinity} = props;
    props.onChange(Math.min(Math.max(date.getTime(), minimumValue), maximumValue));
    props.onClose();
  });

  const openDialogs = useEffectEvent(() => {
    const closeHandlers = {
      onDismiss: () => closePicker(),
      onError(error: Error) {
        console.error('Opening the date picker failed', error);
        closePicker();
      },
    };
    DateTimePickerAndroid.open({
      ...closeHandlers,
      ...getDateBounds(props),
      mode: 'date',
      value: new Date(props.value),
      onValueChange: (_dateEvent, day) =>
        DateTimePickerAndroid.open({
          ...closeHandlers,
          mode: 'time',
          value: day,
          onValueChange: (_timeEvent, date) => reportTime(date),
        }),
    });
  });

  useEffect(() => {
    openDialogs();
    return () => {
      void DateTimePickerAndroid.dismiss('date');
      void DateTimePickerAndroid.dismiss('time');
    };
  }, []);
  return null;
}

export function NativeDateTimePicker(props: DateTimePickerProps): ReactElement {
  if (Platform.OS === 'android') {
    return <AndroidDialogs {...props} />;
  }
  return (
    <DateTimePicker
      {...getDateBounds(props)}
      accessibilityLabel={props.label}
      mode="datetime"
      display="spinner"
      value={new Date(props.value)}
      onValueChange={(_event, date) => props.onChange(date.getTime())}
      style={styles.picker}
    />
  );
}

const styles = StyleSheet.create({
  picker: {alignSelf: 'center'},
});
