import {findPreferredPhone, formatPhoneNumber} from '@pitchfolio/domain';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Badge, Card} from '../../components';
import {DueBadge} from '../../components/DueBadge';
import {cardStrings} from '../../constants/strings/contacts';
import {spacing} from '../../constants/theme';
import {useMemberName} from '../../hooks/company/useCompany';
import type {ContactActions} from '../../hooks/contacts/useContactActions';
import type {ContactCardData} from '../../hooks/contacts/useContactCards';
import {useProfile, useRegionCode} from '../../hooks/useProfile';
import {CardTouchable} from './CardTouchable';
import {ContactCardActions} from './ContactCardActions';
import {ContactIdentity} from './ContactIdentity';
import {DetailLine} from './DetailLine';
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
  const phone = findPreferredPhone(contact.phones);
  const email = card.emails.at(0) ?? null;
  const badges = [
    followUpDueAt !== null && <DueBadge key="followUp" dueAt={followUpDueAt} hasTodayPrefix />,
    contact.sharedWithCompany && <Badge key="company" label={cardStrings.company} />,
    contact.isOptedOut && <Badge key="optedOut" tone="danger" label={cardStrings.doNotContact} />,
  ];

  return (
    <Card isPadded={false}>
      <CardTouchable
        accessibilityHint={cardStrings.flipHint}
        accessibilityActions={[{name: 'openDetail', label: cardStrings.openDetails}]}
        onAccessibilityAction={() => actions.openDetail(contact.id)}
        onPress={onFlip}
        style={styles.face}>
        <ContactIdentity contact={contact} badges={badges} />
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

const styles = StyleSheet.create({
  face: {gap: spacing.xs, paddingHorizontal: spacing.lg, paddingTop: 14, paddingBottom: spacing.md},
});
