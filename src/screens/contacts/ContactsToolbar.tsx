import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Button, IconButton} from '../../components';
import {contactStrings} from '../../constants/strings/contacts';
import {radius, spacing} from '../../constants/theme';
import {createThemedStyles} from '../../hooks/useTheme';

/** "Import from device", whose second half opens the file actions, and "Add". */
export function ContactsToolbar({onShowFileActions}: {onShowFileActions(): void}): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <View style={styles.toolbar}>
      <View style={styles.splitButton}>
        <Button
          variant="tonal"
          isCompact
          icon="account-arrow-down-outline"
          label={contactStrings.importFromDevice}
          onPress={() => navigation.navigate('DeviceImport')}
          style={styles.button}
        />
        <View style={styles.divider} />
        <IconButton
          icon="chevron-down"
          label={contactStrings.importAndExport}
          onPress={onShowFileActions}
        />
      </View>
      <Button
        variant="accent"
        isCompact
        icon="plus"
        label={contactStrings.add}
        onPress={() => navigation.navigate('NewContact')}
        style={styles.button}
      />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  toolbar: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  splitButton: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.card,
    backgroundColor: colors.tint,
  },
  divider: {width: 1, alignSelf: 'stretch', backgroundColor: colors.background},
  button: {flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.sm},
}));
