export const TEST_PASSWORD = 'pitchfolio-dev';

/** The seeded accounts. `empty` has a complete profile and no other data. */
export const TEST_LOGINS = {
  seller: {
    name: 'Alex Moreno',
    title: 'Account Executive',
    org: 'Brightline',
    email: 'alex@brightline.example',
    phone: '(415) 555-0100',
  },
  admin: {
    name: 'Dana Whitfield',
    title: 'Head of Sales',
    org: 'Brightline',
    email: 'dana@brightline.example',
    phone: '(415) 555-0101',
  },
  employee: {
    name: 'Sam Patel',
    title: 'Solutions Engineer',
    org: 'Brightline',
    email: 'sam@brightline.example',
    phone: '(415) 555-0102',
  },
  partner: {
    name: 'Noor Haddad',
    title: 'Partner Manager',
    org: 'Keystone Resellers',
    email: 'noor@keystone.example',
    phone: '(312) 555-0103',
  },
  empty: {
    name: 'Jordan Lee',
    title: 'Sales Representative',
    org: 'Fernway',
    email: 'jordan@fernway.example',
    phone: '(206) 555-0104',
  },
};

export type LoginName = keyof typeof TEST_LOGINS;

export const LOGIN_NAMES = Object.keys(TEST_LOGINS) as LoginName[];
