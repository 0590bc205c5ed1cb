import {ListDetailScreen} from '../../screens/lists/ListDetailScreen';
import {Stack} from '../stack';

export type ListRoutes = {
  ListDetail: {listId: string};
};

export const listScreens = <Stack.Screen name="ListDetail" component={ListDetailScreen} />;
