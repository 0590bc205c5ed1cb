import {groupByName} from './groupByName';

it('makes similar names adjacent and keeps their order', async () => {
  const firstNames = ['Élodie', 'Ben', '', 'Eloise', 'Benedict', 'elodie'];

  const groupedNames = await groupByName(firstNames, firstName => ({firstName, lastName: ''}));

  expect(groupedNames).toEqual(['Élodie', 'Eloise', 'elodie', 'Ben', 'Benedict', '']);
});
