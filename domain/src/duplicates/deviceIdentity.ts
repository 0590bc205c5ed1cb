import {normalizeEmailAddress} from '../contacts/emailAddress';
import {isRoleMailbox, isWorkplaceLabel} from './classifyContactPair';
import type {DeviceRecordContent} from './deviceRecords';
import {getNameKey, getTextKey, hasNameConflict, hasSameName} from './names';

// These rules run on every read, so they compare digits and never parse a number.

// The last digits of a number are the same with or without a country code or trunk prefix.
const COMPARED_DIGIT_COUNT = 9;

function getRawValues({phones, emails}: Pick<DeviceRecordContent, 'phones' | 'emails'>): string[] {
  return [
    ...phones.map(phone => phone.rawText.replace(/\D/g, '').slice(-COMPARED_DIGIT_COUNT)),
    ...emails.map(email => normalizeEmailAddress(email.address)),
  ].filter(Boolean);
}

/** Returns the numbers and addresses that neither colleagues nor a household share. */
function getPersonalValues(record: DeviceRecordContent): string[] {
  return getRawValues({
    phones: record.phones.filter(({label}) => !isWorkplaceLabel(label) && !/home/i.test(label)),
    emails: record.emails.filter(email => !isRoleMailbox(email.address)),
  });
}

/** Returns keys of which one in common shows two records to be one person, whatever their ids. */
export function getDeviceIdentityKeys(record: DeviceRecordContent): string[] {
  const nameKey = getNameKey(record);
  const orgKey = getTextKey(record.org);
  const values = getRawValues(record);
  const hasOrgKey = values.length === 0 || (nameKey !== '' && orgKey !== '');
  return [...values, ...(hasOrgKey ? [`org:${orgKey}`] : [])].map(value => `${nameKey}|${value}`);
}

/** Returns keys of which one in common recognises a record after a change of its id or content. */
export function getDeviceRecognitionKeys(recordId: string, record: DeviceRecordContent): string[] {
  const nameKey = getNameKey(record) || getTextKey(record.org);
  const values = [nameKey, ...getPersonalValues(record)].filter(Boolean);
  return [...getDeviceIdentityKeys(record), ...values.map(value => `id:${recordId}|${value}`)];
}

/** True when `record` is an edit of the `snapshot` with its id, not another person on a reused id. */
export function isEditOfSnapshot(
  record: DeviceRecordContent,
  snapshot: DeviceRecordContent,
): boolean {
  const hasCommonValue = (getValues: (content: DeviceRecordContent) => string[]): boolean =>
    getValues(record).some(value => getValues(snapshot).includes(value));
  const hasSameText = (field: 'firstName' | 'org'): boolean =>
    getTextKey(record[field]) !== '' && getTextKey(record[field]) === getTextKey(snapshot[field]);

  if (hasSameName(record, snapshot)) {
    // A namesake has another company and none of the same numbers or addresses.
    const hasOtherOrg = record.org !== '' && snapshot.org !== '' && !hasSameText('org');
    return !hasOtherOrg || getRawValues(snapshot).length === 0 || hasCommonValue(getRawValues);
  }
  if (!getNameKey(record) && !getNameKey(snapshot)) {
    return hasSameText('org') || hasCommonValue(getRawValues);
  }
  if (!hasNameConflict(record, snapshot)) {
    return hasCommonValue(getRawValues);
  }
  const hasAllValues = getRawValues(snapshot).every(value => getRawValues(record).includes(value));
  return hasCommonValue(getPersonalValues) && (hasSameText('firstName') || hasAllValues);
}
