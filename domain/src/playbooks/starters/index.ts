import {FINANCIAL_SERVICES_STARTER} from './financialServices';
import {GENERAL_STARTER} from './general';
import {HEALTHCARE_STARTER} from './healthcare';
import {LOGISTICS_STARTER} from './logistics';
import {MANUFACTURING_STARTER} from './manufacturing';
import {SOFTWARE_STARTER} from './software';
import type {StarterPlaybook} from './starterPlaybook';

export type {StarterPlaybook};

export const STARTER_PLAYBOOKS: StarterPlaybook[] = [
  GENERAL_STARTER,
  SOFTWARE_STARTER,
  HEALTHCARE_STARTER,
  FINANCIAL_SERVICES_STARTER,
  MANUFACTURING_STARTER,
  LOGISTICS_STARTER,
];
