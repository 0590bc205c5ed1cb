import {CompanyScreen} from '../../screens/company/CompanyScreen';
import {Stack} from '../stack';

export type CompanyRoutes = {
  Company: undefined;
};

export const companyScreens = <Stack.Screen name="Company" component={CompanyScreen} />;
