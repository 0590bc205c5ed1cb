import {buildSignature, buildVcardMessage, getDisplayName} from '@pitchfolio/domain';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Card, SectionTitle, Text} from '../../components';
import {vcardStrings} from '../../constants/strings/vcard';
import {spacing} from '../../constants/theme';
import {useAccountEmail} from '../../hooks/auth/useAccountEmail';
import {useProfile} from '../../hooks/useProfile';
import {createThemedStyles} from '../../hooks/useTheme';
import {useVcardRecipients} from '../../hooks/vcard/useVcardRecipients';
import {ProfileCard} from './ProfileCard';

/** The email and its attachment, as the first recipient will get them. */
export function VcardEmailPreview({excludedIds}: {excludedIds: string[]}): ReactElement {
  const styles = useStyles();
  const profile = useProfile();
  const accountEmail = useAccountEmail();
  const recipient = useVcardRecipients('').data?.find(
    ({contact}) => !excludedIds.includes(contact.id),
  );
  const {subject, text, fileName} = buildVcardMessage(profile, recipient?.contact.firstName ?? '');
  const headers = [
    [vcardStrings.from, vcardStrings.formatSender(profile.name)],
    [vcardStrings.replyTo, accountEmail],
    [vcardStrings.subject, subject],
  ];

  return (
    <View>
      <SectionTitle
        icon="email-outline"
        title={
          recipient
            ? vcardStrings.formatPreview(getDisplayName(recipient.contact))
            : vcardStrings.preview
        }
        isPadded={false}
      />
      <Card style={styles.card}>
        {headers.map(([label, value]) => (
          <View key={label} style={styles.header}>
            <Text variant="secondary" style={styles.headerLabel}>
              {label}
            </Text>
            <Text variant="label" style={styles.headerValue}>
              {value}
            </Text>
          </View>
        ))}
        <View style={styles.body}>
          <Text variant="compact">{text}</Text>
          <Text variant="secondary">{buildSignature({...profile, email: accountEmail})}</Text>
        </View>
      </Card>
      <SectionTitle icon="paperclip" title={fileName} isPadded={false} />
      <ProfileCard />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {gap: spacing.xs, marginBottom: spacing.xs},
  header: {flexDirection: 'row', gap: spacing.sm},
  headerLabel: {minWidth: 64},
  headerValue: {flex: 1, minWidth: 0},
  body: {
    gap: spacing.md,
    marginTop: spacing.sm,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
