import type {DeviceContactRecord} from '../../src/platform';

/** First name, last name, company, job title, mobile number, work number and email address. */
const ROWS = [
  'Amara|Nwosu|Tidewater Shipping|Port Operations Lead|(757) 555-0111||amara@tidewater.example',
  'Ben|Sorensen|Alder Medical Supply|Distribution Manager|(612) 555-0124||ben@aldermed.example',
  'Carla|Mendes|Sunbelt Grocers|VP Supply Chain|(305) 555-0136||carla@sunbelt.example',
  'Dmitri|Volkov|Atlas Lifts|Service Director|(216) 555-0158||dmitri@atlaslifts.example',
  'Élodie|Garnier|Rive Logistique|Head of Purchasing|+33 1 99 00 07 15||elodie@rive.example',
  'Hannah|Pike|Foundry Legal|Partner||(646) 555-0180 x214|h.pike@foundrylegal.example',
  'Jun|Watanabe|Orchard Robotics|Founder|||jun@orchardrobotics.example',
  // The seller already has these two, so importing them shows a merge.
  'Grace|Tanaka|Harborline Cargo|Dispatch Manager|(628) 555-0187||grace@harborline.example',
  'Owen|Gallagher|Juniper Market|Regional Manager|(303) 555-0192||o.gallagher@junipermarket.example',
  // A second entry for Carla Mendes.
  'Carla||||+1 305 555 0136||carla.mendes@mail.example',
  // Colleagues on one work number, who wait in Duplicates review.
  'Keisha|Monroe|Summit Dental Group|Office Manager|(720) 555-0116|(720) 555-0100|',
  'Rafael|Ibarra|Summit Dental Group|Practice Owner||(720) 555-0100|rafael@summitdental.example',
  // A business, and a name alone.
  '||Airport Taxis|||(650) 555-0199|',
  'Max||||||',
];

function parseRow(row: string, index: number): DeviceContactRecord {
  const [firstName, lastName, org, title, mobileNumber, workNumber, address] = row.split('|');
  const phones = [
    {label: 'mobile', rawText: mobileNumber},
    {label: 'work', rawText: workNumber},
  ];
  return {
    recordId: String(index + 1),
    firstName,
    lastName,
    org,
    title,
    phones: phones.filter(phone => phone.rawText),
    emails: address ? [{label: 'work', address}] : [],
  };
}

/** The fake address book with which the preview starts. */
export const SAMPLE_ADDRESS_BOOK: DeviceContactRecord[] = ROWS.map(parseRow);
