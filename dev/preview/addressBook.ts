import type {DeviceContactRecord} from '../../src/platform';

/** First name, last name, company, job title, mobile number and work email. */
const ROWS = [
  [
    'Amara',
    'Nwosu',
    'Tidewater Shipping',
    'Port Operations Lead',
    '(757) 555-0111',
    'amara@tidewater.example',
  ],
  [
    'Ben',
    'Sorensen',
    'Alder Medical Supply',
    'Distribution Manager',
    '(612) 555-0124',
    'ben@aldermed.example',
  ],
  [
    'Carla',
    'Mendes',
    'Sunbelt Grocers',
    'VP Supply Chain',
    '(305) 555-0136',
    'carla@sunbelt.example',
  ],
  [
    'Dmitri',
    'Volkov',
    'Atlas Lifts',
    'Service Director',
    '(216) 555-0158',
    'dmitri@atlaslifts.example',
  ],
  // The seller already has these two, so importing them shows a merge.
  [
    'Grace',
    'Tanaka',
    'Harborline Cargo',
    'Dispatch Manager',
    '(628) 555-0187',
    'grace@harborline.example',
  ],
  [
    'Owen',
    'Gallagher',
    'Juniper Market',
    'Regional Manager',
    '(303) 555-0192',
    'o.gallagher@junipermarket.example',
  ],
];

/** The fake address book with which the preview starts. */
export const SAMPLE_ADDRESS_BOOK: DeviceContactRecord[] = ROWS.map(
  ([firstName, lastName, org, title, rawText, address], index) => ({
    recordId: String(index + 1),
    firstName,
    lastName,
    org,
    title,
    phones: [{label: 'mobile', rawText}],
    emails: [{label: 'work', address}],
  }),
);
