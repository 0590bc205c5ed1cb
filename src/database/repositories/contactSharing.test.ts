import {createTestContext} from '../../../__tests__/support/testContext';
import {dequeueMismatchedContacts} from './contactSharing';

it('dequeues a chunk without sorting the queue or scanning the contacts', async () => {
  const {database, userId} = await createTestContext();

  const plan = await database.runTransaction(async transaction => {
    const querySpy = jest.spyOn(transaction, 'query');
    await dequeueMismatchedContacts(transaction, {id: userId, companyId: 'brightline'}, 200);
    const [[sql, parameters]] = querySpy.mock.calls;
    return transaction.query<{detail: string}>(`EXPLAIN QUERY PLAN ${sql}`, parameters);
  });

  expect(plan.map(step => step.detail).join('\n')).not.toMatch(/TEMP B-TREE|SCAN (contacts|list)/);
});
