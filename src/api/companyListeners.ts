import {
  AUDIENCES_BY_ROLE,
  type Company,
  type CompanyCollection,
  type CompanyMember,
  companyMemberSchema,
  type Role,
} from '@pitchfolio/domain';
import {
  collection as getCollectionReference,
  doc,
  onSnapshot,
  query,
  type QueryConstraint,
  type QueryDocumentSnapshot,
  where,
} from 'firebase/firestore';
import type {Unsubscribe} from '../utils/emitter';
import {parseSnapshot, type RemoteDocument} from './documentDownload';
import type {FirebaseClient} from './firebaseClient';

// These listeners report only snapshots from the server. Offline, the SDK raises an empty snapshot
// from its memory cache, which would erase the company data on the phone.
const LISTEN_OPTIONS = {includeMetadataChanges: true};

export interface SnapshotObserver<Snapshot> {
  onNext(snapshot: Snapshot): void;
  /** The listener has ended. */
  onError(error: Error): void;
}

export interface QueryChanges {
  /** True for a listener's first snapshot, whose `changedIds` is the query's whole result. */
  isInitial: boolean;
  changedIds: string[];
  removedIds: string[];
  /** Parses one of `changedIds`, so that a large snapshot can be parsed in chunks. */
  parseDocument(id: string): RemoteDocument<CompanyCollection>;
}

function listenToQueryChanges(
  firebase: FirebaseClient,
  collection: CompanyCollection,
  constraints: QueryConstraint[],
  observer: SnapshotObserver<QueryChanges>,
): Unsubscribe {
  let isInitial = true;
  let unreportedChanges = new Map<string, QueryDocumentSnapshot | null>();

  function reportChanges(): void {
    const changes = unreportedChanges;
    const ids = [...changes.keys()];
    observer.onNext({
      isInitial,
      changedIds: ids.filter(id => changes.get(id)),
      removedIds: ids.filter(id => !changes.get(id)),
      parseDocument(id) {
        const snapshot = changes.get(id);
        return snapshot ? parseSnapshot(collection, snapshot) : {id, state: 'missing'};
      },
    });
    isInitial = false;
    unreportedChanges = new Map();
  }

  return onSnapshot(
    query(getCollectionReference(firebase.firestore, collection), ...constraints),
    LISTEN_OPTIONS,
    snapshot => {
      for (const change of snapshot.docChanges()) {
        unreportedChanges.set(change.doc.id, change.type === 'removed' ? null : change.doc);
      }
      if (!snapshot.metadata.fromCache && (isInitial || unreportedChanges.size > 0)) {
        reportChanges();
      }
    },
    observer.onError,
  );
}

export function listenToAssignedDocuments(
  firebase: FirebaseClient,
  collection: 'contacts' | 'lists',
  companyId: string,
  observer: SnapshotObserver<QueryChanges>,
): Unsubscribe {
  const constraints = [where('companyId', '==', companyId), where('sharedWithCompany', '==', true)];
  return listenToQueryChanges(firebase, collection, constraints, observer);
}

export function listenToCompanyPlaybooks(
  firebase: FirebaseClient,
  companyId: string,
  role: Role,
  observer: SnapshotObserver<QueryChanges>,
): Unsubscribe {
  const constraints = [
    where('companyId', '==', companyId),
    where('audience', 'in', AUDIENCES_BY_ROLE[role]),
  ];
  return listenToQueryChanges(firebase, 'playbooks', constraints, observer);
}

/** Rules authorise an item through its playbook, so each playbook needs a listener of its own. */
export function listenToPlaybookItems(
  firebase: FirebaseClient,
  playbookId: string,
  observer: SnapshotObserver<QueryChanges>,
): Unsubscribe {
  const constraints = [where('playbookId', '==', playbookId)];
  return listenToQueryChanges(firebase, 'playbookItems', constraints, observer);
}

/** Leaves out a member whose document this version of the app cannot read. */
export function listenToMembers(
  firebase: FirebaseClient,
  companyId: string,
  observer: SnapshotObserver<CompanyMember[]>,
): Unsubscribe {
  return onSnapshot(
    getCollectionReference(firebase.firestore, 'companies', companyId, 'members'),
    LISTEN_OPTIONS,
    ({docs, metadata}) => {
      if (!metadata.fromCache) {
        observer.onNext(
          docs.flatMap(
            member => companyMemberSchema.safeParse({...member.data(), id: member.id}).data ?? [],
          ),
        );
      }
    },
    observer.onError,
  );
}

export function listenToInviteCodes(
  firebase: FirebaseClient,
  companyId: string,
  observer: SnapshotObserver<Company['inviteCodes']>,
): Unsubscribe {
  return onSnapshot(
    doc(firebase.firestore, 'companies', companyId),
    LISTEN_OPTIONS,
    company => {
      if (!company.metadata.fromCache && company.exists()) {
        observer.onNext(company.get('inviteCodes'));
      }
    },
    observer.onError,
  );
}
