import {createTestPlaybook} from '../../../__tests__/support/playbooks';
import {createTestContext} from '../../../__tests__/support/testContext';
import {listPlaybookSummaries, type PlaybookFilter} from './listPlaybookSummaries';

async function listSummaries(filter: Partial<PlaybookFilter>) {
  const context = await createTestContext();
  await createTestPlaybook(
    context,
    [
      {kind: 'request', title: 'Pick a lane'},
      {kind: 'video', title: 'Café demo', body: '100% on time'},
      {kind: 'video', title: 'Tour', subject: 'The depot'},
    ],
    {name: 'Fleet', industry: 'Logistics'},
  );
  await createTestPlaybook(context, [], {name: 'clinics', industry: 'Healthcare'});
  return listPlaybookSummaries(context, {searchQuery: '', industry: null, ...filter});
}

it('lists playbooks by name with their item counts and kinds', async () => {
  expect(await listSummaries({})).toMatchObject([
    {playbook: {name: 'clinics'}, itemCount: 0, kinds: []},
    {playbook: {name: 'Fleet'}, itemCount: 3, kinds: ['video', 'request']},
  ]);
});

it('filters by industry whatever the letter case', async () => {
  expect(await listSummaries({industry: 'LOGISTICS'})).toMatchObject([{playbook: {name: 'Fleet'}}]);
});

it.each([
  ['CLINIC', 'clinics', []],
  ['cafe', 'Fleet', ['Café demo']],
  ['100%', 'Fleet', ['Café demo']],
  ['depot', 'Fleet', ['Tour']],
  ['lane fleet', 'Fleet', ['Pick a lane']],
])('finds %j in %s', async (searchQuery, name, titles) => {
  expect(await listSummaries({searchQuery})).toMatchObject([
    {playbook: {name}, matchingItems: titles.map(title => ({title}))},
  ]);
});

it('requires every word to be in the same item', async () => {
  expect(await listSummaries({searchQuery: 'lane depot'})).toEqual([]);
});

it('does not match the name of a merge field', async () => {
  expect(await listSummaries({searchQuery: 'first'})).toEqual([]);
});
