import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {version} from '../../../package.json';
import {IconTile, Row, Screen, SectionTitle, Text, TopBar} from '../../components';
import {ConfirmEmailBanner} from '../../components/ConfirmEmailBanner';
import {SessionExpiredBanner} from '../../components/SessionExpiredBanner';
import {authStrings} from '../../constants/strings/auth';
import {profileStrings} from '../../constants/strings/profile';
import {settingsStrings} from '../../constants/strings/settings';
import {spacing} from '../../constants/theme';
import {useAccountEmail} from '../../hooks/auth/useAccountEmail';
import {useSignOut} from '../../hooks/auth/useSignOut';
import type {StackScreenProps} from '../../navigation/types';
import {DeviceContactsSettings} from '../deviceImport/DeviceContactsSettings';
import {ExportAccountRow} from '../files/ExportAccountRow';
import {ReminderSettings} from '../notifications/ReminderSettings';
import {SyncSettings} from '../session/SyncSettings';
import {AiConsentSettings} from './AiConsentSettings';

export function SettingsScreen({navigation}: StackScreenProps<'Settings'>): ReactElement {
  const email = useAccountEmail();
  const signOut = useSignOut();
  return (
    <Screen isPadded={false} topBar={<TopBar title={settingsStrings.title} />}>
      <SessionExpiredBanner style={styles.banner} />
      <ConfirmEmailBanner style={styles.banner} />
      <SyncSettings />
      <ReminderSettings />
      <DeviceContactsSettings />
      <AiConsentSettings />
      <SectionTitle icon="account-outline" title={settingsStrings.account} />
      <Row
        icon="card-account-details-outline"
        title={profileStrings.title}
        subtitle={email}
        hasChevron
        onPress={() => navigation.navigate('Profile')}
      />
      <ExportAccountRow />
      <Row icon="logout" title={authStrings.signOut} onPress={signOut} />
      <Row
        leading={<IconTile icon="delete-outline" tone="danger" />}
        title={settingsStrings.deleteAccount}
        titleColor="danger"
        hasChevron
        onPress={() => navigation.navigate('DeleteAccount')}
      />
      <Text variant="secondary" align="center" style={styles.version}>
        {settingsStrings.formatVersion(version)}
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: {marginHorizontal: spacing.lg, marginTop: spacing.md},
  version: {margin: spacing.xl},
});
