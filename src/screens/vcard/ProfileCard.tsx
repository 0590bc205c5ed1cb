import {formatPhoneNumber, getFullName, getProfileCard} from '@pitchfolio/domain';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Avatar, Card, Icon, Text} from '../../components';
import {vcardStrings} from '../../constants/strings/vcard';
import {type IconName, spacing} from '../../constants/theme';
import {useProfile, useRegionCode} from '../../hooks/useProfile';

function DetailLine({icon, text}: {icon: IconName; text: string}): ReactElement {
  return (
    <View style={styles.detail}>
      <Icon name={icon} size={16} color="textSecondary" />
      <Text variant="compact" numberOfLines={1} style={styles.fill}>
        {text}
      </Text>
    </View>
  );
}

/** Shows exactly what the user's vCard holds. */
export function ProfileCard(): ReactElement {
  const card = getProfileCard(useProfile());
  const regionCode = useRegionCode();
  const name = getFullName(card);
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Avatar name={name} />
        <View style={styles.fill}>
          <Text variant="cardTitle" color={name ? 'text' : 'textSecondary'}>
            {name || vcardStrings.namePlaceholder}
          </Text>
          {card.title ? <Text variant="secondary">{card.title}</Text> : null}
          {card.org ? (
            <Text variant="label" color="primary">
              {card.org}
            </Text>
          ) : null}
        </View>
      </View>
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
  header: {flexDirection: 'row', alignItems: 'center', gap: spacing.md, marginBottom: spacing.xs},
  detail: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  fill: {flex: 1},
});
