import {Stack} from '../stack';

export type FileRoutes = {
  ContactFileImport: undefined;
};

export const fileScreens = <Stack.Group>{null}</Stack.Group>;
