import {Platform} from 'react-native';
import Contacts from 'react-native-contacts';
import {check, type PermissionStatus, request} from 'react-native-permissions';
import {createFakeStorage} from '../../../dev/fakes/storage';
import {createDeviceContactsAdapter} from './deviceContacts';

jest.mock('react-native-contacts', () => ({getAllWithoutPhotos: jest.fn()}));
jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));

function createAdapter(system: 'ios' | 'android', status: PermissionStatus) {
  jest.replaceProperty(Platform, 'OS', system);
  jest.mocked(check).mockResolvedValue(status);
  return createDeviceContactsAdapter(createFakeStorage());
}

async function readRecord(system: 'ios' | 'android', fields: object) {
  const contact = {recordID: '42', phoneNumbers: [], emailAddresses: [], ...fields};
  (Contacts.getAllWithoutPhotos as jest.Mock).mockResolvedValue([contact]);
  const [record] = await createAdapter(system, 'granted').readRecords();
  return record;
}

beforeEach(() => jest.clearAllMocks());

describe('permission', () => {
  it.each([
    ['ios', 'denied', 'undetermined'],
    ['ios', 'granted', 'granted'],
    ['ios', 'limited', 'limited'],
    ['ios', 'blocked', 'denied'],
    ['ios', 'unavailable', 'denied'],
    ['android', 'denied', 'undetermined'],
    ['android', 'granted', 'granted'],
  ] as const)('on %s reads %s as %s', async (system, status, expectedPermission) => {
    expect(await createAdapter(system, status).getPermission()).toBe(expectedPermission);
  });

  it.each([
    ['ios', 'ios.permission.CONTACTS'],
    ['android', 'android.permission.READ_CONTACTS'],
  ] as const)('on %s requests %s', async (system, expectedPermission) => {
    await createAdapter(system, 'denied').requestPermission();

    expect(request).toHaveBeenCalledWith(expectedPermission);
  });

  it('remembers a refusal on Android', async () => {
    const adapter = createAdapter('android', 'denied');

    await adapter.requestPermission();

    expect(await adapter.getPermission()).toBe('denied');
  });

  it('can ask again after Android revokes a granted permission', async () => {
    const adapter = createAdapter('android', 'granted');
    await adapter.requestPermission();

    jest.mocked(check).mockResolvedValue('denied');

    expect(await adapter.getPermission()).toBe('undetermined');
  });

  it('never reads without it, which would end the process on Android', async () => {
    expect(await createAdapter('android', 'denied').readRecords()).toEqual([]);
    expect(Contacts.getAllWithoutPhotos).not.toHaveBeenCalled();
  });
});

describe('records', () => {
  it.each([
    [
      'android',
      {givenName: null, familyName: null, displayName: null, company: null, jobTitle: null},
    ],
    ['ios', {}],
  ] as const)('turns missing text on %s into empty strings', async (system, fields) => {
    expect(await readRecord(system, fields)).toEqual({
      recordId: '42',
      firstName: '',
      lastName: '',
      org: '',
      title: '',
      phones: [],
      emails: [],
    });
  });

  it.each([
    ['Smith', {familyName: 'Smith'}, ''],
    ['Dr Smith', {familyName: 'Smith'}, ''],
    ['Atlas Lifts', {company: 'Atlas Lifts'}, ''],
    ['555 0132', {phoneNumbers: [{label: 'Mobile', number: '555 0132'}]}, ''],
    ['a@firm.example', {emailAddresses: [{label: 'work', email: 'a@firm.example'}]}, ''],
    ['Ana', {company: 'Atlas Lifts'}, 'Ana'],
  ])(
    'reads the Android display name %s with %j as first name "%s"',
    async (name, fields, expectedFirstName) => {
      const record = await readRecord('android', {givenName: name, displayName: name, ...fields});

      expect(record.firstName).toBe(expectedFirstName);
    },
  );

  it('keeps one of the values that linked accounts repeat', async () => {
    const record = await readRecord('android', {
      phoneNumbers: [
        {label: 'Mobile', number: '(415) 555-0132'},
        {label: 'Other', number: '4155550132'},
      ],
      emailAddresses: [
        {label: 'work', email: 'Ana@firm.example'},
        {label: 'other', email: 'ana@firm.example'},
      ],
    });

    expect(record).toMatchObject({
      phones: [{label: 'Mobile', rawText: '(415) 555-0132'}],
      emails: [{label: 'work', address: 'Ana@firm.example'}],
    });
  });

  it.each(['-1', '9223372034707292161'])("skips the owner's profile with id %s", async recordID => {
    expect(await readRecord('android', {recordID, givenName: 'Alex'})).toBeUndefined();
  });
});
