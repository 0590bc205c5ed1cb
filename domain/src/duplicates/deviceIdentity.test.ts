import {isEditOfSnapshot} from './deviceIdentity';
import type {DeviceRecordContent} from './deviceRecords';

const MOBILE = {label: 'mobile', rawText: '(415) 555-0101'};
const OTHER_MOBILE = {label: 'mobile', rawText: '(415) 555-0199'};
const WORK_PHONE = {label: 'work', rawText: '(212) 555-0100'};
const HOME_PHONE = {label: 'home', rawText: '(510) 555-0110'};
const SNAPSHOT: DeviceRecordContent = {
  firstName: 'Ana',
  lastName: 'Reed',
  org: 'Acme',
  title: '',
  phones: [MOBILE, WORK_PHONE, HOME_PHONE],
  emails: [],
};

it.each<[string, Partial<DeviceRecordContent>, boolean]>([
  ['new numbers', {phones: [OTHER_MOBILE]}, true],
  ['a new company', {org: 'Globex', phones: [MOBILE]}, true],
  [
    'a new last name and a reformatted mobile',
    {lastName: 'Cole', phones: [{...MOBILE, rawText: '+14155550101'}]},
    true,
  ],
  ['a new name with every number', {firstName: 'Annie', lastName: 'Cole'}, true],
  ['a stranger', {firstName: 'Ben', lastName: 'Cole', org: '', phones: [OTHER_MOBILE]}, false],
  ['a colleague', {firstName: 'Ben', lastName: 'Cole', phones: [OTHER_MOBILE, WORK_PHONE]}, false],
  ['a colleague with the same first name', {lastName: 'Cole', phones: [WORK_PHONE]}, false],
  ['a relative', {firstName: 'Ben', phones: [OTHER_MOBILE, HOME_PHONE]}, false],
  ['a namesake', {org: 'Globex', phones: [OTHER_MOBILE]}, false],
])('decides whether a record id that now holds %s is an edit', (_, fields, expected) => {
  expect(isEditOfSnapshot({...SNAPSHOT, ...fields}, SNAPSHOT)).toBe(expected);
});
