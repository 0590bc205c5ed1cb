import {type ContactDetails, getCommonMatchKeys, type Merge} from '@pitchfolio/domain';
import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {Card, Text} from '../../components';
import {matchReasonLabels} from '../../constants/strings/duplicates';
import {spacing} from '../../constants/theme';
import {createThemedStyles} from '../../hooks/useTheme';
import {ContactSummary} from './ContactSummary';

interface ContactPairCardProps<Details extends ContactDetails> {
  reason: Merge['reason'];
  description: string;
  badge?: ReactNode;
  contacts: [Details, Details];
  /** The card's buttons. */
  children: ReactNode;
  onOpenContact?(contact: Details): void;
}

export function ContactPairCard<Details extends ContactDetails>({
  reason,
  description,
  badge,
  contacts,
  children,
  onOpenContact,
}: ContactPairCardProps<Details>): ReactElement {
  const styles = useStyles();
  const matchKeys = getCommonMatchKeys(...contacts);
  return (
    <Card isPadded={false} style={styles.card}>
      <View style={styles.header}>
        <View style={styles.titleRow}>
          <Text variant="bodyStrong" color="primary" style={styles.title}>
            {matchReasonLabels[reason]}
          </Text>
          {badge}
        </View>
        <Text variant="secondary">{description}</Text>
      </View>
      {contacts.map((contact, index) => (
        <ContactSummary
          key={index}
          details={contact}
          matchKeys={matchKeys}
          onPress={onOpenContact && (() => onOpenContact(contact))}
        />
      ))}
      <View style={styles.actions}>{children}</View>
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {marginHorizontal: spacing.lg, marginBottom: spacing.md},
  header: {
    gap: 2,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  titleRow: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  title: {flex: 1},
  actions: {paddingHorizontal: spacing.lg, paddingVertical: spacing.md},
}));
