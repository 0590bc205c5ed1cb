import {type Role, userSchema} from '@pitchfolio/domain';
import {
  buildItemDetails,
  createTestPlaybook,
  listItemTitles,
} from '../../../__tests__/support/playbooks';
import {createTestContext} from '../../../__tests__/support/testContext';
import {storeDocumentRows} from '../../database/documentRows';
import {listAllPlaybookItems} from '../../database/repositories/playbookItems';
import {listPlaybooks} from '../../database/repositories/playbooks';
import type {ServiceContext} from '../context';
import {addPlaybookItem, duplicatePlaybookItem} from './addPlaybookItem';
import {copyPlaybook} from './copyPlaybook';
import {deleteOrphanedItems, deletePlaybook} from './deletePlaybook';
import {deletePlaybookItem} from './deletePlaybookItem';
import {movePlaybookItem, reorderPlaybookItem} from './movePlaybookItem';
import {exportPlaybook} from './playbookFiles';
import {updatePlaybook} from './updatePlaybook';
import {updatePlaybookItem} from './updatePlaybookItem';

async function createMemberContext(role: Role) {
  const context = await createTestContext();
  const user = userSchema.parse({
    id: context.userId,
    ownerId: context.userId,
    companyId: 'company-1',
    role,
  });
  await context.database.runTransaction(transaction =>
    storeDocumentRows(transaction, 'users', [user]),
  );
  return context;
}

describe('createPlaybook', () => {
  it('keeps the order of more items than one transaction holds', async () => {
    const context = await createTestContext();
    const titles = Array.from({length: 450}, (_, index) => `Item ${index}`);

    const playbook = await createTestPlaybook(
      context,
      titles.map(title => ({title})),
    );

    expect(await listItemTitles(context, playbook.id)).toEqual(titles);
  });

  it('stores nothing when one item is invalid', async () => {
    const context = await createTestContext();

    await expect(createTestPlaybook(context, [{}, {body: ''}])).rejects.toThrow(
      'Write the message.',
    );

    expect(await listPlaybooks(context.database)).toEqual([]);
  });

  it('refuses to publish for an employee', async () => {
    const context = await createMemberContext('employee');

    await expect(createTestPlaybook(context, [], {audience: 'all'})).rejects.toThrow(
      'Only a company admin',
    );
  });
});

describe('updatePlaybook', () => {
  it('withdraws a playbook from the company when it becomes personal', async () => {
    const context = await createMemberContext('admin');
    const playbook = await createTestPlaybook(context, [], {audience: 'all'});

    const updatedPlaybook = await updatePlaybook(context, playbook.id, {audience: 'personal'});

    expect(updatedPlaybook.companyId).toBeNull();
  });
});

describe('copyPlaybook', () => {
  it('gives the copy items of its own', async () => {
    const context = await createTestContext();
    const original = await createTestPlaybook(context, [{title: 'A'}, {title: 'B'}]);
    const copy = await copyPlaybook(context, original.id);

    await deletePlaybook(context, original.id);

    expect(await listItemTitles(context, copy.id)).toEqual(['A', 'B']);
  });

  it('makes the duplicate of a company playbook personal', async () => {
    const context = await createMemberContext('admin');
    const original = await createTestPlaybook(context, [], {audience: 'all'});

    expect(await copyPlaybook(context, original.id)).toMatchObject({
      name: 'First meetings (copy)',
      audience: 'personal',
      companyId: null,
    });
  });

  it('publishes a copy and keeps the original private', async () => {
    const context = await createMemberContext('admin');
    const original = await createTestPlaybook(context);

    await copyPlaybook(context, original.id, {audience: 'partners'});

    expect(await listPlaybooks(context.database)).toMatchObject([
      {id: original.id, companyId: null},
      {audience: 'partners', companyId: 'company-1'},
    ]);
  });
});

describe('deletePlaybook', () => {
  it("deletes the playbook's items and no others", async () => {
    const context = await createTestContext();
    const playbook = await createTestPlaybook(context, [{title: 'Deleted'}]);
    await createTestPlaybook(context, [{title: 'Kept'}]);

    await deletePlaybook(context, playbook.id);

    expect(await listAllPlaybookItems(context.database)).toMatchObject([{title: 'Kept'}]);
  });
});

describe('deleteOrphanedItems', () => {
  it('deletes a late item of a deleted playbook, but not one whose playbook is still to arrive', async () => {
    const context = await createTestContext();
    const playbook = await createTestPlaybook(context, [{}]);
    await deletePlaybook(context, playbook.id);
    const downloadedItems = [
      {...playbook.items[0], id: 'late'},
      {...playbook.items[0], id: 'early', playbookId: 'pending'},
    ];
    await context.database.runTransaction(transaction =>
      storeDocumentRows(transaction, 'playbookItems', downloadedItems),
    );

    await deleteOrphanedItems(context);

    expect(await listAllPlaybookItems(context.database)).toMatchObject([{id: 'early'}]);
  });
});

describe("another admin's playbook", () => {
  type UseCase = (context: ServiceContext, playbookId: string, itemId: string) => Promise<unknown>;

  it.each<[string, UseCase]>([
    ['rename', (context, playbookId) => updatePlaybook(context, playbookId, {name: 'Mine'})],
    ['copy', (context, playbookId) => copyPlaybook(context, playbookId)],
    ['export', exportPlaybook],
    ['delete', deletePlaybook],
    [
      'add an item to',
      (context, playbookId) => addPlaybookItem(context, playbookId, buildItemDetails()),
    ],
    [
      'edit an item of',
      (context, _, itemId) => updatePlaybookItem(context, itemId, {title: 'Mine'}),
    ],
    ['duplicate an item of', (context, _, itemId) => duplicatePlaybookItem(context, itemId)],
    ['reorder', (context, _, itemId) => reorderPlaybookItem(context, itemId, 1)],
    [
      'move an item out of',
      async (context, _, itemId) =>
        movePlaybookItem(context, itemId, (await createTestPlaybook(context)).id),
    ],
    ['delete an item of', (context, _, itemId) => deletePlaybookItem(context, itemId)],
  ])('refuses to %s it', async (_description, runUseCase) => {
    const ownerContext = await createMemberContext('admin');
    const playbook = await createTestPlaybook(ownerContext, [{}], {audience: 'all'});

    const result = runUseCase(
      {...ownerContext, userId: 'other-user'},
      playbook.id,
      playbook.items[0].id,
    );

    await expect(result).rejects.toThrow('Only the admin who published this playbook');
  });
});
