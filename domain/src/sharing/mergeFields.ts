import {getFullName} from '../contacts/contactName';
import type {ContactDraft, User} from '../model';

export const MERGE_FIELDS = [
  'firstName',
  'lastName',
  'fullName',
  'org',
  'title',
  'industry',
  'senderName',
  'senderTitle',
  'senderOrg',
  'senderPhone',
  'senderEmail',
  'mediaUrl',
] as const;

export type MergeField = (typeof MERGE_FIELDS)[number];
export type MergeValues = Partial<Record<MergeField, string | null>>;

export const MERGE_FIELD_LABELS: Record<MergeField, string> = {
  firstName: 'First name',
  lastName: 'Last name',
  fullName: 'Full name',
  org: 'Company',
  title: 'Job title',
  industry: 'Industry',
  senderName: 'My name',
  senderTitle: 'My job title',
  senderOrg: 'My company',
  senderPhone: 'My phone',
  senderEmail: 'My email',
  mediaUrl: 'Link',
};

export function buildMergeValues(
  contact: Pick<ContactDraft, 'firstName' | 'lastName' | 'org' | 'title' | 'industry'>,
  sender: Pick<User, 'name' | 'title' | 'org' | 'phones' | 'emails' | 'email'>,
  mediaUrl: string | null,
): MergeValues {
  return {
    firstName: contact.firstName,
    lastName: contact.lastName,
    fullName: getFullName(contact),
    org: contact.org,
    title: contact.title,
    industry: contact.industry,
    senderName: sender.name,
    senderTitle: sender.title,
    senderOrg: sender.org,
    senderPhone: sender.phones[0],
    senderEmail: sender.emails[0] ?? sender.email,
    mediaUrl,
  };
}
