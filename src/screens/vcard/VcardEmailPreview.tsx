import {buildSignature, buildVcardMessage, getDisplayName} from '@pitchfolio/domain';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Card, SectionTitle, Text} from '../../components';
import {PropertyRow} from '../../components/PropertyRow';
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
        <PropertyRow label={vcardStrings.from}>
          {vcardStrings.formatSender(profile.name)}
        </PropertyRow>
        <PropertyRow label={vcardStrings.replyTo}>{accountEmail}</PropertyRow>
        <PropertyRow label={vcardStrings.subject}>{subject}</PropertyRow>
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
  body: {
    gap: spacing.md,
    marginTop: spacing.sm,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
