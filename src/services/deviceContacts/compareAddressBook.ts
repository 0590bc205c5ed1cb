import {
  type DeviceRecordContent,
  getDeviceIdentityKeys,
  isBlankDeviceRecord,
  isEditOfSnapshot,
  serializeDeviceRecord,
} from '@pitchfolio/domain';
import type {Queryable} from '../../database/database';
import {type DeviceLink, listDeviceLinks} from '../../database/repositories/deviceLinks';
import type {DeviceContactRecord} from '../../platform';
import {filterInTimeSlices, mapInTimeSlices, yieldWhenDue} from '../../utils/timeSlices';

export interface DeviceEntry {
  record: DeviceContactRecord;
  snapshot: string;
}

export interface LinkedEntry extends DeviceEntry {
  link: DeviceLink;
}

export interface AddressBookComparison {
  /** All links, including those whose record is missing from this read. */
  links: DeviceLink[];
  linkedEntries: LinkedEntry[];
  newEntries: DeviceEntry[];
}

/** A record and a link match when they have a key in common and `isMatch`, if given, agrees. */
interface MatchRule {
  getKeys(recordId: string, snapshot: string): string[];
  isMatch?(record: DeviceRecordContent, snapshot: DeviceRecordContent): boolean;
}

// Strongest evidence first: the device can change a record's id, and give it to another person.
const MATCH_RULES: MatchRule[] = [
  {getKeys: (_, snapshot) => [snapshot]},
  {
    getKeys: (recordId, snapshot) =>
      getDeviceIdentityKeys(JSON.parse(snapshot)).map(key => `${recordId} ${key}`),
  },
  {getKeys: (_, snapshot) => getDeviceIdentityKeys(JSON.parse(snapshot))},
  {getKeys: recordId => [recordId], isMatch: isEditOfSnapshot},
];

async function listAllLinks(source: Queryable): Promise<DeviceLink[]> {
  const links: DeviceLink[] = [];
  let page: DeviceLink[];
  do {
    page = await listDeviceLinks(source, links.at(-1)?.linkId ?? 0);
    links.push(...page);
    await yieldWhenDue();
  } while (page.length > 0);
  return links;
}

async function indexLinks(
  links: DeviceLink[],
  getKeys: MatchRule['getKeys'],
): Promise<Map<string, DeviceLink[]>> {
  const linksByKey = new Map<string, DeviceLink[]>();
  await mapInTimeSlices(links, link => {
    for (const key of getKeys(link.recordId, link.snapshot)) {
      const keyLinks = linksByKey.get(key) ?? [];
      keyLinks.push(link);
      linksByKey.set(key, keyLinks);
    }
  });
  return linksByKey;
}

/** Pairs `records` with this install's links. It parses no phone number and writes nothing. */
export async function compareAddressBook(
  source: Queryable,
  records: DeviceContactRecord[],
): Promise<AddressBookComparison> {
  const links = await listAllLinks(source);
  const unmatchedLinks = new Set(links);
  const linkedEntries: LinkedEntry[] = [];
  let newEntries = await mapInTimeSlices(records, record => ({
    record,
    snapshot: serializeDeviceRecord(record),
  }));

  async function linkEntries(findLinks: (entry: DeviceEntry) => DeviceLink[]): Promise<void> {
    newEntries = await filterInTimeSlices(newEntries, entry => {
      const link = findLinks(entry).find(candidate => unmatchedLinks.has(candidate));
      if (link) {
        unmatchedLinks.delete(link);
        linkedEntries.push({record: entry.record, snapshot: entry.snapshot, link});
      }
      return !link;
    });
  }

  const linksById = await indexLinks(links, recordId => [recordId]);
  await linkEntries(
    ({record, snapshot}) =>
      linksById.get(record.recordId)?.filter(link => link.snapshot === snapshot) ?? [],
  );
  newEntries = await filterInTimeSlices(newEntries, ({record}) => !isBlankDeviceRecord(record));

  for (const {getKeys, isMatch} of MATCH_RULES) {
    if (newEntries.length > 0 && unmatchedLinks.size > 0) {
      const linksByKey = await indexLinks([...unmatchedLinks], getKeys);
      await linkEntries(({record, snapshot}) =>
        getKeys(record.recordId, snapshot)
          .flatMap(key => linksByKey.get(key) ?? [])
          .filter(link => isMatch?.(record, JSON.parse(link.snapshot)) ?? true),
      );
    }
  }
  return {links, linkedEntries, newEntries};
}
