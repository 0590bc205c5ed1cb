import type {Company, InviteRole} from '@pitchfolio/domain';
import type {Queryable, Transaction} from '../database';

export interface InviteCode {
  role: InviteRole;
  code: string;
}

export function listInviteCodes(source: Queryable): Promise<InviteCode[]> {
  return source.query('SELECT role, code FROM inviteCodes ORDER BY role');
}

export async function replaceInviteCodes(
  transaction: Transaction,
  codesByRole: Partial<Company['inviteCodes']>,
): Promise<void> {
  await transaction.write('inviteCodes', 'DELETE FROM inviteCodes');
  await transaction.write(
    'inviteCodes',
    'INSERT INTO inviteCodes (role, code) SELECT key, value FROM json_each(?)',
    [JSON.stringify(codesByRole)],
  );
}
