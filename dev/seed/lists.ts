import {addListMembers} from '../../src/services/lists/listMembers';
import {createList} from '../../src/services/lists/lists';
import type {SeedStep} from './runner/types';

const MEMBER_NAMES_BY_LIST: Record<string, string[]> = {
  'Closing this quarter': ['Daniel Okafor', 'Marta Lindqvist', 'Priya Raman', 'Hugo Marchand'],
  'Freight Expo leads': [
    'Sofia Rossi',
    'Wade Larsen',
    'Luis Ortega',
    'Frank Doyle',
    'Grace Tanaka',
  ],
};

export const seedStep: SeedStep = {
  order: 60,
  async run(seed) {
    for (const [listName, memberNames] of Object.entries(MEMBER_NAMES_BY_LIST)) {
      const list = await createList(seed.seller, listName);
      const members = await Promise.all(memberNames.map(name => seed.getContact(name)));
      await addListMembers(
        seed.seller,
        list.id,
        members.map(member => member.id),
      );
    }
  },
};
