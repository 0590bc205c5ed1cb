import {createTestPlaybook} from '../../../__tests__/support/playbooks';
import {createTestContext, insertTestContact} from '../../../__tests__/support/testContext';
import {listUsedIndustries} from './industries';

it('lists the industries of playbooks, and each industry of contacts once', async () => {
  const context = await createTestContext();
  await createTestPlaybook(context, [], {industry: 'Shipping'});
  await createTestPlaybook(context);
  for (const industry of ['Wine', 'SaaS', null, 'saas']) {
    await insertTestContact(context, {industry});
  }

  expect(await listUsedIndustries(context.database)).toEqual([
    'Shipping',
    expect.stringMatching(/^saas$/i),
    'Wine',
  ]);
});
