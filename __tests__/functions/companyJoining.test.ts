import type {Company} from '@pitchfolio/domain';
import {createTestCompany} from '../support/company';
import {createTestAccount, readServerDocument, writeServerDocument} from '../support/server';
import {waitUntil} from '../support/waitUntil';
import {callAs, readMember, readMembership} from './support/companyCalls';

const INVITE_CODE = expect.stringMatching(/^[2-9A-HJKMNP-Z]{8}$/);

describe('createCompany', () => {
  describe('on success', () => {
    let membership: Awaited<ReturnType<typeof readMembership>>;

    beforeAll(async () => {
      const account = await createTestAccount();
      await callAs(account, 'createCompany', {name: '  Brightline '});
      membership = await readMembership(account);
    });

    it('makes the caller an admin', () => {
      expect(membership.role).toBe('admin');
    });

    it('trims the name', async () => {
      expect((await readServerDocument('companies', membership.companyId))?.name).toBe(
        'Brightline',
      );
    });

    it('issues a different invite code for each role', async () => {
      const {inviteCodes} = (await readServerDocument('companies', membership.companyId))!;

      expect(inviteCodes).toEqual({employee: INVITE_CODE, partner: INVITE_CODE});
      expect(inviteCodes.employee).not.toBe(inviteCodes.partner);
    });
  });

  it('accepts one of two concurrent calls', async () => {
    const account = await createTestAccount();

    const results = await Promise.all(
      ['Brightline', 'Northfield'].map(name => callAs(account, 'createCompany', {name})),
    );

    expect(results.sort()).toEqual(['alreadyMember', 'ok']);
  });

  it.each([
    ['a blank name', ' '],
    ['a name of 201 characters', 'a'.repeat(201)],
  ])('refuses %s', async (_description, name) => {
    expect(await callAs(await createTestAccount(), 'createCompany', {name})).toBe(
      'functions/invalid-argument',
    );
  });
});

describe('joinCompany', () => {
  it.each(['employee', 'partner'] as const)(
    'gives the %s code its role, whatever role is requested',
    async role => {
      const company = await createTestCompany();
      const account = await createTestAccount();

      await callAs(account, 'joinCompany', {code: company.inviteCodes[role], role: 'admin'});

      expect(await readMembership(account)).toEqual({companyId: company.id, role});
      expect(await readMember(company.id, account)).toEqual({
        name: 'Alex Moreno',
        email: account.email,
        role,
        companyName: 'Brightline',
      });
    },
  );

  it('ignores letter case and spaces', async () => {
    const company = await createTestCompany();
    const code = [...company.inviteCodes.employee.toLowerCase()].join(' ');

    expect(await callAs(await createTestAccount(), 'joinCompany', {code})).toBe('ok');
  });

  it('creates a missing user document with the ownerId that downloads select', async () => {
    const company = await createTestCompany();
    const account = await createTestAccount({profile: null});

    await callAs(account, 'joinCompany', {code: company.inviteCodes.employee});

    expect(await readServerDocument('users', account.userId)).toMatchObject({
      ownerId: account.userId,
      companyId: company.id,
    });
  });

  it('refuses a member of another company', async () => {
    const member = await (await createTestCompany()).addMember('employee');
    const otherCompany = await createTestCompany('Northfield');

    expect(await callAs(member, 'joinCompany', {code: otherCompany.inviteCodes.employee})).toBe(
      'alreadyMember',
    );
  });

  it('refuses even the right code after ten wrong guesses', async () => {
    const company = await createTestCompany();
    const account = await createTestAccount();
    for (let guessCount = 0; guessCount < 10; guessCount++) {
      expect(await callAs(account, 'joinCompany', {code: 'WRONGONE'})).toBe('unknownInviteCode');
    }

    expect(await callAs(account, 'joinCompany', {code: company.inviteCodes.employee})).toBe(
      'rateLimited',
    );
  });
});

describe('replaceInviteCode', () => {
  describe('for partners', () => {
    let oldCodes: Company['inviteCodes'];
    let newCodes: Company['inviteCodes'];

    beforeAll(async () => {
      const company = await createTestCompany();
      await callAs(await company.addMember('admin'), 'replaceInviteCode', {role: 'partner'});
      oldCodes = company.inviteCodes;
      newCodes = (await readServerDocument('companies', company.id))?.inviteCodes;
    });

    it('accepts the new code instead of the old one', async () => {
      const account = await createTestAccount();

      expect(await callAs(account, 'joinCompany', {code: oldCodes.partner})).toBe(
        'unknownInviteCode',
      );
      expect(await callAs(account, 'joinCompany', {code: newCodes.partner})).toBe('ok');
    });

    it('keeps the code for employees', () => {
      expect(newCodes.employee).toBe(oldCodes.employee);
    });
  });

  it('refuses a member who is not an admin', async () => {
    const employee = await (await createTestCompany()).addMember('employee');

    expect(await callAs(employee, 'replaceInviteCode', {role: 'employee'})).toBe('notAdmin');
  });

  it('issues no code for admins', async () => {
    const admin = await (await createTestCompany()).addMember('admin');

    expect(await callAs(admin, 'replaceInviteCode', {role: 'admin'})).toBe(
      'functions/invalid-argument',
    );
  });
});

describe('copyMemberName', () => {
  it('copies a changed profile name to the member document', async () => {
    const company = await createTestCompany();
    const member = await company.addMember('employee');

    await writeServerDocument('users', member.userId, {name: 'Alex Reed'});

    await waitUntil(async () => (await readMember(company.id, member))?.name !== 'Alex Moreno');
    expect(await readMember(company.id, member)).toMatchObject({
      name: 'Alex Reed',
      role: 'employee',
    });
  });
});

it.each([
  'changeMemberRole',
  'createCompany',
  'joinCompany',
  'leaveCompany',
  'removeMember',
  'replaceInviteCode',
] as const)('%s refuses a signed-out caller', async name => {
  expect(await callAs(null, name)).toBe('functions/unauthenticated');
});
