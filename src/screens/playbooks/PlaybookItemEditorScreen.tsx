import {
  buildMergeValues,
  composeMessage,
  getDisplayName,
  isMediaRequired,
  measureSms,
  MERGE_FIELD_LABELS,
  normalizeMediaUrl,
} from '@pitchfolio/domain';
import {type ReactElement, useMemo, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  Button,
  ButtonRow,
  FieldFrame,
  FormTextField,
  type IconAction,
  Screen,
  SelectorStrip,
  TopBar,
} from '../../components';
import {ContactPickerSheet} from '../../components/ContactPickerSheet';
import {commonStrings} from '../../constants/strings/common';
import {itemStrings, playbookStrings} from '../../constants/strings/playbooks';
import {formatSmsLength} from '../../constants/strings/sharing';
import {spacing} from '../../constants/theme';
import {useItemCommands} from '../../hooks/playbooks/useItemCommands';
import {useItemForm} from '../../hooks/playbooks/useItemForm';
import {usePlaybook} from '../../hooks/playbooks/usePlaybooks';
import {usePreviewContact} from '../../hooks/playbooks/usePreviewContact';
import {useProfile} from '../../hooks/useProfile';
import type {StackScreenProps} from '../../navigation/types';
import {ItemKindStrip} from './ItemKindStrip';
import {ItemTextFields} from './ItemTextFields';
import {MessageBubble} from './MessageBubble';
import {PLACEHOLDER_VALUES} from './placeholderValues';
import {UnknownFieldsBanner} from './UnknownFieldsBanner';

export function PlaybookItemEditorScreen({
  route,
  navigation,
}: StackScreenProps<'PlaybookItemEditor'>): ReactElement {
  const {playbookId, item = null} = route.params;
  const profile = useProfile();
  const {data: playbook} = usePlaybook(playbookId);
  const {control, values, ...form} = useItemForm(playbookId, item);
  const {deleteItem} = useItemCommands();
  const [contact, setContact] = usePreviewContact(playbook?.industry ?? null);
  const [isPickerVisible, setIsPickerVisible] = useState(false);

  const mediaUrl = normalizeMediaUrl(values.mediaUrl ?? '');
  const mergeValues = contact ? buildMergeValues(contact, profile, mediaUrl) : PLACEHOLDER_VALUES;
  const message = composeMessage(
    {...values, mediaUrl},
    {...mergeValues, mediaUrl: mediaUrl ?? PLACEHOLDER_VALUES.mediaUrl},
  );
  const smsLength = useMemo(() => formatSmsLength(measureSms(message.text)), [message.text]);
  const emptyField = message.emptyFields.at(0);
  const actions: IconAction[] = item
    ? [
        {
          icon: 'trash-can-outline',
          label: itemStrings.delete,
          onPress: () => deleteItem(item, form.close),
        },
      ]
    : [];

  return (
    <Screen
      topBar={<TopBar title={item ? itemStrings.edit : itemStrings.newItem} actions={actions} />}
      isPadded={false}
      footer={
        <ButtonRow>
          <Button variant="tonal" label={commonStrings.cancel} onPress={navigation.goBack} />
          <Button label={commonStrings.save} isBusy={form.isSaving} onPress={form.submit} />
        </ButtonRow>
      }>
      {/* The strips scroll: pinned, they would leave a small phone no room above its keyboard. */}
      <SelectorStrip
        icon="book-open-page-variant-outline"
        label={playbook?.name ?? playbookStrings.fallbackTitle}
      />
      <ItemKindStrip control={control} />
      <View style={styles.fields}>
        <FormTextField
          control={control}
          name="title"
          label={itemStrings.title}
          placeholder={itemStrings.titlePlaceholder}
          autoCapitalize="sentences"
          autoComplete="off"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.focusField('subject')}
        />
        <ItemTextFields control={control} smsLength={smsLength} onFocusField={form.focusField} />
        <UnknownFieldsBanner unknownFields={message.unknownFields} />
        <FormTextField
          control={control}
          name="mediaUrl"
          label={itemStrings.link}
          hint={
            !values.mediaUrl &&
            (isMediaRequired(values.kind) ? itemStrings.linkNeeded : commonStrings.optional)
          }
          placeholder={itemStrings.linkPlaceholder}
          inputMode="url"
          autoCapitalize="none"
          autoComplete="url"
          autoCorrect={false}
          returnKeyType="done"
        />
        <FieldFrame
          helperText={
            emptyField && itemStrings.formatEmptyField(MERGE_FIELD_LABELS[emptyField], emptyField)
          }
          label={
            contact ? itemStrings.formatPreviewTitle(getDisplayName(contact)) : itemStrings.preview
          }
          hint={
            contact && (
              <Button
                variant="text"
                label={itemStrings.changeContact}
                accessibilityLabel={itemStrings.choosePreviewContact}
                onPress={() => setIsPickerVisible(true)}
              />
            )
          }>
          <MessageBubble
            subject={values.subject && message.subject}
            text={message.text}
            mediaUrl={mediaUrl}
          />
        </FieldFrame>
      </View>
      <ContactPickerSheet
        isVisible={isPickerVisible}
        title={itemStrings.choosePreviewContact}
        preferredIndustry={playbook?.industry}
        onSelect={setContact}
        onClose={() => setIsPickerVisible(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  fields: {gap: spacing.md, padding: spacing.lg, paddingTop: spacing.md},
});
