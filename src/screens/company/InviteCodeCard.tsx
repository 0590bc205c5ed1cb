import {formatInviteCode} from '@pitchfolio/domain';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Button, Card, IconButton, Text} from '../../components';
import {inviteStrings} from '../../constants/strings/company';
import {spacing} from '../../constants/theme';
import {useReplaceInviteCode} from '../../hooks/company/useCompanyMutations';
import {type InviteCode, useShareInviteCode} from '../../hooks/company/useInviteCodes';
import {useAdapters} from '../../hooks/useEnvironment';
import {useIsOnline} from '../../hooks/useIsOnline';
import {createThemedStyles} from '../../hooks/useTheme';
import {requestConfirmation} from '../../store/confirmations';
import {showToast} from '../../store/toasts';

interface InviteCodeCardProps {
  inviteCode: InviteCode;
  companyName: string;
}

export function InviteCodeCard({inviteCode, companyName}: InviteCodeCardProps): ReactElement {
  const {role, code} = inviteCode;
  const styles = useStyles();
  const {clipboard} = useAdapters();
  const isOnline = useIsOnline();
  const shareMutation = useShareInviteCode(companyName);
  const replaceMutation = useReplaceInviteCode(role);

  function handleCopy(): void {
    clipboard.copyText(code);
    showToast({tone: 'success', message: inviteStrings.copied});
  }

  async function handleReplace(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: inviteStrings.formatReplaceTitle(role),
      message: inviteStrings.replaceMessage,
      confirmLabel: inviteStrings.replace,
      isDestructive: true,
    });
    if (isConfirmed) {
      replaceMutation.mutate();
    }
  }

  return (
    <Card isPadded={false} style={styles.card}>
      <View style={styles.header}>
        <View style={styles.texts}>
          <Text variant="secondary">{inviteStrings.codeLabels[role]}</Text>
          <Text selectable variant="headline" color="primary" style={styles.code}>
            {formatInviteCode(code)}
          </Text>
        </View>
        <IconButton
          variant="tonal"
          icon="content-copy"
          label={inviteStrings.formatActionLabel(inviteStrings.copy, role)}
          onPress={handleCopy}
        />
        <IconButton
          variant="tonal"
          icon="share-variant-outline"
          label={inviteStrings.formatActionLabel(inviteStrings.share, role)}
          isDisabled={shareMutation.isPending}
          onPress={() => shareMutation.mutate(inviteCode)}
        />
      </View>
      <View style={styles.footer}>
        <Text variant="secondary" style={styles.texts}>
          {inviteStrings.codeDescriptions[role]}
        </Text>
        <Button
          variant="text"
          icon="refresh"
          label={inviteStrings.replace}
          accessibilityLabel={inviteStrings.formatActionLabel(inviteStrings.replace, role)}
          isBusy={replaceMutation.isPending}
          isDisabled={!isOnline}
          onPress={handleReplace}
        />
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {paddingHorizontal: spacing.lg},
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.md,
  },
  texts: {flex: 1},
  code: {letterSpacing: 0.5},
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
