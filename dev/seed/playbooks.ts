import {createPlaybook} from '../../src/services/playbooks/createPlaybook';
import {SELLER_PLAYBOOKS} from './data/playbooks';
import type {SeedStep} from './runner/types';

export const seedStep: SeedStep = {
  order: 30,
  async run(seed) {
    seed.setTime(seed.getTime(-90, '10:00'));
    for (const playbook of SELLER_PLAYBOOKS) {
      await createPlaybook(seed.seller, playbook, playbook.items);
    }
  },
};
