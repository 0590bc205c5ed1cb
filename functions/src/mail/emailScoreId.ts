import {normalizeEmailAddress} from '@pitchfolio/domain';
import {hashText} from '../common/hashText';

/** The address is hashed because it can contain "/", which a document id cannot. */
export function getEmailScoreId(ownerId: string, address: string): string {
  return `${ownerId}_${hashText(normalizeEmailAddress(address))}`;
}
