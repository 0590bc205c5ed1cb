import {getDistinctIndustries} from './industries';

describe('getDistinctIndustries', () => {
  it('keeps the first spelling of industries that differ in letter case or padding', () => {
    expect(getDistinctIndustries(['SaaS', 'saas ', 'SAAS'])).toEqual(['SaaS']);
  });

  it('sorts alphabetically whatever the letter case', () => {
    expect(getDistinctIndustries(['Retail', 'energy', ' '])).toEqual(['energy', 'Retail']);
  });
});
