import {
  buildItemDetails,
  createTestPlaybook,
  listItemTitles,
} from '../../../__tests__/support/playbooks';
import {queueTestEmail} from '../../../__tests__/support/shares';
import {
  buildTestEmail,
  createTestContext,
  insertTestContact,
} from '../../../__tests__/support/testContext';
import {getDocument} from '../../database/documents';
import {listPendingEntries} from '../../database/repositories/outbox';
import {addPlaybookItem, duplicatePlaybookItem} from './addPlaybookItem';
import {deletePlaybookItem} from './deletePlaybookItem';
import {movePlaybookItem, reorderPlaybookItem} from './movePlaybookItem';
import {updatePlaybookItem} from './updatePlaybookItem';

const THREE_ITEMS = [{title: 'A'}, {title: 'B'}, {title: 'C'}];

describe('addPlaybookItem', () => {
  it('adds the item at the end', async () => {
    const context = await createTestContext();
    const playbook = await createTestPlaybook(context, THREE_ITEMS);

    await addPlaybookItem(context, playbook.id, buildItemDetails({title: 'D'}));

    expect(await listItemTitles(context, playbook.id)).toEqual(['A', 'B', 'C', 'D']);
  });

  it('stores a typed link as https', async () => {
    const context = await createTestContext();
    const playbook = await createTestPlaybook(context);

    const item = await addPlaybookItem(
      context,
      playbook.id,
      buildItemDetails({mediaUrl: 'example.com/deck'}),
    );

    expect(item.mediaUrl).toBe('https://example.com/deck');
  });

  it.each([
    ['Give the item a title.', {title: ' '}],
    ['Use 10,000 characters or fewer.', {body: 'x'.repeat(10_001)}],
    ['Use a secure web link', {mediaUrl: 'ftp://example.com/deck'}],
  ])('refuses invalid details with "%s"', async (message, fields) => {
    const context = await createTestContext();
    const playbook = await createTestPlaybook(context);

    await expect(addPlaybookItem(context, playbook.id, buildItemDetails(fields))).rejects.toThrow(
      message,
    );
  });
});

describe('duplicatePlaybookItem', () => {
  it('puts the copy directly after the original', async () => {
    const context = await createTestContext();
    const playbook = await createTestPlaybook(context, THREE_ITEMS);

    await duplicatePlaybookItem(context, playbook.items[0].id);

    expect(await listItemTitles(context, playbook.id)).toEqual(['A', 'A (copy)', 'B', 'C']);
  });

  it('keeps the title of the copy within the limit', async () => {
    const context = await createTestContext();
    const playbook = await createTestPlaybook(context, [{title: 'x'.repeat(200)}]);

    const copy = await duplicatePlaybookItem(context, playbook.items[0].id);

    expect(copy.title).toBe(`${'x'.repeat(192)}… (copy)`);
  });
});

describe('reorderPlaybookItem', () => {
  it.each([
    [0, 1, ['B', 'A', 'C']],
    [1, 1, ['A', 'C', 'B']],
    [1, -1, ['B', 'A', 'C']],
    [0, -1, ['A', 'B', 'C']],
    [2, 1, ['A', 'B', 'C']],
  ])('moves index %i by %i', async (index, offset, expectedTitles) => {
    const context = await createTestContext();
    const playbook = await createTestPlaybook(context, THREE_ITEMS);

    await reorderPlaybookItem(context, playbook.items[index].id, offset);

    expect(await listItemTitles(context, playbook.id)).toEqual(expectedTitles);
  });

  it('uploads a patch for the moved item only', async () => {
    const context = await createTestContext();
    const {items} = await createTestPlaybook(context, THREE_ITEMS);

    await reorderPlaybookItem(context, items[2].id, -1);

    const entries = await listPendingEntries(context.database, 100);
    expect(entries.filter(entry => entry.operation === 'update')).toMatchObject([
      {documentId: items[2].id},
    ]);
  });
});

describe('movePlaybookItem', () => {
  it('moves the item to the end of the other playbook', async () => {
    const context = await createTestContext();
    const source = await createTestPlaybook(context, THREE_ITEMS);
    const destination = await createTestPlaybook(context, [{title: 'X'}, {title: 'Y'}]);

    await movePlaybookItem(context, source.items[0].id, destination.id);

    expect(await listItemTitles(context, source.id)).toEqual(['B', 'C']);
    expect(await listItemTitles(context, destination.id)).toEqual(['X', 'Y', 'A']);
  });
});

it('leaves a queued email unchanged when its item is edited and then deleted', async () => {
  const context = await createTestContext();
  const [item] = (await createTestPlaybook(context, THREE_ITEMS)).items;
  const contact = await insertTestContact(context, {emails: [buildTestEmail('ana@acme.example')]});
  const share = await queueTestEmail(context, contact, {item, finalText: 'Hi Ana'});

  await updatePlaybookItem(context, item.id, {title: 'Renamed', body: 'Rewritten'});
  await deletePlaybookItem(context, item.id);

  expect(await getDocument(context.database, 'shares', share.id)).toMatchObject({
    status: 'queued',
    itemTitle: 'A',
    finalText: 'Hi Ana',
  });
});
