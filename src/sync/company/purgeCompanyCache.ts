import type {CompanyCollection, User} from '@pitchfolio/domain';
import {listCachedIds} from '../../database/repositories/companyDocuments';
import {replaceCompanyMembers} from '../../database/repositories/companyMembers';
import {findDeviceState, storeDeviceState} from '../../database/repositories/deviceState';
import {replaceInviteCodes} from '../../database/repositories/inviteCodes';
import {type CacheContext, deleteCachedDocuments} from './cacheWrites';

export type Membership = Pick<User, 'companyId' | 'role'>;

const CACHED_MEMBERSHIP_KEY = 'cachedMembership';
const NO_MEMBERSHIP: Membership = {companyId: null, role: null};
const ROLE_COLLECTIONS: CompanyCollection[] = ['playbooks', 'playbookItems'];
const ALL_COLLECTIONS: CompanyCollection[] = [...ROLE_COLLECTIONS, 'lists', 'contacts'];

export function isSameMembership(first: Membership, second: Membership): boolean {
  return first.companyId === second.companyId && first.role === second.role;
}

/**
 * Deletes what was cached under a membership other than `membership`. Every role reads the same
 * contacts, lists and members, so those outlast a role change.
 */
export async function purgeCompanyCache(
  context: CacheContext,
  membership: Membership,
): Promise<void> {
  const {database, signal, userId} = context;
  const cachedMembership =
    (await findDeviceState<Membership>(database, CACHED_MEMBERSHIP_KEY)) ?? NO_MEMBERSHIP;
  if (isSameMembership(cachedMembership, membership)) {
    return;
  }

  const isSameCompany = cachedMembership.companyId === membership.companyId;
  await database.runTransaction(async transaction => {
    await replaceInviteCodes(transaction, {});
    if (!isSameCompany) {
      await replaceCompanyMembers(transaction, []);
    }
    transaction.requestErasure();
  });
  for (const collection of isSameCompany ? ROLE_COLLECTIONS : ALL_COLLECTIONS) {
    await deleteCachedDocuments(
      context,
      collection,
      await listCachedIds(database, collection, userId),
    );
  }

  // Stored last, so that an interrupted purge is repeated.
  if (!signal.aborted) {
    await database.runTransaction(transaction =>
      storeDeviceState(transaction, CACHED_MEMBERSHIP_KEY, membership),
    );
  }
}
