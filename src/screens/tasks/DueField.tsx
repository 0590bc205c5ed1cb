import {DUE_PRESETS, getPresetDueAt} from '@pitchfolio/domain';
import {startOfDay} from 'date-fns/startOfDay';
import type {ReactElement} from 'react';
import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from 'react-hook-form';
import {View} from 'react-native';
import {Chip, ChipRow} from '../../components';
import {taskStrings} from '../../constants/strings/tasks';
import {useCurrentMinute} from '../../hooks/useCurrentMinute';
import {DateTimeField} from './DateTimeField';

interface DueFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPathByValue<Values, number>;
}

/** The due time of a task, chosen from the presets or with the picker. */
export function DueField<Values extends FieldValues>({
  control,
  name,
}: DueFieldProps<Values>): ReactElement {
  const {field, fieldState} = useController({control, name});
  const now = useCurrentMinute();
  return (
    <View>
      <DateTimeField
        label={taskStrings.dueLabel}
        value={field.value}
        // An earlier time today gets an error, where a tighter bound would silently change it.
        minimumValue={startOfDay(now).getTime()}
        error={fieldState.error?.message}
        onChange={field.onChange}
      />
      <ChipRow>
        {DUE_PRESETS.map(preset => {
          const dueAt = getPresetDueAt(preset, now);
          return (
            <Chip
              key={preset}
              label={taskStrings.presets[preset]}
              isSelected={dueAt === field.value}
              onPress={() => field.onChange(dueAt)}
            />
          );
        })}
      </ChipRow>
    </View>
  );
}
