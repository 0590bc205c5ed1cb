import {type ReactElement, useState} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';
import {Banner} from '../../components';
import {deviceImportStrings} from '../../constants/strings/deviceImport';
import {
  useDeviceContactsStatus,
  useOpenSystemSettings,
} from '../../hooks/deviceContacts/useDeviceContacts';
import type {ContactsPermission} from '../../platform';

/** Explains denied or limited access to contacts, and otherwise renders nothing. */
export function DeviceContactsBanner({style}: {style?: StyleProp<ViewStyle>}): ReactElement | null {
  const permission = useDeviceContactsStatus()?.permission;
  const openSystemSettings = useOpenSystemSettings();
  const [dismissedPermission, setDismissedPermission] = useState<ContactsPermission | null>(null);
  if ((permission !== 'denied' && permission !== 'limited') || permission === dismissedPermission) {
    return null;
  }
  return (
    <Banner
      tone={permission === 'denied' ? 'warning' : 'info'}
      message={
        permission === 'denied'
          ? deviceImportStrings.deniedBanner
          : deviceImportStrings.limitedBanner
      }
      action={{label: deviceImportStrings.openSettings, onPress: openSystemSettings}}
      style={style}
      onDismiss={() => setDismissedPermission(permission)}
    />
  );
}
