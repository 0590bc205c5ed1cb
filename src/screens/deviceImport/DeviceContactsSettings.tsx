import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Badge, Row, SectionTitle, SwitchRow} from '../../components';
import {deviceSettingsStrings as strings} from '../../constants/strings/deviceImport';
import type {Tone} from '../../constants/theme';
import {
  type DeviceContactsStatus,
  useDeviceContactsStatus,
  useSetAutoAddEnabled,
} from '../../hooks/deviceContacts/useDeviceContacts';
import {useCurrentMinute} from '../../hooks/useCurrentMinute';
import {createThemedStyles} from '../../hooks/useTheme';
import {formatDateTime} from '../../utils/formatTime';

function describeUpdates(
  status: DeviceContactsStatus,
  now: number,
): {label: string; tone: Tone; description: string} {
  const lastRead = status.lastReadAt
    ? strings.formatLastRead(formatDateTime(status.lastReadAt, now))
    : strings.notReadYet;
  switch (status.updateState) {
    case 'active':
      return {label: strings.on, tone: 'success', description: lastRead};
    case 'noAccess':
      return {
        label: strings.paused,
        tone: 'warning',
        description: `${strings.noAccess}\n${lastRead}`,
      };
    case 'otherInstall':
      return {label: strings.off, tone: 'neutral', description: strings.otherInstall};
    case 'notImported':
      return {label: strings.off, tone: 'neutral', description: strings.notImported};
  }
}

/** The Settings section for automatic updates from the address book. */
export function DeviceContactsSettings(): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const now = useCurrentMinute();
  const status = useDeviceContactsStatus();
  const autoAddMutation = useSetAutoAddEnabled();
  const updates = status && describeUpdates(status, now);

  return (
    <>
      <SectionTitle icon="contacts-outline" title={strings.title} />
      <Row
        title={strings.automaticUpdates}
        subtitle={updates?.description}
        numberOfLines={0}
        trailing={updates && <Badge label={updates.label} tone={updates.tone} />}
        hasChevron
        onPress={() => navigation.navigate('DeviceImport')}
      />
      {status?.updateState === 'active' && (
        <View style={styles.switchRow}>
          <SwitchRow
            label={strings.addNewContacts}
            description={strings.addNewContactsDescription}
            value={status.isAutoAddEnabled}
            isPadded
            onValueChange={isEnabled => autoAddMutation.mutate(isEnabled)}
          />
        </View>
      )}
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  switchRow: {
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
