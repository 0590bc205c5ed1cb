import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {EmptyState} from '../../components';
import {deviceImportStrings as strings} from '../../constants/strings/deviceImport';

export function EmptyAddressBook(): ReactElement {
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="contacts-outline"
      title={strings.emptyTitle}
      message={strings.emptyMessage}
      secondaryAction={{
        label: strings.addManually,
        onPress: () => navigation.navigate('NewContact'),
      }}
    />
  );
}
