import {foldText, getSearchTerms, isSupportedRegion} from '@pitchfolio/domain';
import {countries} from 'countries-list';

interface Region {
  code: string;
  name: string;
  diallingCode: string;
}

const REGIONS = Object.entries(countries)
  .filter(([code]) => isSupportedRegion(code))
  .map(([code, {name, native, phone}]) => ({
    code,
    name,
    diallingCode: `+${phone[0]}`,
    searchText: foldText(`${name} ${native} ${code} +${phone[0]}`),
  }))
  .sort((first, second) => (first.searchText < second.searchText ? -1 : 1));

export function getRegionName(regionCode: string): string {
  return REGIONS.find(region => region.code === regionCode)?.name ?? regionCode;
}

/** Returns the regions that match `query` by name, code or dialling code, in name order. */
export function searchRegions(query: string): Region[] {
  const terms = getSearchTerms(query);
  return REGIONS.filter(region => terms.every(term => region.searchText.includes(term)));
}
