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
    Phone: record?.phones[0]?.rawText,
    Email: record?.emails[0]?.address,
  };
}

/** The form edits the first phone and email of `record`, and keeps the others. */
function parseRecord(form: FormData, record?: DeviceContactRecord): DeviceContactRecord {
  const [firstName, lastName, org, title, rawText, address] = [...form.values()].map(String);
  const [phone, ...otherPhones] = record?.phones ?? [];
  const [email, ...otherEmails] = record?.emails ?? [];
  return {
    recordId: record?.recordId ?? crypto.randomUUID(),
    firstName,
    lastName,
    org,
    title,
    phones: rawText ? [{label: phone?.label ?? 'mobile', rawText}, ...otherPhones] : otherPhones,
    emails: address ? [{label: email?.label ?? 'work', address}, ...otherEmails] : otherEmails,
  };
}

function getRecordTitle({firstName, lastName, org}: DeviceContactRecord): string {
  return `${firstName} ${lastName}`.trim() || org || 'No name';
}

export function AddressBookSection({deviceContacts, foreground}: FakeAdapters): ReactElement {
  const records = deviceContacts.getRecords();

  // On a phone the user leaves the app to edit the address book.
  function saveRecord(index: number, form: FormData): void {
    foreground.setInForeground(false);
    deviceContacts.setRecords(records.toSpliced(index, 1, parseRecord(form, records[index])));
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
          <summary>{record ? getRecordTitle(record) : 'New entry'}</summary>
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
