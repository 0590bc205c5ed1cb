import {createTestCompany} from '../support/company';
import {createTestAccount, readServerDocument, writeServerDocument} from '../support/server';
import {waitUntil} from '../support/waitUntil';
import {callAs, readMember, readMembership} from './support/companyCalls';

const INVITE_CODE = expect.stringMatching(/^[2-9A-HJKMNP-Z]{8}$/);

describe('createCompany', () => {
  it('makes the caller the admin of a company with two invite codes', async () => {
    const account = await createTestAccount();

    await callAs(account, 'createCompany', {name: '  Brightline '});

    const {companyId, role} = await readMembership(account);
    const company = await readServerDocument('companies', companyId);
    expect(role).toBe('admin');
    expect(company).toMatchObject({
      name: 'Brightline',
      inviteCodes: {employee: INVITE_CODE, partner: INVITE_CODE},
    });
    expect(company?.inviteCodes.employee).not.toBe(company?.inviteCodes.partner);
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
  it('revokes the code of one role and keeps the other', async () => {
    const company = await createTestCompany();
    const account = await createTestAccount();

    await callAs(await company.addMember('admin'), 'replaceInviteCode', {role: 'partner'});

    const newCodes = (await readServerDocument('companies', company.id))?.inviteCodes;
    expect(newCodes.employee).toBe(company.inviteCodes.employee);
    expect(await callAs(account, 'joinCompany', {code: company.inviteCodes.partner})).toBe(
      'unknownInviteCode',
    );
    expect(await callAs(account, 'joinCompany', {code: newCodes.partner})).toBe('ok');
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
