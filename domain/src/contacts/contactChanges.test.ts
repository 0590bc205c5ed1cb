import type {ContactDetails} from '../model';
import {applyContactChanges, describeContactChanges} from './contactChanges';
import {EMPTY_CONTACT_DETAILS} from './contactForm';
import {buildContactPhone} from './phoneNumber';

const MOBILE = buildContactPhone('mobile', '415 555 0132', 'US');
const WORK = buildContactPhone('work', '212 555 0100', 'US');
const HOME = buildContactPhone('home', '212 555 0147', 'US');
const ANA: ContactDetails = {
  ...EMPTY_CONTACT_DETAILS,
  firstName: 'Ana',
  title: 'Buyer',
  phones: [MOBILE],
};

describe('describeContactChanges', () => {
  it.each<[Partial<ContactDetails>, string, string]>([
    [{title: 'Director'}, 'Job title changed', 'Job title: Buyer → Director'],
    [{title: null}, 'Job title changed', 'Job title removed: Buyer'],
    [{phones: [MOBILE, WORK]}, 'Phone changed', 'Phone added: 212 555 0100 (Work)'],
    [{phones: [WORK]}, 'Phone changed', 'Phone: 415 555 0132 (Mobile) → 212 555 0100 (Work)'],
    [{isOptedOut: true}, '“Do not contact” changed', '“Do not contact”: Off → On'],
    [
      {firstName: 'Anna', org: 'Fern', emails: [{label: 'work', address: 'ana@fern.example'}]},
      'First name, company and email changed',
      'First name: Ana → Anna\nCompany added: Fern\nEmail added: ana@fern.example (Work)',
    ],
  ])('describes %j', (changes, summary, detail) => {
    expect(describeContactChanges(ANA, {...ANA, ...changes})).toEqual({summary, detail});
  });

  it('describes a number whose text is unchanged but now parses', () => {
    const before = {...ANA, phones: [buildContactPhone('work', '020 7946 0958', 'US')]};
    const after = {...ANA, phones: [buildContactPhone('work', '020 7946 0958', 'GB')]};

    expect(describeContactChanges(before, after)?.detail).toBe(
      'Phone: 020 7946 0958 (Work, not valid) → 020 7946 0958 (Work)',
    );
  });

  it('returns null for equal details', () => {
    expect(describeContactChanges(ANA, {...ANA})).toBeNull();
  });
});

describe('applyContactChanges', () => {
  it('keeps a concurrent change to another field', () => {
    const result = applyContactChanges({...ANA, org: 'Fern'}, ANA, {...ANA, title: 'Director'});

    expect(result).toEqual({...ANA, org: 'Fern', title: 'Director'});
  });

  it('keeps a concurrently added phone when another is replaced', () => {
    const result = applyContactChanges({...ANA, phones: [MOBILE, HOME]}, ANA, {
      ...ANA,
      phones: [WORK],
    });

    expect(result.phones).toEqual([WORK, HOME]);
  });

  it('does not restore a concurrently removed phone', () => {
    const result = applyContactChanges({...ANA, phones: []}, ANA, {...ANA, phones: [MOBILE, WORK]});

    expect(result.phones).toEqual([WORK]);
  });
});
