import {formatPhoneNumber, getProfileCard} from '@pitchfolio/domain';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Card} from '../../components';
import {spacing} from '../../constants/theme';
import {useProfile, useRegionCode} from '../../hooks/useProfile';
import {ContactIdentity} from '../contacts/ContactIdentity';
import {DetailLine} from '../contacts/DetailLine';

/** Shows exactly what the user's vCard holds. */
export function ProfileCard(): ReactElement {
  const card = getProfileCard(useProfile());
  const regionCode = useRegionCode();
  return (
    <Card style={styles.card}>
      <ContactIdentity contact={card} badges={[]} />
      {card.phones.map((phone, index) => (
        <DetailLine key={index} icon="phone-outline" text={formatPhoneNumber(phone, regionCode)} />
      ))}
      {card.emails.map((email, index) => (
        <DetailLine key={index} icon="email-outline" text={email.address} />
      ))}
      {card.website ? <DetailLine icon="web" text={card.website} /> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.xs},
});
