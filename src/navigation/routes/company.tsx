import {Stack} from '../stack';

export type CompanyRoutes = {
  Company: undefined;
};

export const companyScreens = <Stack.Group>{null}</Stack.Group>;
