import {randomUUID} from 'node:crypto';
import type {Role} from '@pitchfolio/domain';
import {doc, setDoc} from 'firebase/firestore/lite';
import {adminFirestore, createTestAccount} from './server';

export type TestCompany = Awaited<ReturnType<typeof createTestCompany>>;

function createCode() {
  return randomUUID().slice(0, 8).toUpperCase();
}

/** Stores a company without members, as createCompany would. */
export async function createTestCompany(name = 'Brightline') {
  const id = randomUUID();
  const inviteCodes = {employee: createCode(), partner: createCode()};
  await setDoc(doc(adminFirestore, 'companies', id), {
    name,
    inviteCodes,
    departingMemberIds: [],
    createdBy: 'founder',
    createdAt: Date.now(),
  });

  /** Creates an account that is a member with `role`. */
  async function addMember(role: Role, memberName = 'Alex Moreno') {
    const account = await createTestAccount({profile: {name: memberName, companyId: id, role}});
    await setDoc(doc(adminFirestore, 'companies', id, 'members', account.userId), {
      name: memberName,
      email: account.email,
      role,
      companyName: name,
    });
    return account;
  }
  return {id, inviteCodes, addMember};
}
