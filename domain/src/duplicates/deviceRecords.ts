import {buildContactPhone} from '../contacts/phoneNumber';
import {MAX_EMAIL_ADDRESS_LENGTH, MAX_NAME_LENGTH} from '../limits';
import type {ContactDetails, ContactPhone} from '../model';
import {exceedsValueLimits, subtractValues} from './detailFields';
import {getEmailKey, getPhoneKey} from './duplicateKeys';

/** The content of an address book entry. Missing text is an empty string. */
export interface DeviceRecordContent {
  firstName: string;
  lastName: string;
  org: string;
  title: string;
  phones: {label: string; rawText: string}[];
  emails: {label: string; address: string}[];
}

/** Returns the JSON of `record` with a fixed key order and without its id. */
export function serializeDeviceRecord(record: DeviceRecordContent): string {
  return JSON.stringify({
    firstName: record.firstName,
    lastName: record.lastName,
    org: record.org,
    title: record.title,
    phones: record.phones.map(({label, rawText}) => ({label, rawText})),
    emails: record.emails.map(({label, address}) => ({label, address})),
  });
}

export function isBlankDeviceRecord(record: DeviceRecordContent): boolean {
  return (
    !(record.firstName + record.lastName + record.org).trim() &&
    record.phones.every(phone => !phone.rawText.trim()) &&
    record.emails.every(email => !email.address.trim())
  );
}

export function isOversizedDeviceRecord(record: DeviceRecordContent): boolean {
  const names = [
    record.firstName,
    record.lastName,
    record.org,
    record.title,
    ...record.phones.flatMap(phone => [phone.label, phone.rawText]),
    ...record.emails.map(email => email.label),
  ];
  return (
    exceedsValueLimits(record) ||
    names.some(name => name.length > MAX_NAME_LENGTH) ||
    record.emails.some(email => email.address.length > MAX_EMAIL_ADDRESS_LENGTH)
  );
}

/**
 * Parses `record`, without the repeated numbers that Android returns. A number with the text of one
 * of `knownPhones` keeps that one's E.164 form, because the region may have changed since.
 */
export function parseDeviceRecord(
  record: DeviceRecordContent,
  regionCode: string,
  knownPhones: ContactPhone[] = [],
): ContactDetails {
  const phones = record.phones
    .filter(phone => phone.rawText.trim())
    .map(({label, rawText}) => {
      const knownPhone = knownPhones.find(phone => phone.rawText === rawText.trim());
      return {
        ...(knownPhone ?? buildContactPhone(label, rawText, regionCode)),
        label: normalizeLabel(label),
      };
    });
  const emails = record.emails
    .filter(email => email.address.trim())
    .map(({label, address}) => ({label: normalizeLabel(label), address: address.trim()}));
  return {
    firstName: record.firstName.trim(),
    lastName: record.lastName.trim(),
    org: record.org.trim() || null,
    title: record.title.trim() || null,
    industry: null,
    phones: subtractValues(phones, [], getPhoneKey),
    emails: subtractValues(emails, [], getEmailKey),
    isOptedOut: false,
  };
}

function normalizeLabel(label: string): string {
  return label.trim().toLowerCase() || 'other';
}
