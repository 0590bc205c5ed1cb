import {findPreferredPhone, formatPhoneNumber, getDisplayName} from '@pitchfolio/domain';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Avatar, Badge, Card, Icon, Text, type IconName} from '../../components';
import {DueBadge} from '../../components/DueBadge';
import {cardStrings} from '../../constants/strings/contacts';
import {spacing} from '../../constants/theme';
import {useMemberName} from '../../hooks/company/useCompany';
import type {ContactActions} from '../../hooks/contacts/useContactActions';
import type {ContactCardData} from '../../hooks/contacts/useContactCards';
import {useProfile, useRegionCode} from '../../hooks/useProfile';
import {CardTouchable} from './CardTouchable';
import {ContactCardActions} from './ContactCardActions';
import {EmailBadge} from './EmailBadge';

interface ContactCardFrontProps {
  card: ContactCardData;
  actions: ContactActions;
  onFlip(): void;
  onShowMore(): void;
}

export function ContactCardFront({
  card,
  actions,
  onFlip,
  onShowMore,
}: ContactCardFrontProps): ReactElement {
  const {contact, followUpDueAt} = card;
  const regionCode = useRegionCode();
  const isOwn = useProfile().id === contact.ownerId;
  const name = getDisplayName(contact);
  const phone = findPreferredPhone(contact.phones);
  const email = card.emails.at(0) ?? null;
  const [firstBadge, ...otherBadges] = [
    followUpDueAt !== null && <DueBadge key="followUp" dueAt={followUpDueAt} hasTodayPrefix />,
    contact.sharedWithCompany && <Badge key="company" label={cardStrings.company} />,
    contact.isOptedOut && <Badge key="optedOut" tone="danger" label={cardStrings.doNotContact} />,
  ].filter(Boolean);

  return (
    <Card isPadded={false}>
      <CardTouchable
        accessibilityHint={cardStrings.flipHint}
        accessibilityActions={[{name: 'openDetail', label: cardStrings.openDetails}]}
        onAccessibilityAction={() => actions.openDetail(contact.id)}
        onPress={onFlip}
        style={styles.face}>
        <View style={styles.identity}>
          <Avatar name={name} size={48} />
          <View style={styles.names}>
            <View style={styles.nameRow}>
              <Text variant="cardTitle" numberOfLines={2} style={styles.shrinkingText}>
                {name}
              </Text>
              {firstBadge}
            </View>
            {contact.title ? (
              <Text variant="secondary" numberOfLines={1}>
                {contact.title}
              </Text>
            ) : null}
            {contact.org && contact.org !== name ? (
              <Text variant="label" color="primary" numberOfLines={1}>
                {contact.org}
              </Text>
            ) : null}
            {otherBadges.length > 0 && <View style={styles.badges}>{otherBadges}</View>}
          </View>
        </View>
        {phone && (
          <DetailLine icon="phone-outline" text={formatPhoneNumber(phone, regionCode)}>
            {!phone.e164 && <Badge tone="warning" label={cardStrings.invalidPhone} />}
          </DetailLine>
        )}
        {email && (
          <DetailLine icon="email-outline" text={email.address}>
            {!email.isBest && <EmailBadge email={email} />}
          </DetailLine>
        )}
        {!isOwn && <OwnerLine ownerId={contact.ownerId} />}
      </CardTouchable>
      <ContactCardActions
        contact={contact}
        phone={phone}
        email={email}
        actions={actions}
        onShowMore={onShowMore}
      />
    </Card>
  );
}

function OwnerLine({ownerId}: {ownerId: string}): ReactElement {
  return (
    <DetailLine icon="account-outline" text={cardStrings.formatOwner(useMemberName(ownerId))} />
  );
}

interface DetailLineProps {
  icon: IconName;
  text: string;
  children?: ReactNode;
}

function DetailLine({icon, text, children}: DetailLineProps): ReactElement {
  return (
    <View style={styles.detailLine}>
      <Icon name={icon} size={16} color="textSecondary" />
      <Text variant="compact" numberOfLines={1} style={styles.shrinkingText}>
        {text}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  face: {gap: spacing.xs, paddingHorizontal: spacing.lg, paddingTop: 14, paddingBottom: spacing.md},
  identity: {flexDirection: 'row', gap: spacing.md, marginBottom: 6},
  names: {flex: 1, justifyContent: 'center'},
  nameRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  badges: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, marginTop: spacing.xs},
  detailLine: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  shrinkingText: {flexShrink: 1},
});
