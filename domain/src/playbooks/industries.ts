import {foldText} from '../text';

export const SUGGESTED_INDUSTRIES = [
  'Construction',
  'Education',
  'Energy',
  'Financial services',
  'Government',
  'Healthcare',
  'Hospitality',
  'Logistics',
  'Manufacturing',
  'Media',
  'Professional services',
  'Property',
  'Retail',
  'Software',
  'Telecoms',
];

/** Returns the form of `industry` that is used to compare industries. */
export function getIndustryKey(industry: string): string {
  return foldText(industry.trim());
}

/** Returns `industries` in alphabetical order, keeping the first spelling of each. */
export function getDistinctIndustries(industries: string[]): string[] {
  const industriesByKey = new Map<string, string>();
  for (const industry of industries) {
    const key = getIndustryKey(industry);
    if (key !== '' && !industriesByKey.has(key)) {
      industriesByKey.set(key, industry.trim());
    }
  }
  return [...industriesByKey]
    .sort(([firstKey], [secondKey]) => (firstKey < secondKey ? -1 : 1))
    .map(([, industry]) => industry);
}
