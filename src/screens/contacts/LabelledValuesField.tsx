import {type ContactFormValues, formatDetailLabel} from '@pitchfolio/domain';
import {useState, type ReactElement} from 'react';
import {useController, useFieldArray, type Control} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';
import {Banner, Chip, IconButton, OptionSheet, SectionTitle, TextField} from '../../components';
import {cardStrings, contactFormStrings} from '../../constants/strings/contacts';
import {spacing} from '../../constants/theme';
import {showToast} from '../../store/toasts';

interface ValueListProps {
  control: Control<ContactFormValues>;
  name: 'phones' | 'emails';
  labels: string[];
  isValid(text: string): boolean;
}

/** Edits the contact's phones or emails: any number of values, each with a label. */
export function LabelledValuesField({
  maxCount,
  ...listProps
}: ValueListProps & {maxCount: number}): ReactElement {
  const {control, name, labels} = listProps;
  const {fields, append, remove} = useFieldArray({control, name});
  const strings = contactFormStrings[name];

  function addValue(): void {
    if (fields.length >= maxCount) {
      showToast({tone: 'error', message: strings.formatLimit(maxCount)});
      return;
    }
    const label = labels[Math.min(fields.length, 1)];
    append(name === 'phones' ? {label, rawText: ''} : {label, address: ''}, {
      focusName: getValuePath(name, fields.length),
    });
  }

  return (
    <View>
      <SectionTitle
        isPadded={false}
        icon={name === 'phones' ? 'phone-outline' : 'email-outline'}
        title={cardStrings[name]}
        link={{label: strings.add, icon: 'plus', onPress: addValue}}
      />
      <View style={styles.rows}>
        {fields.map((field, index) => (
          <LabelledValueRow
            key={field.id}
            {...listProps}
            index={index}
            onRemove={() => remove(index)}
          />
        ))}
      </View>
    </View>
  );
}

function getValuePath(
  name: ValueListProps['name'],
  index: number,
): `phones.${number}.rawText` | `emails.${number}.address` {
  return name === 'phones' ? `phones.${index}.rawText` : `emails.${index}.address`;
}

interface LabelledValueRowProps extends ValueListProps {
  index: number;
  onRemove(): void;
}

function LabelledValueRow({
  control,
  name,
  labels,
  isValid,
  index,
  onRemove,
}: LabelledValueRowProps): ReactElement {
  const {field, fieldState} = useController({control, name: getValuePath(name, index)});
  const label = useController({control, name: `${name}.${index}.label`}).field;
  const [isFocused, setIsFocused] = useState(false);
  const [isLabelSheetVisible, setIsLabelSheetVisible] = useState(false);
  const strings = contactFormStrings[name];
  const fieldLabel = `${strings.fieldLabel} ${index + 1}`;
  const text = field.value?.trim();

  return (
    <>
      <TextField
        ref={field.ref}
        label={fieldLabel}
        isLabelHidden
        placeholder={strings.placeholder}
        value={field.value}
        error={fieldState.error?.message}
        inputMode={name === 'phones' ? 'tel' : 'email'}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
        onChangeText={field.onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        trailing={
          <>
            <View style={styles.label}>
              <Chip
                label={formatDetailLabel(label.value)}
                accessibilityLabel={contactFormStrings.formatTypeLabel(
                  fieldLabel,
                  formatDetailLabel(label.value),
                )}
                onPress={() => setIsLabelSheetVisible(true)}
              />
            </View>
            <IconButton
              icon="close"
              color="textSecondary"
              label={contactFormStrings.formatRemoveLabel(fieldLabel)}
              onPress={onRemove}
            />
          </>
        }
      />
      {text && !isFocused && !fieldState.error && !isValid(text) ? (
        <Banner tone="warning" message={strings.invalidWarning} />
      ) : null}
      <OptionSheet
        isVisible={isLabelSheetVisible}
        title={strings.labelTitle}
        subtitle={text}
        options={[...new Set([...labels, label.value || 'other'])].map(value => ({
          value,
          label: formatDetailLabel(value),
        }))}
        value={label.value}
        onSelect={label.onChange}
        onClose={() => setIsLabelSheetVisible(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  rows: {gap: spacing.sm},
  label: {maxWidth: '30%'},
});
