import {MAX_EMAIL_COUNT, MAX_PHONE_COUNT} from '@pitchfolio/domain';
import type {ReactElement} from 'react';
import {useFieldArray} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';
import {Button, FormTextField, IconButton} from '../../components';
import {profileStrings} from '../../constants/strings/profile';
import {spacing} from '../../constants/theme';
import type {ProfileForm} from '../../hooks/profile/useProfileForm';

const LIST_OPTIONS = {
  phones: {inputType: 'tel', maxCount: MAX_PHONE_COUNT},
  emails: {inputType: 'email', maxCount: MAX_EMAIL_COUNT},
} as const;

interface ProfileListFieldProps {
  form: ProfileForm;
  name: keyof typeof LIST_OPTIONS;
  /** By row index. */
  warnings?: (string | undefined)[];
  onSubmitLastRow(): void;
}

export function ProfileListField({
  form,
  name,
  warnings,
  onSubmitLastRow,
}: ProfileListFieldProps): ReactElement {
  const {fields, append, remove} = useFieldArray({control: form.control, name});
  const {inputType, maxCount} = LIST_OPTIONS[name];
  const strings = profileStrings[name];

  function focusNextField(index: number): void {
    if (index + 1 < fields.length) {
      form.setFocus(`${name}.${index + 1}.value`);
    } else {
      onSubmitLastRow();
    }
  }

  return (
    <View style={styles.list}>
      {fields.map((field, index) => (
        <FormTextField
          key={field.id}
          control={form.control}
          name={`${name}.${index}.value`}
          label={strings.formatLabel(index)}
          helperText={warnings?.[index]}
          inputMode={inputType}
          autoComplete={inputType}
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => focusNextField(index)}
          trailing={
            fields.length > 1 && (
              <IconButton
                icon="close"
                color="textSecondary"
                label={profileStrings.formatRemove(strings.formatLabel(index))}
                onPress={() => remove(index)}
              />
            )
          }
        />
      ))}
      {fields.length < maxCount && (
        <Button
          variant="text"
          icon="plus"
          label={strings.add}
          onPress={() => append({value: ''})}
          style={styles.add}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: {gap: spacing.md},
  add: {alignSelf: 'flex-start', marginVertical: -spacing.md},
});
