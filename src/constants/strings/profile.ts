import type {RequiredProfileField} from '@pitchfolio/domain';

const REQUIRED_FIELD_NAMES: Record<RequiredProfileField, string> = {
  name: 'name',
  title: 'job title',
  org: 'company name',
  phone: 'phone number',
  email: 'email address',
};

function formatIndexedLabel(label: string, index: number): string {
  return index === 0 ? label : `${label} ${index + 1}`;
}

export const profileStrings = {
  title: 'My profile',
  setupTitle: 'Set up your profile',
  setupMessage:
    'These details sign your messages and fill your vCard. You can change them later under My profile.',
  skip: 'Skip for now',
  finishSetup: 'Continue',
  saved: 'Profile saved',
  name: 'Full name',
  jobTitle: 'Job title',
  org: 'Company name',
  website: 'Website',
  websitePlaceholder: 'company.com',
  region: 'Region',
  regionHelp: 'For phone numbers typed without a country code.',
  searchRegions: 'Search regions',
  noRegionTitle: 'No region found',
  noRegionMessage: 'Try its English name or its dialling code.',
  invalidPhone: "Not a valid number in your region. You can save it, but it's left off your vCard.",
  phones: {
    add: 'Add phone',
    formatLabel: (index: number): string => formatIndexedLabel('Phone', index),
  },
  emails: {
    add: 'Add email',
    formatLabel: (index: number): string => formatIndexedLabel('Email', index),
  },
  formatRemove: (label: string): string => `Remove ${label.toLowerCase()}`,
  complete: 'Your profile is complete, so you can use “Share vCard” in the menu.',
  formatMissingFields: (fields: RequiredProfileField[]): string => {
    const names = fields.map(field => REQUIRED_FIELD_NAMES[field]);
    const nameList = [names.slice(0, -1).join(', '), names.at(-1)].filter(Boolean).join(' and ');
    return `To share your vCard, add your ${nameList}.`;
  },
};
