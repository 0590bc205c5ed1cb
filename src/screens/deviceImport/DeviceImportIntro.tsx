import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Button, EmptyState, Screen, TopBar} from '../../components';
import {InfoCard, type InfoRow} from '../../components/InfoCard';
import {deviceImportStrings as strings} from '../../constants/strings/deviceImport';
import {spacing} from '../../constants/theme';
import {useRequestContactsPermission} from '../../hooks/deviceContacts/useDeviceContacts';
import {DeviceContactsBanner} from './DeviceContactsBanner';

const BENEFITS: InfoRow[] = [
  {icon: 'sync', title: strings.updatesTitle, subtitle: strings.updatesMessage},
  {icon: 'call-merge', title: strings.duplicatesTitle, subtitle: strings.duplicatesMessage},
  {icon: 'lock-outline', title: strings.privacyTitle, subtitle: strings.privacyMessage},
];

interface DeviceImportIntroProps {
  onImportAll(): void;
  onChoose(): void;
}

/** Explains the import before the system asks for access to contacts. */
export function DeviceImportIntro({onImportAll, onChoose}: DeviceImportIntroProps): ReactElement {
  const permissionRequest = useRequestContactsPermission();

  function requestAccess(onGranted: () => void): void {
    if (!permissionRequest.isPending) {
      permissionRequest.mutate(undefined, {onSuccess: canRead => canRead && onGranted()});
    }
  }

  return (
    <Screen
      topBar={<TopBar title={strings.title} />}
      footer={
        <>
          <Button
            label={strings.importAll}
            icon="account-arrow-down-outline"
            onPress={() => requestAccess(onImportAll)}
          />
          <Button
            label={strings.chooseContacts}
            variant="tonal"
            onPress={() => requestAccess(onChoose)}
          />
        </>
      }>
      <DeviceContactsBanner />
      <View style={styles.heading}>
        <EmptyState
          icon="contacts-outline"
          title={strings.introTitle}
          message={strings.introMessage}
        />
      </View>
      <InfoCard rows={BENEFITS} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: {marginBottom: -spacing.xl},
});
