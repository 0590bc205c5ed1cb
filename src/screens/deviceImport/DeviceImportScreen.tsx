import {type ReactElement, useState} from 'react';
import {Banner, Button, EmptyState, Screen, TopBar} from '../../components';
import {ImportProgressView} from '../../components/ImportProgressView';
import {ImportResultView} from '../../components/ImportResultView';
import {deviceImportStrings as strings, importStrings} from '../../constants/strings/deviceImport';
import {
  type DeviceImportResult,
  useDeviceContactsStatus,
  useDeviceImport,
  useOpenSystemSettings,
} from '../../hooks/deviceContacts/useDeviceContacts';
import {useIsRestored} from '../../hooks/useSyncStatus';
import type {StackScreenProps} from '../../navigation/types';
import {DeviceContactPicker} from './DeviceContactPicker';
import {DeviceContactsBanner} from './DeviceContactsBanner';
import {DeviceImportIntro} from './DeviceImportIntro';
import {EmptyAddressBook} from './EmptyAddressBook';

function DeviceImportOutcome({result}: {result: DeviceImportResult}): ReactElement {
  return (
    <>
      {result.isAddressBookEmpty ? <EmptyAddressBook /> : <ImportResultView result={result} />}
      {result.oversizedCount > 0 && (
        <Banner tone="warning" message={strings.formatOversizedMessage(result.oversizedCount)} />
      )}
      {result.dismissedCount > 0 && (
        <Banner message={strings.formatDismissedMessage(result.dismissedCount)} />
      )}
      <DeviceContactsBanner />
    </>
  );
}

export function DeviceImportScreen({navigation}: StackScreenProps<'DeviceImport'>): ReactElement {
  const isRestored = useIsRestored();
  const status = useDeviceContactsStatus();
  const deviceImport = useDeviceImport();
  const openSystemSettings = useOpenSystemSettings();
  const [isChoosing, setIsChoosing] = useState(false);
  const topBar = <TopBar title={strings.title} />;

  if (deviceImport.isRunning) {
    return (
      <Screen
        topBar={topBar}
        footer={<Button label={importStrings.stop} variant="tonal" onPress={deviceImport.stop} />}>
        <ImportProgressView progress={deviceImport.progress} />
      </Screen>
    );
  }
  if (deviceImport.result) {
    return (
      <Screen
        topBar={topBar}
        footer={<Button label={strings.done} onPress={() => navigation.goBack()} />}>
        <DeviceImportOutcome result={deviceImport.result} />
      </Screen>
    );
  }
  if (!isRestored) {
    return (
      <Screen topBar={topBar}>
        <EmptyState
          icon="cloud-download-outline"
          title={strings.notRestoredTitle}
          message={importStrings.notRestoredError}
        />
      </Screen>
    );
  }
  if (status?.permission === 'denied') {
    return (
      <Screen topBar={topBar}>
        <EmptyState
          icon="lock-outline"
          tone="warning"
          title={strings.deniedTitle}
          message={strings.deniedMessage}
          action={{label: strings.openSettings, onPress: openSystemSettings}}
          secondaryAction={{
            label: strings.addManually,
            onPress: () => navigation.replace('NewContact'),
          }}
        />
      </Screen>
    );
  }
  return isChoosing ? (
    <DeviceContactPicker onImport={deviceImport.start} />
  ) : (
    <DeviceImportIntro
      onImportAll={() => deviceImport.start('all')}
      onChoose={() => setIsChoosing(true)}
    />
  );
}
