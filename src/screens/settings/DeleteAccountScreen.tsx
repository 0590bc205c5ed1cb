import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Banner, Button, Row, Screen, SectionTitle, TopBar} from '../../components';
import {SignInAgainSheet} from '../../components/SignInAgainSheet';
import {settingsStrings} from '../../constants/strings/settings';
import {spacing} from '../../constants/theme';
import {useAccountEmail} from '../../hooks/auth/useAccountEmail';
import {useDeleteAccount} from '../../hooks/auth/useDeleteAccount';
import {getErrorMessage} from '../../hooks/useServiceMutation';
import {confirmDeletion} from '../../store/confirmations';
import {ExportAccountRow} from '../files/ExportAccountRow';

export function DeleteAccountScreen(): ReactElement {
  const email = useAccountEmail();
  const deletion = useDeleteAccount();

  async function handleDelete(): Promise<void> {
    if (await confirmDeletion(settingsStrings.deleteTitle, settingsStrings.deleteMessage)) {
      deletion.mutate();
    }
  }

  return (
    <Screen
      isPadded={false}
      topBar={<TopBar title={settingsStrings.deleteAccount} />}
      footer={
        <>
          {deletion.error && <Banner tone="danger" message={getErrorMessage(deletion.error)} />}
          <Button
            variant="danger"
            icon="delete-outline"
            label={settingsStrings.confirmDeletion}
            isBusy={deletion.isPending}
            onPress={handleDelete}
          />
        </>
      }>
      <Banner
        tone="warning"
        icon="alert-outline"
        title={settingsStrings.deleteWarningTitle}
        message={settingsStrings.formatDeleteWarning(email)}
        style={styles.banner}
      />
      <SectionTitle icon="delete-outline" title={settingsStrings.deletedData} />
      {settingsStrings.deletedItems.map(item => (
        <Row key={item.title} {...item} numberOfLines={0} />
      ))}
      <SectionTitle icon="content-save-outline" title={settingsStrings.keepCopy} />
      <ExportAccountRow />
      {deletion.data === 'signInRequired' && (
        <SignInAgainSheet
          message={settingsStrings.signInToDelete}
          onSignedIn={() => deletion.mutate()}
          onClose={deletion.reset}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: {marginHorizontal: spacing.lg, marginTop: spacing.md, marginBottom: spacing.xs},
});
