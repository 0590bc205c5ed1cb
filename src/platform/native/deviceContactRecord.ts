import type {Contact} from 'react-native-contacts';
import type {DeviceContactRecord} from '../deviceContacts';

// Android gives the owner's profile an id near 2^63, and the library gives it -1 when it has none.
const ANDROID_PROFILE_ID_PATTERN = /^(-1|\d{19})$/;

export function isOwnerProfile(contact: Contact): boolean {
  return ANDROID_PROFILE_ID_PATTERN.test(contact.recordID);
}

/** On Android the library replaces an empty given name with the display name. */
function getGivenName(contact: Contact): string {
  const {givenName, displayName, familyName} = contact;
  const otherDisplayNames = [
    contact.company,
    ...contact.phoneNumbers.map(phone => phone.number),
    ...contact.emailAddresses.map(email => email.email),
  ];
  const isSubstituted =
    givenName === displayName && (Boolean(familyName) || otherDisplayNames.includes(givenName));
  return isSubstituted ? '' : (givenName ?? '');
}

/** Drops empty values, and the repeats that Android lists once for each linked account. */
function getDistinctEntries<Entry>(entries: Entry[], getKey: (entry: Entry) => string): Entry[] {
  const keys = entries.map(getKey);
  return entries.filter((_entry, index) => keys[index] && keys.indexOf(keys[index]) === index);
}

/** Despite the library's types, any text can be null on Android and missing on iOS. */
export function convertDeviceContact(contact: Contact): DeviceContactRecord {
  return {
    recordId: contact.recordID,
    firstName: getGivenName(contact),
    lastName: contact.familyName ?? '',
    org: contact.company ?? '',
    title: contact.jobTitle ?? '',
    phones: getDistinctEntries(
      contact.phoneNumbers.map(({label, number}) => ({label: label ?? '', rawText: number ?? ''})),
      phone => phone.rawText.replace(/[\s().-]/g, ''),
    ),
    emails: getDistinctEntries(
      contact.emailAddresses.map(({label, email}) => ({label: label ?? '', address: email ?? ''})),
      email => email.address.toLowerCase(),
    ),
  };
}
