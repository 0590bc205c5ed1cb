import {
  MERGE_FIELD_LABELS,
  MERGE_FIELDS,
  type MergeField,
  type PlaybookItemDetails,
} from '@pitchfolio/domain';
import {type ReactElement, useState} from 'react';
import type {Control} from 'react-hook-form';
import {ScrollView, StyleSheet, View} from 'react-native';
import {Chip, FormTextField} from '../../components';
import {commonStrings} from '../../constants/strings/common';
import {itemStrings} from '../../constants/strings/playbooks';
import {spacing} from '../../constants/theme';
import {useCursorInsertion} from '../../hooks/playbooks/useCursorInsertion';

const COMMON_FIELDS: MergeField[] = ['firstName', 'org', 'title', 'senderName'];
const CHIP_FIELDS = [...new Set([...COMMON_FIELDS, ...MERGE_FIELDS])];

interface ItemTextFieldsProps {
  control: Control<PlaybookItemDetails>;
  smsLength: string;
  onFocusField(name: 'subject' | 'body'): void;
}

/** The subject and the message, with chips that insert a merge field in the one last focused. */
export function ItemTextFields({
  control,
  smsLength,
  onFocusField,
}: ItemTextFieldsProps): ReactElement {
  const [activeName, setActiveName] = useState<'subject' | 'body'>('body');
  const insertions = {
    subject: useCursorInsertion(control, 'subject'),
    body: useCursorInsertion(control, 'body'),
  };

  function insertField(field: MergeField): void {
    insertions[activeName].insertText(`{{${field}}}`);
    onFocusField(activeName);
  }

  return (
    <>
      <FormTextField
        {...insertions.subject.inputProps}
        control={control}
        name="subject"
        label={itemStrings.subject}
        hint={commonStrings.optional}
        placeholder={itemStrings.subjectPlaceholder}
        autoCapitalize="sentences"
        autoComplete="off"
        returnKeyType="next"
        submitBehavior="submit"
        onFocus={() => setActiveName('subject')}
        onSubmitEditing={() => onFocusField('body')}
      />
      <View>
        <FormTextField
          {...insertions.body.inputProps}
          control={control}
          name="body"
          label={itemStrings.message}
          hint={smsLength}
          placeholder={itemStrings.messagePlaceholder}
          multiline
          autoCapitalize="sentences"
          autoComplete="off"
          onFocus={() => setActiveName('body')}
        />
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="always"
          showsHorizontalScrollIndicator={false}
          style={styles.chipScroller}
          contentContainerStyle={styles.chips}>
          {CHIP_FIELDS.map(field => (
            <Chip
              key={field}
              label={`+ ${MERGE_FIELD_LABELS[field]}`}
              accessibilityLabel={itemStrings.formatInsertField(MERGE_FIELD_LABELS[field])}
              onPress={() => insertField(field)}
            />
          ))}
        </ScrollView>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  chipScroller: {marginHorizontal: -spacing.lg, marginBottom: -spacing.xs},
  chips: {gap: 6, paddingHorizontal: spacing.lg, paddingTop: spacing.xs},
});
