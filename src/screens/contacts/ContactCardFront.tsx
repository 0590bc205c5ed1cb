import {findPreferredPhone} from '@pitchfolio/domain';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Badge, Card} from '../../components';
import {DueBadge} from '../../components/DueBadge';
import {cardStrings} from '../../constants/strings/contacts';
import {spacing} from '../../constants/theme';
import {useMemberName} from '../../hooks/company/useCompany';
import type {ContactActions} from '../../hooks/contacts/useContactActions';
import type {ContactCardData} from '../../hooks/contacts/useContactCards';
import {useProfile} from '../../hooks/useProfile';
import {CardTouchable} from './CardTouchable';
import {ContactCardActions} from './ContactCardActions';
import {ContactIdentity} from './ContactIdentity';
import {ContactValueLines} from './ContactValueLines';
import {DetailLine} from './DetailLine';

interface ContactCardFrontProps {
  card: ContactCardData;
  /** Lists the invalid and bounced values instead of the preferred phone and email. */
  isShowingProblems: boolean;
  actions: ContactActions;
  onFlip(): void;
  onShowMore(): void;
}

export function ContactCardFront({
  card,
  isShowingProblems,
  actions,
  onFlip,
  onShowMore,
}: ContactCardFrontProps): ReactElement {
  const {contact, followUpDueAt} = card;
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
        {isShowingProblems ? (
          <ContactValueLines
            phones={contact.phones.filter(({e164}) => !e164)}
            emails={card.emails.filter(({bounced, isValid}) => bounced || !isValid)}
          />
        ) : (
          <ContactValueLines phones={phone ? [phone] : []} emails={email ? [email] : []} />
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
