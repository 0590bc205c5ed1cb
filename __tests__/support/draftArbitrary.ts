import type {ContactDraft} from '@pitchfolio/domain';
import fc from 'fast-check';
import {
  FIRST_MOBILE,
  PERSONAL_EMAIL,
  SECOND_MOBILE,
  SWITCHBOARD,
  THIRD_MOBILE,
} from './mergeFixtures';
import {buildTestEmail, buildTestPhone} from './testContext';

const PHONES = [FIRST_MOBILE, SECOND_MOBILE, THIRD_MOBILE, SWITCHBOARD, buildTestPhone('555-01')];
const EMAILS = [
  PERSONAL_EMAIL,
  buildTestEmail('ben@example.com'),
  buildTestEmail('info@example.com'),
];

/** Drafts from so few values that most of them match each other in some way. */
export const draftArbitrary: fc.Arbitrary<ContactDraft> = fc.record({
  firstName: fc.constantFrom('Ana', 'Ana', 'A.', 'Ben', ''),
  lastName: fc.constantFrom('Reed', 'Reed', 'Cole', ''),
  org: fc.constantFrom('Acme', 'Globex', null),
  title: fc.constantFrom('Buyer', 'Director', null),
  phones: fc.shuffledSubarray(PHONES, {maxLength: 2}),
  emails: fc.shuffledSubarray(EMAILS, {maxLength: 2}),
  isOptedOut: fc.constantFrom(false, false, true),
});
