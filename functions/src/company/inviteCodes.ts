import {randomInt} from 'node:crypto';
import {
  type Company,
  companySchema,
  INVITE_CODE_ALPHABET,
  INVITE_CODE_LENGTH,
  type InviteRole,
  inviteRoleSchema,
} from '@pitchfolio/domain';
import {firestore} from '../common/admin';

interface Invitation {
  company: Company;
  role: InviteRole;
}

export async function findInvitation(code: string): Promise<Invitation | null> {
  for (const role of inviteRoleSchema.options) {
    const companies = await firestore
      .collection('companies')
      .where(`inviteCodes.${role}`, '==', code)
      .limit(1)
      .get();
    const [company] = companies.docs;
    if (company) {
      return {company: companySchema.parse({...company.data(), id: company.id}), role};
    }
  }
  return null;
}

/** Returns a random code that no company uses. */
export async function generateInviteCode(): Promise<string> {
  const code = Array.from(
    {length: INVITE_CODE_LENGTH},
    () => INVITE_CODE_ALPHABET[randomInt(INVITE_CODE_ALPHABET.length)],
  ).join('');
  return (await findInvitation(code)) ? generateInviteCode() : code;
}
