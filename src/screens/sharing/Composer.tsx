import {selectDefaultPlaybook} from '@pitchfolio/domain';
import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Banner, EmptyState, Screen, SegmentedControl, TopBar} from '../../components';
import {CHANNEL_LABELS, composerStrings} from '../../constants/strings/sharing';
import {spacing} from '../../constants/theme';
import {getShortName} from '../../hooks/sharing/getShortName';
import type {ComposerData} from '../../hooks/sharing/useComposerData';
import {useSendForm} from '../../hooks/sharing/useSendForm';
import {type ComposerStart, useShareDraft} from '../../hooks/sharing/useShareDraft';
import {ItemLinkSheet} from '../playbooks/ItemLinkSheet';
import {AddressField} from './AddressField';
import {ComposerFooter} from './ComposerFooter';
import {ComposerStrips} from './ComposerStrips';
import {ItemPicker} from './ItemPicker';
import {MessageExtras} from './MessageExtras';
import {MessageFields} from './MessageFields';
import {RestoredDraftBanner} from './RestoredDraftBanner';

const CHANNEL_OPTIONS = (['sms', 'email'] as const).map(value => ({
  value,
  label: CHANNEL_LABELS[value],
}));

interface ComposerProps {
  data: ComposerData;
  start: ComposerStart;
}

/** Lists a playbook's items until one is chosen, and then shows its message. */
export function Composer({data, start}: ComposerProps): ReactElement {
  const {contact, playbooks, pastShares} = data;
  const navigation = useNavigation();
  const draft = useShareDraft(data, start);
  const form = useSendForm(data, draft);
  const [chosenPlaybookId, setChosenPlaybookId] = useState<string>();

  const {message} = draft;
  const name = getShortName(contact);
  const topBar = <TopBar title={composerStrings.formatTitle(name)} />;
  const playbook =
    playbooks.find(({id}) => id === (chosenPlaybookId ?? message?.item.playbookId)) ??
    selectDefaultPlaybook(playbooks, contact.industry, pastShares);
  const optOutBanner = contact.isOptedOut && (
    <Banner
      tone="danger"
      icon="account-cancel-outline"
      message={composerStrings.formatOptedOut(name)}
      style={styles.pinnedBanner}
    />
  );
  const strips = playbook && (
    <ComposerStrips
      data={data}
      draft={draft}
      playbook={playbook}
      onChoosePlaybook={setChosenPlaybookId}
    />
  );

  if (!message) {
    return (
      <Screen topBar={topBar} strips={optOutBanner} isPadded={false}>
        {strips}
        {playbook ? (
          <ItemPicker playbook={playbook} pastShares={pastShares} onSelect={draft.selectItem} />
        ) : (
          <EmptyState
            icon="book-open-page-variant-outline"
            title={composerStrings.noPlaybooksTitle}
            message={composerStrings.noPlaybooksMessage}
            action={{
              label: composerStrings.openPlaybooks,
              onPress: () => navigation.navigate('Tabs', {screen: 'Playbooks'}, {pop: true}),
            }}
          />
        )}
      </Screen>
    );
  }

  // The strips scroll: pinned, they would leave a small phone little room for the message.
  return (
    <Screen
      key="message"
      topBar={topBar}
      strips={optOutBanner}
      footer={<ComposerFooter data={data} channel={draft.channel} form={form} />}
      isPadded={false}>
      {strips}
      <View style={styles.fields}>
        {draft.isRestored && <RestoredDraftBanner onDiscard={draft.discardEdits} />}
        <SegmentedControl
          options={CHANNEL_OPTIONS}
          value={draft.channel}
          onChange={draft.selectChannel}
        />
        <AddressField data={data} draft={draft} form={form} />
        <MessageFields
          key={message.item.id}
          data={data}
          draft={draft}
          message={message}
          errors={form.errors}
        />
        <MessageExtras data={data} message={message} form={form} channel={draft.channel} />
      </View>
      {form.openSheet === 'addLink' && (
        <ItemLinkSheet
          item={message.item}
          initialUrl={message.mediaUrl}
          onSave={mediaUrl => draft.editMessage({mediaUrl})}
          onClose={() => form.setOpenSheet(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  pinnedBanner: {borderRadius: 0, paddingLeft: spacing.lg},
  fields: {gap: spacing.md, padding: spacing.lg, paddingTop: spacing.md},
});
