import {formatPhoneNumber} from '@pitchfolio/domain';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Avatar, Card, Row, SectionTitle, Text} from '../../components';
import {ShareStatusBadge} from '../../components/ShareStatusBadge';
import {shareStatusStrings} from '../../constants/strings/shareStatus';
import {CHANNEL_LABELS, composerStrings} from '../../constants/strings/sharing';
import {spacing} from '../../constants/theme';
import type {ShareRecord} from '../../hooks/sharing/useShareRecords';
import {useCurrentMinute} from '../../hooks/useCurrentMinute';
import {useRegionCode} from '../../hooks/useProfile';
import {formatDateTime} from '../../utils/formatTime';
import {useCopyTextAction} from './useCopyTextAction';

function Property({label, children}: {label: string; children: ReactNode}): ReactElement {
  return (
    <View accessible style={styles.property}>
      <Text variant="secondary" style={styles.propertyLabel}>
        {label}
      </Text>
      <View style={styles.propertyValue}>
        {typeof children === 'string' ? <Text variant="compact">{children}</Text> : children}
      </View>
    </View>
  );
}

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
          <Property label={shareStatusStrings.status}>
            <ShareStatusBadge share={share} />
          </Property>
          <Property label={composerStrings.item}>{share.itemTitle}</Property>
          <Property label={shareStatusStrings.channel}>{CHANNEL_LABELS[share.channel]}</Property>
          <Property label={shareStatusStrings.time}>
            {formatDateTime(share.sentAt ?? share.createdAt, now)}
          </Property>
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
  property: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  propertyLabel: {minWidth: 64},
  propertyValue: {flex: 1, alignItems: 'flex-start'},
  message: {gap: spacing.md},
});
