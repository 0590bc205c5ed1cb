import type {CollectionName, DocumentOf} from '@pitchfolio/domain';
import {SERVER_FIELDS} from '@pitchfolio/domain';
import {serverTimestamp} from 'firebase/firestore';

const TIME = Date.UTC(2026, 0, 5, 9);
const RECORD = {contactId: 'contact-1', originalContactId: 'contact-1', contactName: null};
const DETAILS = {
  firstName: 'Ana',
  lastName: 'Reed',
  org: 'Harborline Cargo',
  title: 'Buyer',
  industry: 'Logistics',
  phones: [{label: 'mobile', rawText: '415 555 0132', e164: '+14155550132', extension: null}],
  emails: [{label: 'work', address: 'ana@harborline.example'}],
  isOptedOut: false,
};

/** Every field of every model, so that a new field fails the type check until it is listed here. */
export const SAMPLE_FIELDS: {
  [Name in CollectionName]: Required<Omit<DocumentOf<Name>, 'id' | 'ownerId'>>;
} = {
  users: {
    email: 'alex@brightline.example',
    name: 'Alex Moreno',
    title: 'Account Executive',
    org: 'Brightline',
    phones: ['+1 415 555 0100'],
    emails: ['alex@brightline.example'],
    website: 'https://brightline.example',
    regionCode: 'US',
    isOnboarded: true,
    hasAiConsent: false,
    importInstallId: 'install-1',
    companyId: null,
    role: null,
    lastVcardRunAt: null,
    vcardRun: null,
  },
  contacts: {
    ...DETAILS,
    isDirectlyAssigned: false,
    sharedWithCompany: false,
    companyId: null,
    mergedFrom: [],
    mergedIntoId: null,
    mergedDetails: null,
    distinctFromIds: [],
    createdAt: TIME,
    updatedAt: TIME,
  },
  playbooks: {
    companyId: null,
    name: 'Spring launch',
    industry: 'Logistics',
    audience: 'personal',
    createdAt: TIME,
  },
  playbookItems: {
    playbookId: 'playbook-1',
    kind: 'pitch',
    title: 'Pitch deck',
    subject: 'Our deck',
    body: 'Hi {{firstName}}',
    mediaUrl: 'https://brightline.example/deck',
    position: 0.5,
  },
  lists: {
    name: 'Key accounts',
    sharedWithCompany: false,
    companyId: null,
    memberIds: [],
    createdAt: TIME,
  },
  followUps: {
    ...RECORD,
    dueAt: TIME,
    state: 'scheduled',
    note: 'Ask about the budget',
    createdAt: TIME,
    closedAt: null,
  },
  actions: {
    ...RECORD,
    direction: 'taken',
    title: 'Send the quote',
    dueAt: TIME,
    state: 'open',
    createdAt: TIME,
    closedAt: null,
  },
  notes: {...RECORD, body: 'Wants a pilot', createdAt: TIME, updatedAt: TIME},
  shares: {
    contactId: 'contact-1',
    playbookId: 'playbook-1',
    itemId: 'item-1',
    itemTitle: 'Pitch deck',
    channel: 'email',
    address: 'ana@harborline.example',
    subject: 'Our deck',
    finalText: 'Hi Ana',
    isCopyRequested: false,
    status: 'queued',
    failureReason: null,
    isFailureDismissed: false,
    retryCount: 0,
    createdAt: TIME,
    attemptCount: 0,
    nextAttemptAt: null,
    sentAt: null,
  },
  history: {
    ...RECORD,
    type: 'call',
    refId: null,
    summary: 'Called mobile',
    detail: 'No answer',
    at: TIME,
  },
  merges: {
    survivorId: 'contact-1',
    absorbedId: 'contact-2',
    reason: 'email',
    isAutomatic: true,
    survivorBefore: DETAILS,
    absorbedBefore: DETAILS,
    survivorAfter: DETAILS,
    survivorListIds: [],
    absorbedListIds: [],
    resetFollowUpIds: [],
    assignedContactIds: [],
    mergedAt: TIME,
  },
  emailScores: {address: 'ana@harborline.example', sendCount: 1, bounced: true},
};

export const CLIENT_COLLECTIONS = (Object.keys(SAMPLE_FIELDS) as CollectionName[]).filter(
  name => name !== 'emailScores',
);

export function getClientFields(collection: CollectionName) {
  return Object.fromEntries(
    Object.entries(SAMPLE_FIELDS[collection]).filter(
      ([field]) => !SERVER_FIELDS[collection]?.includes(field),
    ),
  );
}

/** Returns a valid upload of `ownerId`, with `overrides` applied. */
export function buildDocument(collection: CollectionName, ownerId: string, overrides: object = {}) {
  return {...getClientFields(collection), ownerId, syncedAt: serverTimestamp(), ...overrides};
}

export function buildTombstone(ownerId: string) {
  return {ownerId, isDeleted: true, syncedAt: serverTimestamp()};
}

export function buildPatch(fields: object) {
  return {syncedAt: serverTimestamp(), ...fields};
}
