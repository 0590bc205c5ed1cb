import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {actionStrings} from '../../constants/strings/tasks';
import {ContactTaskList} from './ContactTaskList';
import {TabToolbar} from './TabToolbar';

export function ContactActionsTab({contactId}: {contactId: string}): ReactElement {
  const navigation = useNavigation();
  return (
    <>
      <TabToolbar
        icon="plus"
        label={actionStrings.add}
        onPress={() => navigation.navigate('ActionEditor', {contactId})}
      />
      <ContactTaskList collection="actions" contactId={contactId} />
    </>
  );
}
