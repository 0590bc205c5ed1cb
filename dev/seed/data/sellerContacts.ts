import {buildContactPhone, type ContactDraft} from '@pitchfolio/domain';

/** First name, last name, job title and mobile number. */
type Person = [string, string, string, string];

interface Customer {
  org: string;
  domain: string;
  industry: string;
  people: Person[];
}

const CUSTOMERS: Customer[] = [
  {
    org: 'Harborline Cargo',
    domain: 'harborline.example',
    industry: 'Logistics',
    people: [
      ['Daniel', 'Okafor', 'VP Operations', '(415) 555-0132'],
      ['Grace', 'Tanaka', 'Dispatch Manager', '(415) 555-0133'],
      ['Victor', 'Salazar', 'Procurement Lead', '(510) 555-0134'],
    ],
  },
  {
    org: 'Nordkap Freight',
    domain: 'nordkap.example',
    industry: 'Logistics',
    people: [
      ['Oskar', 'Bergström', 'Fleet Director', '+46 70 174 06 05'],
      ['Ingrid', 'Halvorsen', 'Chief Financial Officer', '+46 70 174 06 06'],
    ],
  },
  {
    org: 'Redwood Couriers',
    domain: 'redwoodcouriers.example',
    industry: 'Logistics',
    people: [
      ['Tomás', 'Herrera', 'Owner', '(503) 555-0118'],
      ['Leah', 'Goldberg', 'Head of Customer Service', '(503) 555-0119'],
    ],
  },
  {
    org: 'Prairie Cold Chain',
    domain: 'prairiecold.example',
    industry: 'Logistics',
    people: [
      ['Wade', 'Larsen', 'Transport Manager', '(402) 555-0161'],
      ['Imani', 'Brooks', 'Compliance Officer', '(402) 555-0162'],
      ['Felix', 'Novak', 'Warehouse Supervisor', '(402) 555-0163'],
    ],
  },
  {
    org: 'Northfield Health',
    domain: 'northfield.example',
    industry: 'Healthcare',
    people: [
      ['Priya', 'Raman', 'Head of IT', '(212) 555-0147'],
      ['Ethan', 'Caldwell', 'Security Architect', '(212) 555-0148'],
      ['Rosa', 'Delgado', 'Director of Nursing', '(646) 555-0149'],
    ],
  },
  {
    org: 'Lakeshore Clinics',
    domain: 'lakeshore.example',
    industry: 'Healthcare',
    people: [
      ['Marta', 'Lindqvist', 'Operations Manager', '(312) 555-0175'],
      ['Julian', 'Adeyemi', 'Practice Manager', '(312) 555-0176'],
      ['Mei', 'Chen', 'Finance Partner', '(773) 555-0177'],
    ],
  },
  {
    org: 'Willow Home Care',
    domain: 'willowcare.example',
    industry: 'Healthcare',
    people: [
      ['Siobhán', "O'Connell", 'Founder', '(617) 555-0122'],
      ['Kwame', 'Mensah', 'Scheduling Lead', '(617) 555-0123'],
    ],
  },
  {
    org: 'Meridian Capital',
    domain: 'meridiancap.example',
    industry: 'Financial services',
    people: [
      ['Hugo', 'Marchand', 'Managing Director', '(917) 555-0153'],
      ['Yasmin', 'Farouk', 'Vendor Risk Analyst', '(917) 555-0154'],
      ['Peter', 'Kowalski', 'General Counsel', '(917) 555-0155'],
    ],
  },
  {
    org: 'Oakridge Mutual',
    domain: 'oakridge.example',
    industry: 'Financial services',
    people: [
      ['Helen', 'Ashworth', 'Head of Claims', '(860) 555-0138'],
      ['Ravi', 'Menon', 'Field Assessment Lead', '(860) 555-0139'],
    ],
  },
  {
    org: 'Ironvale Tooling',
    domain: 'ironvale.example',
    industry: 'Manufacturing',
    people: [
      ['Elena', 'Petrova', 'Plant Manager', '(313) 555-0181'],
      ['Marcus', 'Webb', 'Supply Chain Director', '(313) 555-0182'],
      ['Tessa', 'van Dijk', 'Buyer', '(313) 555-0183'],
    ],
  },
  {
    org: 'Solano Packaging',
    domain: 'solanopack.example',
    industry: 'Manufacturing',
    people: [
      ['Luis', 'Ortega', 'Chief Operating Officer', '(602) 555-0126'],
      ['Naomi', 'Fischer', 'Shipping Coordinator', '(602) 555-0127'],
    ],
  },
  {
    org: 'Juniper Market',
    domain: 'junipermarket.example',
    industry: 'Retail',
    people: [
      ['Sofia', 'Rossi', 'Head of Home Delivery', '(303) 555-0191'],
      ['Owen', 'Gallagher', 'Regional Manager', '(303) 555-0192'],
      ['Hana', 'Kim', 'E-commerce Lead', '(720) 555-0193'],
    ],
  },
  {
    org: 'Hearth & Pine',
    domain: 'hearthandpine.example',
    industry: 'Retail',
    people: [
      ['Zoë', 'Laurent', 'Customer Experience Director', '(512) 555-0114'],
      ['Isaac', 'Turner', 'Installations Manager', '(512) 555-0115'],
    ],
  },
  {
    org: 'Lumen Grid',
    domain: 'lumengrid.example',
    industry: 'Energy',
    people: [
      ['Nikhil', 'Sharma', 'Chief Technology Officer', '(408) 555-0166'],
      ['Freya', 'Morgan', 'Field Service Manager', '(408) 555-0167'],
      ['Jonas', 'Weber', 'Integrations Engineer', '(669) 555-0168'],
    ],
  },
  {
    org: 'Pacific Northwest Regional Association of Independent Schools',
    domain: 'independent-schools.example',
    industry: 'Education',
    people: [
      [
        'Wilhelmina Alexandra',
        'Featherstonehaugh-Montgomery de la Cruz',
        'Senior Director of Student Transport and Campus Operations',
        '(206) 555-0171',
      ],
      ['Theo', 'Nakamura', 'Transport Planner', '(206) 555-0172'],
    ],
  },
  {
    org: 'Granite Peak Builders',
    domain: 'granitepeak.example',
    industry: 'Construction',
    people: [
      ['Frank', 'Doyle', 'Site Logistics Manager', '(801) 555-0143'],
      ['Ruth', 'Abbott', 'Office Manager', '(801) 555-0144'],
    ],
  },
];

const EXCEPTIONS_BY_NAME: Record<string, Partial<ContactDraft>> = {
  'Daniel Okafor': {
    phones: [
      buildContactPhone('mobile', '(415) 555-0132', 'US'),
      buildContactPhone('work', '555-01', 'US'),
    ],
    emails: [
      {label: 'work', address: 'daniel@harborline.example'},
      {label: 'personal', address: 'd.okafor@mail.example'},
      {label: 'other', address: 'dan@oldfirm.example'},
    ],
  },
  'Priya Raman': {
    phones: [
      buildContactPhone('mobile', '(212) 555-0147', 'US'),
      buildContactPhone('work', '(212) 555-0140 x214', 'US'),
    ],
  },
  'Frank Doyle': {emails: []},
  'Peter Kowalski': {phones: []},
  'Ruth Abbott': {isOptedOut: true},
};

function buildDraft(customer: Customer, person: Person): ContactDraft {
  const [firstName, lastName, title, mobileNumber] = person;
  const mailbox = firstName.split(' ')[0].normalize('NFD').replace(/\W/g, '').toLowerCase();
  return {
    firstName,
    lastName,
    title,
    org: customer.org,
    industry: customer.industry,
    phones: [buildContactPhone('mobile', mobileNumber, 'US')],
    emails: [{label: 'work', address: `${mailbox}@${customer.domain}`}],
    ...EXCEPTIONS_BY_NAME[`${firstName} ${lastName}`],
  };
}

export const SELLER_CONTACTS: ContactDraft[] = CUSTOMERS.flatMap(customer =>
  customer.people.map(person => buildDraft(customer, person)),
);
