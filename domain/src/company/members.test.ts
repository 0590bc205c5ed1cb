import type {CompanyMember} from './company';
import {getMemberName, isOnlyAdmin, searchMembers} from './members';

const OSCAR: CompanyMember = {
  id: 'oscar',
  name: 'Óscar Vidal',
  email: 'ov@brightline.example',
  role: 'admin',
  companyName: 'Brightline',
};
const SAM: CompanyMember = {
  ...OSCAR,
  id: 'sam',
  name: 'Sam Cole',
  email: 'sam@northfield.example',
  role: 'partner',
};

describe('getMemberName', () => {
  it('falls back to the email address', () => {
    expect(getMemberName({...SAM, name: ' '})).toBe('sam@northfield.example');
  });
});

describe('searchMembers', () => {
  it.each([
    ['vidal oscar', [OSCAR]],
    ['northfield', [SAM]],
    ['oscar cole', []],
    ['', [OSCAR, SAM]],
  ])('matches %j', (query, expected) => {
    expect(searchMembers([OSCAR, SAM], query)).toEqual(expected);
  });
});

describe('isOnlyAdmin', () => {
  it('is true for the single admin', () => {
    expect(isOnlyAdmin([OSCAR, SAM], 'oscar')).toBe(true);
  });

  it('is false for a member in another role', () => {
    expect(isOnlyAdmin([OSCAR, SAM], 'sam')).toBe(false);
  });

  it('is false for one of two admins', () => {
    expect(isOnlyAdmin([OSCAR, {...SAM, role: 'admin'}], 'oscar')).toBe(false);
  });
});
