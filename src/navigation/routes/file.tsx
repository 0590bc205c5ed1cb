import {ContactFileImportScreen} from '../../screens/files/ContactFileImportScreen';
import {Stack} from '../stack';

export type FileRoutes = {
  ContactFileImport: undefined;
};

export const fileScreens = (
  <Stack.Screen name="ContactFileImport" component={ContactFileImportScreen} />
);
