import {
  buildMergeValues,
  composeMessage,
  isMediaRequired,
  measureSms,
  normalizeMediaUrl,
} from '@pitchfolio/domain';
import {type ReactElement, useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  Button,
  ButtonRow,
  FormTextField,
  type IconAction,
  Screen,
  SelectorStrip,
  TopBar,
} from '../../components';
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
import {MediaLinkField} from './MediaLinkField';
import {MessagePreview} from './MessagePreview';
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

  const mediaUrl = normalizeMediaUrl(values.mediaUrl ?? '');
  const mergeValues = contact ? buildMergeValues(contact, profile, mediaUrl) : PLACEHOLDER_VALUES;
  const message = composeMessage(
    {...values, mediaUrl},
    {...mergeValues, mediaUrl: mediaUrl ?? PLACEHOLDER_VALUES.mediaUrl},
  );
  const smsLength = useMemo(
    () => message.text && formatSmsLength(measureSms(message.text)),
    [message.text],
  );
  const actions: IconAction[] = item
    ? [
        {
          icon: 'trash-can-outline',
          label: itemStrings.delete,
          onPress: () => deleteItem(item, form.closeEditor),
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
          <Button label={commonStrings.save} isBusy={form.isSaving} onPress={form.submitForm} />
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
        <MediaLinkField
          control={control}
          name="mediaUrl"
          hint={
            !values.mediaUrl &&
            (isMediaRequired(values.kind) ? itemStrings.linkNeeded : commonStrings.optional)
          }
        />
        <MessagePreview
          subject={values.subject && message.subject}
          text={message.text}
          mediaUrl={mediaUrl}
          emptyField={message.emptyFields.at(0)}
          contact={contact}
          preferredIndustry={playbook?.industry}
          onSelectContact={setContact}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fields: {gap: spacing.md, padding: spacing.lg, paddingTop: spacing.md},
});
