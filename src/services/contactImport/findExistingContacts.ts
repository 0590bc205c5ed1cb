import {
  type Contact,
  type ContactDraft,
  containsDraft,
  FALLBACK_KEY_PREFIX,
  getDuplicateKeys,
} from '@pitchfolio/domain';
import type {Queryable} from '../../database/database';
import {findContactsByDuplicateKeys} from '../../database/repositories/contactKeys';
import type {ServiceContext} from '../context';

/**
 * Returns, for each of `drafts`, a contact that already has all of its values, if there is one.
 * Two rows that say only "Mike" can be two people, so a contact without match keys stands for one
 * draft only: `claimedIds` holds those that are taken, and is added to.
 */
export async function findExistingContacts(
  context: ServiceContext,
  source: Queryable,
  drafts: ContactDraft[],
  claimedIds: Set<string>,
): Promise<(Contact | undefined)[]> {
  const duplicateKeys = drafts.map(draft => getDuplicateKeys(draft)[0]);
  const contactsByKey = await findContactsByDuplicateKeys(source, context.userId, duplicateKeys);

  return drafts.map((draft, index) => {
    const isExclusive = duplicateKeys[index].startsWith(FALLBACK_KEY_PREFIX);
    const contact = contactsByKey
      .get(duplicateKeys[index])
      ?.find(
        candidate =>
          containsDraft(candidate, draft) && !(isExclusive && claimedIds.has(candidate.id)),
      );
    if (contact) {
      claimedIds.add(contact.id);
    }
    return contact;
  });
}
