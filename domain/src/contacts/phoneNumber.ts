import {isSupportedCountry, parsePhoneNumberFromString} from 'libphonenumber-js/max';
import type {ContactPhone} from '../model';

export function isSupportedRegion(regionCode: string): boolean {
  return isSupportedCountry(regionCode);
}

/** Parses `rawText` as dialled in `regionCode`. Both results are null for an invalid number. */
export function normalizePhoneNumber(
  rawText: string,
  regionCode: string,
): Pick<ContactPhone, 'e164' | 'extension'> {
  if (!isSupportedCountry(regionCode)) {
    throw new RangeError(`regionCode must be an ISO 3166-1 alpha-2 code, got "${regionCode}"`);
  }
  const phoneNumber = parsePhoneNumberFromString(rawText, regionCode);
  if (!phoneNumber?.isValid()) {
    return {e164: null, extension: null};
  }
  return {e164: phoneNumber.number, extension: phoneNumber.ext ?? null};
}

export function buildContactPhone(
  label: string,
  rawText: string,
  regionCode: string,
): ContactPhone {
  return {label, rawText: rawText.trim(), ...normalizePhoneNumber(rawText, regionCode)};
}

/** National format inside `regionCode`, international outside it, and as typed when invalid. */
export function formatPhoneNumber(phone: Omit<ContactPhone, 'label'>, regionCode: string): string {
  const phoneNumber = phone.e164 ? parsePhoneNumberFromString(phone.e164) : undefined;
  if (!phoneNumber) {
    return phone.rawText;
  }
  if (phone.extension) {
    phoneNumber.setExt(phone.extension);
  }
  return phoneNumber.country === regionCode
    ? phoneNumber.formatNational()
    : phoneNumber.formatInternational();
}
