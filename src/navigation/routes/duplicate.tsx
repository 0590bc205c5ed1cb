import {Stack} from '../stack';

export type DuplicateRoutes = {
  Duplicates: undefined;
};

export const duplicateScreens = <Stack.Group>{null}</Stack.Group>;
