import {
  type Channel,
  type DraftMessage,
  formatMediaUrl,
  isSharePending,
  type PastShare,
} from '@pitchfolio/domain';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Banner, Button, Card, Checkbox, Icon, IconButton, Row} from '../../components';
import {ITEM_KINDS} from '../../constants/itemKinds';
import {itemStrings} from '../../constants/strings/playbooks';
import {composerStrings} from '../../constants/strings/sharing';
import {spacing} from '../../constants/theme';
import {describeUnfilledFields} from '../../hooks/sharing/describeUnfilledFields';
import {getShortName} from '../../hooks/sharing/getShortName';
import type {ComposerData} from '../../hooks/sharing/useComposerData';
import type {SendForm} from '../../hooks/sharing/useSendForm';
import {useCurrentMinute} from '../../hooks/useCurrentMinute';
import {formatDate} from '../../utils/formatTime';
import {useCopyTextAction} from './useCopyTextAction';

interface MessageExtrasProps {
  data: ComposerData;
  message: DraftMessage;
  channel: Channel;
  form: SendForm;
}

function describeEarlierShare(share: PastShare, name: string, now: number): string {
  return isSharePending(share)
    ? composerStrings.formatAlreadyQueued(name)
    : composerStrings.formatAlreadySent(name, formatDate(share.createdAt, now));
}

/** What follows the message: its warnings, its link and the copy options. */
export function MessageExtras({data, message, channel, form}: MessageExtrasProps): ReactElement {
  const navigation = useNavigation();
  const now = useCurrentMinute();
  const copyAction = useCopyTextAction(message.finalText);
  const {item, mediaUrl} = message;
  const kind = ITEM_KINDS[item.kind];
  const warning = describeUnfilledFields(message);
  const earlierShare = data.pastShares.find(share => share.itemId === item.id);
  const openLinkSheet = (): void => form.setOpenSheet('addLink');

  return (
    <>
      {warning !== '' && <Banner tone="warning" icon="alert-outline" message={warning} />}
      {earlierShare && (
        <Banner
          tone="warning"
          message={describeEarlierShare(earlierShare, getShortName(data.contact), now)}
        />
      )}
      {message.isLinkMissing && (
        <Banner
          icon="link-variant-plus"
          message={composerStrings.formatLinkMissing(kind.label)}
          action={{label: itemStrings.addLink, onPress: openLinkSheet}}
        />
      )}
      {mediaUrl !== null && (
        <Card isPadded={false}>
          <Row
            role="link"
            icon={kind.icon}
            title={kind.label}
            subtitle={formatMediaUrl(mediaUrl)}
            trailing={<Icon name="open-in-new" size={20} color="textSecondary" />}
            trailingControl={
              item.mediaUrl === null && (
                <IconButton
                  variant="tonal"
                  icon="pencil-outline"
                  label={itemStrings.changeLink}
                  onPress={openLinkSheet}
                />
              )
            }
            hasDivider={false}
            onPress={() => navigation.navigate('MediaViewer', {url: mediaUrl, title: item.title})}
          />
        </Card>
      )}
      <View style={styles.copyOptions}>
        <View style={styles.checkbox}>
          {channel === 'email' && (
            <Checkbox
              label={composerStrings.sendCopy}
              isChecked={form.isCopyRequested}
              onChange={form.setIsCopyRequested}
            />
          )}
        </View>
        <Button variant="text" {...copyAction} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  copyOptions: {flexDirection: 'row', alignItems: 'center', marginVertical: -spacing.sm},
  checkbox: {flex: 1},
});
