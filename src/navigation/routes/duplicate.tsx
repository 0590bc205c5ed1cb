import {DuplicatesScreen} from '../../screens/duplicates/DuplicatesScreen';
import {Stack} from '../stack';

export type DuplicateRoutes = {
  Duplicates: undefined;
};

export const duplicateScreens = (
  <Stack.Group>
    <Stack.Screen name="Duplicates" component={DuplicatesScreen} />
  </Stack.Group>
);
