import type {Playbook, StarterPlaybook} from '@pitchfolio/domain';
import type {ServiceContext} from '../context';
import {createPlaybook} from './createPlaybook';

export function loadStarterPlaybook(
  context: ServiceContext,
  {name, industry, items}: StarterPlaybook,
): Promise<Playbook> {
  return createPlaybook(context, {name, industry, audience: 'personal'}, items);
}
