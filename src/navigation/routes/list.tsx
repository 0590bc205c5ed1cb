import {Stack} from '../stack';

export type ListRoutes = {
  ListDetail: {listId: string};
};

export const listScreens = <Stack.Group>{null}</Stack.Group>;
