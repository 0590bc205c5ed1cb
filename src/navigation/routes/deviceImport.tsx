import {Stack} from '../stack';

export type DeviceImportRoutes = {
  DeviceImport: undefined;
};

export const deviceImportScreens = <Stack.Group>{null}</Stack.Group>;
