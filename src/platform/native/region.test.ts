import {getCountry, getLocales} from 'react-native-localize';
import {regionAdapter} from './region';

jest.mock('react-native-localize', () => ({getCountry: jest.fn(), getLocales: jest.fn()}));

it.each([
  ['GB', ['US'], 'GB'],
  ['UN', ['UN', 'MX'], 'MX'],
  ['UN', ['UN'], 'US'],
])('reads country %s with locales %j as %s', (country, localeCountries, expectedRegionCode) => {
  jest.mocked(getCountry).mockReturnValue(country);
  (getLocales as jest.Mock).mockReturnValue(localeCountries.map(countryCode => ({countryCode})));

  expect(regionAdapter.getRegionCode()).toBe(expectedRegionCode);
});
