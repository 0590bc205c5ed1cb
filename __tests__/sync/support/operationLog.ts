/** What the users did, recorded independently of the app's data. */
export interface OperationLog {
  /** Contacts with one `duplicateGroup` share an email address, so they merge. */
  contacts: Map<string, {duplicateGroup: number | null}>;
  notes: {id: string; contactId: string; body: string}[];
  /** Phone numbers in E.164 and email addresses. Each is added once. */
  addresses: {contactId: string; address: string}[];
  removedAddresses: Set<string>;
  memberships: {listId: string; contactId: string}[];
  removedMemberships: {listId: string; contactId: string}[];
  shares: {id: string; recipient: string}[];
  /** Deleted contacts, notes and lists. */
  deletedIds: Set<string>;
}

export function createOperationLog(): OperationLog {
  return {
    contacts: new Map(),
    notes: [],
    addresses: [],
    removedAddresses: new Set(),
    memberships: [],
    removedMemberships: [],
    shares: [],
    deletedIds: new Set(),
  };
}
