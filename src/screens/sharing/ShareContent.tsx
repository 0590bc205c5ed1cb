import {formatPhoneNumber} from '@pitchfolio/domain';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Avatar, Card, Row, SectionTitle, Text} from '../../components';
import {PropertyRow} from '../../components/PropertyRow';
import {ShareStatusBadge} from '../../components/ShareStatusBadge';
import {shareStatusStrings} from '../../constants/strings/shareStatus';
import {CHANNEL_LABELS, composerStrings} from '../../constants/strings/sharing';
import {spacing} from '../../constants/theme';
import type {ShareRecord} from '../../hooks/sharing/useShareRecords';
import {useCurrentMinute} from '../../hooks/useCurrentMinute';
import {useRegionCode} from '../../hooks/useProfile';
import {formatDateTime} from '../../utils/formatTime';
import {useCopyTextAction} from './useCopyTextAction';

/** What was sent, where, when, and with what result. */
export function ShareContent({record}: {record: ShareRecord}): ReactElement {
  const {share, contactId, recipientName} = record;
  const navigation = useNavigation();
  const now = useCurrentMinute();
  const regionCode = useRegionCode();
  const copyAction = useCopyTextAction(share.finalText);
  const phone = {rawText: share.address, e164: share.address, extension: null};

  return (
    <>
      <Card isPadded={false}>
        <Row
          leading={<Avatar name={recipientName} size={40} />}
          title={recipientName}
          subtitle={share.channel === 'sms' ? formatPhoneNumber(phone, regionCode) : share.address}
          numberOfLines={0}
          hasChevron={contactId !== null}
          onPress={contactId ? () => navigation.navigate('ContactDetail', {contactId}) : undefined}
        />
        <View style={styles.properties}>
          <PropertyRow label={shareStatusStrings.status}>
            <ShareStatusBadge share={share} />
          </PropertyRow>
          <PropertyRow label={composerStrings.item}>{share.itemTitle}</PropertyRow>
          <PropertyRow label={shareStatusStrings.channel}>
            {CHANNEL_LABELS[share.channel]}
          </PropertyRow>
          <PropertyRow label={shareStatusStrings.time}>
            {formatDateTime(share.sentAt ?? share.createdAt, now)}
          </PropertyRow>
        </View>
      </Card>
      <View>
        <SectionTitle
          icon={share.channel === 'sms' ? 'message-text-outline' : 'email-outline'}
          title={composerStrings.message}
          link={copyAction}
          isPadded={false}
        />
        <Card style={styles.message}>
          {share.subject !== null && (
            <Text variant="bodyStrong" selectable>
              {share.subject}
            </Text>
          )}
          <Text selectable>{share.finalText}</Text>
        </Card>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  properties: {gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md},
  message: {gap: spacing.md},
});
