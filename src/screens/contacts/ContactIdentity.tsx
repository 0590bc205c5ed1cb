import {type ContactDraft, getDisplayName} from '@pitchfolio/domain';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Avatar, Text} from '../../components';
import {spacing} from '../../constants/theme';

interface ContactIdentityProps {
  contact: ContactDraft;
  /** Keyed elements; falsy entries are skipped. The first is drawn beside the name. */
  badges: ReactNode[];
}

/** The head of a business card: avatar, name, job title, company and badges. */
export function ContactIdentity({contact, badges}: ContactIdentityProps): ReactElement {
  const name = getDisplayName(contact);
  const [firstBadge, ...otherBadges] = badges.filter(Boolean);
  return (
    <View style={styles.identity}>
      <Avatar name={name} size={48} />
      <View style={styles.texts}>
        <View style={styles.nameRow}>
          <Text variant="cardTitle" numberOfLines={2} style={styles.name}>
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
  );
}

const styles = StyleSheet.create({
  identity: {flexDirection: 'row', gap: spacing.md, marginBottom: 6},
  texts: {flex: 1, justifyContent: 'center'},
  nameRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  name: {flexShrink: 1},
  badges: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, marginTop: spacing.xs},
});
