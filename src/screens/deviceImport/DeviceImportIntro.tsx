import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Button, Card, EmptyState, Row, Screen, TopBar} from '../../components';
import {deviceImportStrings as strings} from '../../constants/strings/deviceImport';
import {spacing} from '../../constants/theme';
import {useRequestContactsPermission} from '../../hooks/deviceContacts/useDeviceContacts';
import {DeviceContactsBanner} from './DeviceContactsBanner';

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
      <Card isPadded={false}>
        <Row
          icon="sync"
          title={strings.updatesTitle}
          subtitle={strings.updatesMessage}
          numberOfLines={0}
        />
        <Row
          icon="call-merge"
          title={strings.duplicatesTitle}
          subtitle={strings.duplicatesMessage}
          numberOfLines={0}
        />
        <Row
          icon="lock-outline"
          title={strings.privacyTitle}
          subtitle={strings.privacyMessage}
          numberOfLines={0}
          hasDivider={false}
        />
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: {marginBottom: -spacing.xl},
});
