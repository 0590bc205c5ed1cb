import {buildContactPhone, type ContactDraft} from '@pitchfolio/domain';

/** First name, last name, job title, company, industry and mobile number. */
type Person = [string, string, string, string, string, string];

function buildDraft([firstName, lastName, title, org, industry, phone]: Person): ContactDraft {
  const address = `${firstName}@${org.split(' ')[0]}.example`.toLowerCase();
  return {
    firstName,
    lastName,
    title,
    org,
    industry,
    phones: [buildContactPhone('mobile', phone, 'US')],
    emails: [{label: 'work', address}],
  };
}

export const STRATEGIC_ACCOUNT_CONTACTS = [
  buildDraft([
    'Imogen',
    'Sinclair',
    'Chief Operating Officer',
    'Tidewater Ports',
    'Logistics',
    '(757) 555-0161',
  ]),
  buildDraft([
    'Kofi',
    'Boateng',
    'Director of Procurement',
    'Larkspur Hospitals',
    'Healthcare',
    '(757) 555-0162',
  ]),
  buildDraft([
    'Rosalind',
    'Feld',
    'Head of Vendor Risk',
    'Oakhurst Mutual',
    'Finance',
    '(757) 555-0163',
  ]),
];

export const EMPLOYEE_CONTACT = buildDraft([
  'Lorenz',
  'Albrecht',
  'IT Architect',
  'Tidewater Ports',
  'Logistics',
  '(757) 555-0164',
]);
