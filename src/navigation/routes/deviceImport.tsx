import {DeviceImportScreen} from '../../screens/deviceImport/DeviceImportScreen';
import {Stack} from '../stack';

export type DeviceImportRoutes = {
  DeviceImport: undefined;
};

export const deviceImportScreens = (
  <Stack.Group>
    <Stack.Screen name="DeviceImport" component={DeviceImportScreen} />
  </Stack.Group>
);
