import {type Audience, InputError, type Playbook, type PlaybookItem} from '@pitchfolio/domain';
import type {Queryable} from '../../database/database';
import {getDocument} from '../../database/documents';
import {getUser} from '../../database/repositories/users';

/** Throws an InputError unless `userId` owns the playbook. */
export async function getOwnPlaybook(
  source: Queryable,
  userId: string,
  playbookId: string,
): Promise<Playbook> {
  const playbook = await getDocument(source, 'playbooks', playbookId);
  if (playbook.ownerId !== userId) {
    throw new InputError('Only the admin who published this playbook can change it.');
  }
  return playbook;
}

/** Throws an InputError unless `userId` owns the item's playbook. */
export async function getOwnPlaybookItem(
  source: Queryable,
  userId: string,
  itemId: string,
): Promise<PlaybookItem> {
  const item = await getDocument(source, 'playbookItems', itemId);
  await getOwnPlaybook(source, userId, item.playbookId);
  return item;
}

/** Returns the `companyId` of a playbook for `audience`. Only an admin can publish one. */
export async function getAudienceCompanyId(
  source: Queryable,
  userId: string,
  audience: Audience,
): Promise<string | null> {
  if (audience === 'personal') {
    return null;
  }
  const user = await getUser(source, userId);
  if (user.role !== 'admin') {
    throw new InputError('Only a company admin can publish a playbook.');
  }
  return user.companyId;
}
