import {Stack} from '../stack';

export type ContactRoutes = {
  NewContact: undefined;
  ContactDetail: {
    contactId: string;
    tab?: 'details' | 'history' | 'notes' | 'actions' | 'followUps';
  };
};

export const contactScreens = <Stack.Group>{null}</Stack.Group>;
