/** `undetermined`: the system can still ask. `denied`: only the system settings can grant it. */
export type ContactsPermission = 'undetermined' | 'granted' | 'limited' | 'denied';

/** An address book entry. Missing text is an empty string, and numbers are as the user typed. */
export interface DeviceContactRecord {
  recordId: string;
  firstName: string;
  lastName: string;
  org: string;
  title: string;
  phones: {label: string; rawText: string}[];
  emails: {label: string; address: string}[];
}

export interface DeviceContactsAdapter {
  getPermission(): Promise<ContactsPermission>;
  requestPermission(): Promise<ContactsPermission>;
  /** Returns no records without permission. A failed read can also return too few. */
  readRecords(): Promise<DeviceContactRecord[]>;
}
