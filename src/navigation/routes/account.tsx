import {Stack} from '../stack';

export type AccountRoutes = {
  Profile: undefined;
  ShareVcard: undefined;
  Settings: undefined;
};

export const accountScreens = <Stack.Group>{null}</Stack.Group>;
