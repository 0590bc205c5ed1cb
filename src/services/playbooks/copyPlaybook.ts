import type {Playbook, PlaybookDetails} from '@pitchfolio/domain';
import {listPlaybookItems} from '../../database/repositories/playbookItems';
import type {ServiceContext} from '../context';
import {buildCopyName} from './buildCopyName';
import {createPlaybook} from './createPlaybook';
import {getOwnPlaybook} from './playbookAccess';

/**
 * Creates an independent copy of a playbook and its items. The copy is personal unless `changes`
 * gives an audience, so that duplicating never publishes.
 */
export async function copyPlaybook(
  context: ServiceContext,
  playbookId: string,
  changes: Partial<PlaybookDetails> = {},
): Promise<Playbook> {
  const {name, industry} = await getOwnPlaybook(context.database, context.userId, playbookId);
  const items = await listPlaybookItems(context.database, playbookId);
  return createPlaybook(
    context,
    {name: buildCopyName(name), industry, audience: 'personal', ...changes},
    items,
  );
}
