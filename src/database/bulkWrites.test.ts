import {createTestContext} from '../../__tests__/support/testContext';
import {runBulkWrites} from './bulkWrites';

it('restores the short write-ahead log after a failure', async () => {
  const {database} = await createTestContext();

  const bulkWrites = runBulkWrites(database, () => Promise.reject(new Error('Disk full')));

  await expect(bulkWrites).rejects.toThrow('Disk full');
  expect(await database.query('PRAGMA wal_autocheckpoint')).toEqual([{wal_autocheckpoint: 1000}]);
});
