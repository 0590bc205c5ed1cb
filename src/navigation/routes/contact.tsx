import type {ContactDetailTab} from '../../hooks/contacts/useContactActions';
import {ContactDetailScreen} from '../../screens/contacts/ContactDetailScreen';
import {NewContactScreen} from '../../screens/contacts/NewContactScreen';
import {Stack} from '../stack';

export type ContactRoutes = {
  NewContact: undefined;
  ContactDetail: {
    contactId: string;
    tab?: ContactDetailTab;
  };
};

export const contactScreens = (
  <Stack.Group>
    <Stack.Screen name="NewContact" component={NewContactScreen} />
    <Stack.Screen name="ContactDetail" component={ContactDetailScreen} />
  </Stack.Group>
);
