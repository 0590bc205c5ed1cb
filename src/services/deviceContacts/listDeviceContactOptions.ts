import {foldText, getFullName} from '@pitchfolio/domain';
import type {DeviceContactRecord} from '../../platform';
import {mapInTimeSlices} from '../../utils/timeSlices';
import type {ServiceContext} from '../context';
import {readAddressBook} from './readAddressBook';

/** An address book record as the user sees it when choosing what to import. */
export interface DeviceContactOption {
  recordId: string;
  name: string;
  /** The company, an email address or a number, when the record has more than its name. */
  description: string | undefined;
  /** Starts with the name, so it is also the sort key. */
  searchText: string;
  isImported: boolean;
}

function buildOption(record: DeviceContactRecord, isImported: boolean): DeviceContactOption {
  const numbers = record.phones.map(phone => phone.rawText);
  const texts = [
    getFullName(record),
    record.org,
    ...record.emails.map(email => email.address),
    ...numbers,
  ].filter(Boolean);
  const digits = numbers.map(number => number.replace(/\D/g, ''));
  return {
    recordId: record.recordId,
    name: texts[0],
    description: texts.at(1),
    searchText: foldText([...texts, ...digits].join(' ')),
    isImported,
  };
}

export function listDeviceContactOptions(context: ServiceContext): Promise<DeviceContactOption[]> {
  return readAddressBook(context, async ({linkedEntries, newEntries}) => {
    const options = await mapInTimeSlices([...linkedEntries, ...newEntries], entry =>
      buildOption(entry.record, 'link' in entry),
    );
    return options.sort((first, second) => (first.searchText < second.searchText ? -1 : 1));
  });
}
