import type {ReactElement} from 'react';
import type {DeviceContactRecord} from '../../../src/platform';
import type {FakeAdapters} from '../../fakes/createFakeAdapters';
import {Select} from './controls';

function getFormValues(record?: DeviceContactRecord): Record<string, string | undefined> {
  return {
    'First name': record?.firstName,
    'Last name': record?.lastName,
    Company: record?.org,
    'Job title': record?.title,
    Mobile: record?.phones[0]?.rawText,
    Email: record?.emails[0]?.address,
  };
}

function parseRecord(recordId: string, form: FormData): DeviceContactRecord {
  const [firstName, lastName, org, title, rawText, address] = [...form.values()].map(String);
  return {
    recordId,
    firstName,
    lastName,
    org,
    title,
    phones: rawText ? [{label: 'mobile', rawText}] : [],
    emails: address ? [{label: 'work', address}] : [],
  };
}

export function AddressBookSection({deviceContacts, foreground}: FakeAdapters): ReactElement {
  const records = deviceContacts.getRecords();

  // On a phone the user leaves the app to edit the address book.
  function saveRecord(index: number, form: FormData): void {
    foreground.setInForeground(false);
    deviceContacts.setRecords(records.toSpliced(index, 1, parseRecord(String(index + 1), form)));
    foreground.setInForeground(true);
  }

  return (
    <section>
      <h2>Address book</h2>
      <Select
        label="Permission"
        options={['undetermined', 'granted', 'limited', 'denied']}
        value={deviceContacts.getPermissionSync()}
        onChange={deviceContacts.setPermission}
      />
      {[...records, undefined].map((record, index) => (
        <details key={index}>
          <summary>{record ? `${record.firstName} ${record.lastName}` : 'New entry'}</summary>
          <form action={form => saveRecord(index, form)}>
            {Object.entries(getFormValues(record)).map(([label, value]) => (
              <label key={label}>
                {label}
                <input name={label} defaultValue={value} />
              </label>
            ))}
            <button>Save entry</button>
          </form>
        </details>
      ))}
    </section>
  );
}
